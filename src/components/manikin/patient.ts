import clamp from 'lodash/clamp';

import type { Position } from '@/src/components/shared/manikin/examination/position';
import type { SiteStatus } from '@/src/components/shared/manikin/examination/siteStatus';
import type { AuscultationSite, Category, Sound } from '@/src/data/api';
import { type ClipParameters, getClip, type SoundClip } from '@/src/data/sounds/clip';

/** The patient that the learner has set up in free mode. */
export type Patient = {
  finding: Sound | undefined;
  /** Sounds for single sites, by site ID. They replace the finding there. */
  siteSounds: Partial<Record<string, Sound>>;
  normalSounds: Record<Category, Sound>;
};

type HeardSound = { title: string; sound: Sound; clip: SoundClip };

const NORMAL_TITLES: Record<Category, string> = {
  cardiac: 'Normal heart sounds',
  pulmonary: 'Normal breath sounds',
  bowel: 'Normal bowel sounds',
  bruit: 'No bruit',
};

/** Returns undefined if the catalog lacks any of the normal sounds. */
export function findNormalSounds(
  soundsById: Partial<Record<string, Sound>>,
): Patient['normalSounds'] | undefined {
  const cardiac = soundsById['normal-heart'];
  const pulmonary = soundsById['vesicular'];
  const bowel = soundsById['bowel-normal'];
  // Over a healthy artery only the transmitted heart sounds are heard.
  return cardiac && pulmonary && bowel && { cardiac, pulmonary, bowel, bruit: cardiac };
}

function reachesSite(sound: Sound, siteId: string): boolean {
  return sound.siteIds.includes(siteId) || sound.radiationSiteIds.includes(siteId);
}

/** Returns the finding's rates, limited to the ranges that `sound` can be rendered at. */
function getRates({ finding, normalSounds }: Patient, { simulation }: Sound): ClipParameters {
  const rates = finding?.simulation ?? normalSounds.cardiac.simulation;
  if (!simulation || !rates) return {};
  return {
    heartRate: clamp(rates.heartRate.default, simulation.heartRate.min, simulation.heartRate.max),
    respRate: clamp(rates.respRate.default, simulation.respRate.min, simulation.respRate.max),
  };
}

/** The server renders a simulated finding at every site of its body system, normal where it does not reach. */
function isFindingHeard(finding: Sound, { category, siteId }: Position): boolean {
  if (finding.recording) return finding.category === category && reachesSite(finding, siteId);
  const sharesRhythm = finding.category === 'cardiac' && category === 'bruit';
  return finding.category === category || sharesRhythm || reachesSite(finding, siteId);
}

export function getHeardSound(patient: Patient, position: Position): HeardSound {
  const { category, siteId, chestpiece } = position;
  const createResult = (
    title: string,
    sound: Sound,
    clipSiteId: string | undefined,
  ): HeardSound => ({
    title,
    sound,
    clip: getClip(sound, { siteId: clipSiteId, chestpiece, ...getRates(patient, sound) }),
  });

  const siteSound = patient.siteSounds[siteId];
  if (siteSound) {
    // Away from its own best sites, the sound is played as at the first of them.
    return createResult(
      siteSound.title,
      siteSound,
      siteSound.siteIds.includes(siteId) ? siteId : undefined,
    );
  }
  const { finding } = patient;
  if (finding && isFindingHeard(finding, position))
    return createResult(finding.title, finding, siteId);
  return createResult(NORMAL_TITLES[category], patient.normalSounds[category], siteId);
}

export function getSiteStatus({ finding, siteSounds }: Patient, siteId: string): SiteStatus {
  if (siteSounds[siteId]) return 'assigned';
  if (!finding?.simulation) return 'unmarked';
  if (finding.siteIds.includes(siteId)) return 'loudest';
  return finding.radiationSiteIds.includes(siteId) ? 'radiation' : 'unmarked';
}

/** A real patient is heard only where they were recorded. */
export function filterAudibleSites(
  { finding }: Patient,
  sites: AuscultationSite[],
  category: Category,
): AuscultationSite[] {
  if (!finding?.recording || finding.category !== category) return sites;
  const recordedSites = sites.filter((site) => finding.siteIds.includes(site.id));
  return recordedSites.length > 0 ? recordedSites : sites;
}
