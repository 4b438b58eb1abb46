import type { ReactElement } from 'react';

import { Banner } from '@/src/components/ui';
import type { PatientFinding } from '@/src/data/api';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';

import { BlindExamination } from './case/BlindExamination';
import type { ExaminedPatient } from './case/casePatient';
import { DebriefExamination } from './case/DebriefExamination';
import { CatalogFallback } from './CatalogFallback';

type Props = {
  patient: ExaminedPatient;
  /** Turns the examination into the debrief, which marks these findings and labels their waveforms. */
  findings?: PatientFinding[];
};

/** A case study's patient on the manikin. It grows to fill a column. */
export function PatientExamination({ patient, findings }: Props): ReactElement {
  const catalog = useSoundCatalog();
  if (catalog.status !== 'ready') return <CatalogFallback catalog={catalog} />;
  return (
    <>
      {patient.pediatric && (
        <Banner
          family="neutral"
          icon="human-child"
          message="This child is shown on the adult manikin."
        />
      )}
      {findings ? (
        <DebriefExamination patient={patient} findings={findings} catalog={catalog} />
      ) : (
        <BlindExamination patient={patient} catalog={catalog} />
      )}
    </>
  );
}
