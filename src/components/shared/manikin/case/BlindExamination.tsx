import { type ReactElement, useState } from 'react';

import { usePlayback } from '@/src/hooks/usePlayback';
import type { SoundCatalog } from '@/src/hooks/useSoundCatalog';

import { Examination } from '../examination/Examination';
import { START_POSITION } from '../examination/position';
import { listSystemSites } from '../siteGroups';
import { type ExaminedPatient, getPatientClip } from './casePatient';

type Props = { patient: ExaminedPatient; catalog: SoundCatalog };

/** Shows which sites the learner has heard, and nothing about what is there. */
export function BlindExamination({ patient, catalog }: Props): ReactElement {
  const playback = usePlayback({ loop: true });
  const [position, setPosition] = useState(START_POSITION);
  const [heardKeys, setHeardKeys] = useState<string[]>([]);

  // A site that two body systems share is heard once in each.
  const getKey = (siteId: string): string => `${position.category}:${siteId}`;
  const isHeard = (siteId: string): boolean => heardKeys.includes(getKey(siteId));
  const isSitePlaying =
    playback.status === 'playing' &&
    playback.clip?.audioUrl === getPatientClip(patient, position).audioUrl;
  if (isSitePlaying && !isHeard(position.siteId))
    setHeardKeys([...heardKeys, getKey(position.siteId)]);

  const sites = listSystemSites(catalog.sites, patient.sex, position.category);
  const heardCount = sites.filter(({ id }) => isHeard(id)).length;

  return (
    <Examination
      playback={playback}
      position={position}
      onPositionChange={setPosition}
      isSexFixed
      listSites={(category) => listSystemSites(catalog.sites, patient.sex, category)}
      getClip={(clipPosition) => getPatientClip(patient, clipPosition)}
      getSiteStatus={(siteId) => (isHeard(siteId) ? 'heard' : 'unmarked')}
      note={heardCount > 0 ? `${heardCount} of ${sites.length} heard` : 'Tap a site to listen'}
    />
  );
}
