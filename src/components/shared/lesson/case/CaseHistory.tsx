import type { ReactElement } from 'react';

import { Card, RichText, SectionLabel } from '@/src/components/ui';
import type { Patient } from '@/src/data/api';

import { StepHeading } from '../StepHeading';
import { VitalSigns } from './VitalSigns';

type Props = { patient: Patient };

export function CaseHistory({ patient }: Props): ReactElement {
  return (
    <>
      <StepHeading>{patient.presentation}</StepHeading>
      <VitalSigns vitals={patient.vitals} />
      <SectionLabel>History</SectionLabel>
      <Card>
        <RichText>{patient.history}</RichText>
      </Card>
    </>
  );
}
