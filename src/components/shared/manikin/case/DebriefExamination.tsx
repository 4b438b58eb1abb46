import { type ReactElement, useState } from 'react';

import { ChipRow } from '@/src/components/ui';
import type { PatientFinding } from '@/src/data/api';
import { usePlayback } from '@/src/hooks/usePlayback';
import type { SoundCatalog } from '@/src/hooks/useSoundCatalog';

import { Examination } from '../examination/Examination';
import { getBestPosition, type Position } from '../examination/position';
import { listSystemSites } from '../siteGroups';
import { type ExaminedPatient, getPatientClip } from './casePatient';

type Props = { patient: ExaminedPatient; findings: PatientFinding[]; catalog: SoundCatalog };

/** Marks where the findings were, and plays them with labels. Opens on the first. */
export function DebriefExamination({ patient, findings, catalog }: Props): ReactElement {
  const playback = usePlayback({ loop: true });
  const getTitle = ({ soundId }: PatientFinding): string =>
    catalog.soundsById[soundId]?.title ?? 'Finding';
  const listFindingsAt = (siteId: string): PatientFinding[] =>
    findings.filter(({ siteIds }) => siteIds.includes(siteId));

  function getFindingPosition(finding: PatientFinding | undefined): Position {
    const sound = finding && catalog.soundsById[finding.soundId];
    return getBestPosition(sound && { ...sound, siteIds: finding.siteIds }, catalog.sites);
  }

  const [position, setPosition] = useState(() => getFindingPosition(findings.at(0)));
  const [chosenIndex, setChosenIndex] = useState(0);
  const siteFindings = listFindingsAt(position.siteId);
  const shownFinding = siteFindings.includes(findings[chosenIndex])
    ? findings[chosenIndex]
    : siteFindings.at(0);

  function playFinding(index: number): void {
    const findingPosition = getFindingPosition(findings[index]);
    playback.play(getPatientClip(patient, findingPosition), { keepPosition: true });
    setPosition(findingPosition);
    setChosenIndex(index);
  }

  return (
    <Examination
      playback={playback}
      position={position}
      onPositionChange={setPosition}
      isSexFixed
      listSites={(category) => listSystemSites(catalog.sites, patient.sex, category)}
      getClip={(clipPosition) => getPatientClip(patient, clipPosition)}
      getSiteStatus={(siteId) => (listFindingsAt(siteId).length > 0 ? 'finding' : 'unmarked')}
      soundTitle={siteFindings.map(getTitle).join(' + ') || 'Away from the findings'}
      extraControls={
        findings.length > 1 && (
          <ChipRow
            label="Findings"
            wrap
            options={findings.map((finding, index) => ({ value: index, label: getTitle(finding) }))}
            value={shownFinding && findings.indexOf(shownFinding)}
            onChange={playFinding}
          />
        )
      }
    />
  );
}
