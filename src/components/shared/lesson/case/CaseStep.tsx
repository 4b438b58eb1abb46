import type { ReactElement } from 'react';

import { PatientExamination } from '@/src/components/shared/manikin/PatientExamination';
import type { CasePatient, CaseStage } from '@/src/data/lessons/steps';

import { StepHeading } from '../StepHeading';
import { type StepFrame, StepScreen } from '../StepScreen';
import { CaseDebrief } from './CaseDebrief';
import { CaseHistory } from './CaseHistory';

type Props = {
  stage: CaseStage;
  patient: CasePatient;
  frame: StepFrame;
  action: { label: string; onPress: () => void };
};

export function CaseStep({ stage, patient, frame, action }: Props): ReactElement {
  switch (stage) {
    case 'history':
      return (
        <StepScreen frame={frame} action={{ ...action, label: 'Examine the patient' }}>
          <CaseHistory patient={patient} />
        </StepScreen>
      );
    case 'examination':
      return (
        <StepScreen frame={frame} action={{ ...action, label: 'Go to the questions' }} width="wide">
          <PatientExamination patient={patient} />
        </StepScreen>
      );
    case 'findings':
      return (
        <StepScreen frame={frame} action={action} width="wide">
          <StepHeading>Where the findings were</StepHeading>
          <PatientExamination patient={patient} findings={patient.findings} />
        </StepScreen>
      );
    case 'debrief':
      return (
        <StepScreen frame={frame} action={action}>
          <CaseDebrief patient={patient} />
        </StepScreen>
      );
  }
}
