import { existsSync } from 'node:fs';

import sites from '@/server/content/sites.json';

import { modelProfiles, SIMULATOR_MODELS } from '../models';
import { listAbnormalSoundIds, listPresets } from '../presets';
import { setupSchema } from '../setup';

describe.each(SIMULATOR_MODELS)('%s', (model) => {
  const presets = listPresets(model);

  test('has only sites that the artwork has', () => {
    expect(sites.map(({ key }) => key)).toEqual(
      expect.arrayContaining(modelProfiles[model].siteIds),
    );
  });

  test('has a healthy preset and at least three with findings', () => {
    const [healthy, ...others] = presets.map(listAbnormalSoundIds);

    expect(healthy).toEqual([]);
    expect(others.length).toBeGreaterThanOrEqual(3);
    expect(others).not.toContainEqual([]);
  });

  test('has presets within the limits of a scenario', () => {
    expect(presets.filter((preset) => !setupSchema.safeParse(preset).success)).toEqual([]);
  });

  test('has presets that use only simulated sounds of the catalog', () => {
    const unknownSettings = presets
      .flatMap(({ settings }) => settings)
      .filter(({ soundId }) => !existsSync(`server/content/recipes/${soundId}.toml`));

    expect(unknownSettings).toEqual([]);
  });
});
