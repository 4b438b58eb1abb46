import union from 'lodash/union';

import type { Option } from '@/src/components/ui';
import type { AuscultationSite, Sound } from '@/src/data/api';

export type RateControl = {
  parameter: 'heartRate' | 'respRate';
  label: string;
  unit: string;
  default: number;
  min: number;
  max: number;
};

/** Returns the rate that paces a simulated sound. Bowel sounds and recordings have none. */
export function getRateControl({ category, simulation }: Sound): RateControl | undefined {
  if (!simulation || category === 'bowel') return undefined;
  return category === 'pulmonary'
    ? {
        parameter: 'respRate',
        label: 'Breathing rate',
        unit: 'breaths a minute',
        ...simulation.respRate,
      }
    : {
        parameter: 'heartRate',
        label: 'Heart rate',
        unit: 'beats a minute',
        ...simulation.heartRate,
      };
}

/** Lists a recording's sites, or for a simulated sound all of its category's, the loudest first. */
export function listSiteOptions(sound: Sound, sites: AuscultationSite[]): Option<string>[] {
  const categorySiteIds = sites
    .filter((site) => site.categories.includes(sound.category))
    .map((site) => site.id);
  const siteIds = sound.simulation
    ? union(sound.siteIds, sound.radiationSiteIds, categorySiteIds)
    : sound.siteIds;
  return siteIds.flatMap((siteId) => {
    const site = sites.find(({ id }) => id === siteId);
    if (!site) return [];
    const isLoudest = sound.simulation !== null && sound.siteIds.includes(siteId);
    const note = isLoudest
      ? 'Heard best here · '
      : sound.radiationSiteIds.includes(siteId)
        ? 'Radiates here · '
        : '';
    return [{ value: siteId, label: site.shortName, detail: note + site.landmark }];
  });
}
