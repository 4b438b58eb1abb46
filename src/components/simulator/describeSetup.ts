import type { SiteSetting, Sound } from '@/src/data/api';
import { listAbnormalSoundIds } from '@/src/data/simulator/presets';
import type { RateName, Setup } from '@/src/data/simulator/setup';
import { joinDetails } from '@/src/services/formatText';

type SoundsById = Partial<Record<string, Sound>>;

export const rateLabels: Record<RateName, string> = {
  heartRate: 'Heart rate',
  respRate: 'Respiratory rate',
};
export const rateCategories = { heartRate: 'cardiac', respRate: 'pulmonary' } as const;

export function describeRates({ heartRate, respRate }: Setup): string {
  return `HR ${heartRate} · RR ${respRate}`;
}

export function describeSetting(setting: SiteSetting | undefined, soundsById: SoundsById): string {
  if (!setting) return 'Silent';
  return `${soundsById[setting.soundId]?.title ?? 'Unknown sound'}, volume\u00a0${setting.volume}`;
}

/** Formats "HR 104 · RR 24 · S3 gallop, Fine crackles". */
export function summarizeSetup(setup: Setup, soundsById: SoundsById): string {
  const titles = listAbnormalSoundIds(setup).flatMap((id) => soundsById[id]?.title ?? []);
  return joinDetails([describeRates(setup), titles.join(', ')]);
}
