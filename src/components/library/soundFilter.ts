import { z } from 'zod';

import type { Sound } from '@/src/data/api';
import { CATEGORIES } from '@/src/theme';

export const soundFilterSchema = z.object({
  searchText: z.string(),
  category: z.enum(['all', ...CATEGORIES]),
  source: z.enum(['all', 'real', 'simulated']),
});

export type SoundFilter = z.infer<typeof soundFilterSchema>;
export type Facets = Pick<SoundFilter, 'category' | 'source'>;

export const NO_FILTER: SoundFilter = { searchText: '', category: 'all', source: 'all' };

export function filterSounds(sounds: Sound[], { category, source }: Facets): Sound[] {
  return sounds.filter(
    (sound) =>
      (category === 'all' || sound.category === category) &&
      (source === 'all' || sound.source === source),
  );
}
