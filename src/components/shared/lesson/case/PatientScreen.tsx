import { type ReactElement, useState } from 'react';

import { PatientExamination } from '@/src/components/shared/manikin/PatientExamination';
import { Button } from '@/src/components/ui';
import type { CasePatient } from '@/src/data/lessons/steps';

import { type StepFrame, StepScreen } from '../StepScreen';
import { CaseHistory } from './CaseHistory';

type Props = { patient: CasePatient; frame: StepFrame; onReturn: () => void };

/** The patient, revisited from a question. */
export function PatientScreen({ patient, frame, onReturn }: Props): ReactElement {
  const [isHistoryShown, setIsHistoryShown] = useState(false);
  const headerAction = (
    <Button
      label={isHistoryShown ? 'Examine' : 'History'}
      variant="secondary"
      compact
      onPress={() => setIsHistoryShown(!isHistoryShown)}
    />
  );
  return (
    <StepScreen
      frame={{ ...frame, onPrevious: undefined, headerAction }}
      action={{ label: 'Back to the question', onPress: onReturn }}
      width={isHistoryShown ? 'regular' : 'wide'}
    >
      {isHistoryShown ? (
        <CaseHistory patient={patient} />
      ) : (
        <PatientExamination patient={patient} />
      )}
    </StepScreen>
  );
}
