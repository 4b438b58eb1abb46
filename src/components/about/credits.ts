import uniqBy from 'lodash/uniqBy';

import type { Credit, Sound } from '@/src/data/api';

export type TitledCredit = Credit & { title: string };

/** The material that ships inside the app. */
export const BUNDLED_CREDITS: TitledCredit[] = [
  {
    title: 'Manikin',
    text: 'Manikin rendered from MakeHuman assets (CC0), by the MakeHuman Team.',
    source: 'MakeHuman',
    sourceUrl: 'https://github.com/makehumancommunity/makehuman',
    license: 'CC0 1.0',
    licenseUrl: 'https://creativecommons.org/publicdomain/zero/1.0/',
  },
  {
    title: 'Typeface',
    text: 'Inter, by the Inter Project Authors.',
    source: 'Inter',
    sourceUrl: 'https://github.com/rsms/inter',
    license: 'SIL Open Font License 1.1',
    licenseUrl: 'https://openfontlicense.org',
  },
  {
    title: 'Icons',
    text: 'Material Design Icons, by Pictogrammers.',
    source: 'Pictogrammers',
    sourceUrl: 'https://pictogrammers.com/library/mdi/',
    license: 'Apache License 2.0',
    licenseUrl: 'https://www.apache.org/licenses/LICENSE-2.0',
  },
];

export function listRecordingCredits(sounds: Sound[]): TitledCredit[] {
  const credits = sounds.flatMap(({ recording }) => recording?.credit ?? []);
  return uniqBy(credits, 'text').map((credit) => ({ ...credit, title: credit.source }));
}

export function listEchoCredits(sounds: Sound[]): TitledCredit[] {
  const loops = sounds.flatMap(({ echoLoops }) => echoLoops);
  return uniqBy(loops, 'id').map(({ credit, title }) => ({ ...credit, title }));
}
