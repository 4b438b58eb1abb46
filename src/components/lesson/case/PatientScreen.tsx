import { type ReactElement, useState } from 'react';

import { PatientExamination } from '@/src/components/manikin';
import { SegmentedControl } from '@/src/components/ui';
import type { CasePatient } from '@/src/data/lessons/steps';

import { type StepFrame, StepScreen } from '../StepScreen';
import { CaseHistory } from './CaseHistory';

type Props = { patient: CasePatient; frame: StepFrame; onReturn: () => void };

const SECTION_OPTIONS = [
  { value: 'examination', label: 'Examination' },
  { value: 'history', label: 'History' },
];

/** The patient, revisited from a question. */
export function PatientScreen({ patient, frame, onReturn }: Props): ReactElement {
  const [section, setSection] = useState('examination');
  return (
    <StepScreen
      frame={{ ...frame, onPrevious: undefined }}
      action={{ label: 'Back to the question', onPress: onReturn }}
      width="wide"
    >
      <SegmentedControl
        label="Patient"
        options={SECTION_OPTIONS}
        value={section}
        onChange={setSection}
      />
      {section === 'history' ? (
        <CaseHistory patient={patient} />
      ) : (
        <PatientExamination patient={patient} />
      )}
    </StepScreen>
  );
}
