import isEqual from 'lodash/isEqual';
import union from 'lodash/union';
import { z, type ZodType } from 'zod';

import type { Scenario, SiteSetting } from '../api';

/** What a manikin plays. A site with no setting is silent. */
export type Setup = Pick<Scenario, 'heartRate' | 'respRate' | 'settings'>;
export type RateName = 'heartRate' | 'respRate';

export const RATE_NAMES: RateName[] = ['heartRate', 'respRate'];
export const SETUP_RANGES = {
  heartRate: { min: 30, max: 200 },
  respRate: { min: 6, max: 60 },
  volume: { min: 0, max: 10 },
};
export const DEFAULT_VOLUME = 6;

function createRangeSchema({ min, max }: { min: number; max: number }): ZodType<number> {
  return z.int().min(min).max(max);
}

export const setupSchema = z.object({
  heartRate: createRangeSchema(SETUP_RANGES.heartRate),
  respRate: createRangeSchema(SETUP_RANGES.respRate),
  settings: z.array(
    z.object({
      siteId: z.string(),
      soundId: z.string(),
      volume: createRangeSchema(SETUP_RANGES.volume),
    }),
  ),
});

export function findSetting({ settings }: Setup, siteId: string): SiteSetting | undefined {
  return settings.find((setting) => setting.siteId === siteId);
}

/** Gives each of `siteIds` the same sound and volume. A null `sound` silences them. */
export function assignSound(
  setup: Setup,
  siteIds: string[],
  sound: Omit<SiteSetting, 'siteId'> | null,
): Setup {
  const otherSettings = setup.settings.filter(({ siteId }) => !siteIds.includes(siteId));
  const newSettings = sound ? siteIds.map((siteId) => ({ ...sound, siteId })) : [];
  return { ...setup, settings: [...otherSettings, ...newSettings] };
}

/** Returns the rates of `setup` and its settings for `siteIds`, and no other property. */
export function restrictSetup({ heartRate, respRate, settings }: Setup, siteIds: string[]): Setup {
  return {
    heartRate,
    respRate,
    settings: settings.filter(({ siteId }) => siteIds.includes(siteId)),
  };
}

export type SetupChanges = { rateNames: RateName[]; siteIds: string[]; count: number };

/** Returns the rates and sites that differ, whatever the order of the settings. */
export function compareSetups(previous: Setup, next: Setup): SetupChanges {
  const rateNames = RATE_NAMES.filter((name) => previous[name] !== next[name]);
  const siteIds = union(
    ...[next, previous].map(({ settings }) => settings.map(({ siteId }) => siteId)),
  ).filter((siteId) => !isEqual(findSetting(previous, siteId), findSetting(next, siteId)));
  return { rateNames, siteIds, count: rateNames.length + siteIds.length };
}
