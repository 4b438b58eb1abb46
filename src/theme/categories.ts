import type { FamilyName } from './colors';
import type { IconName } from './icons';

/** The color families that name a sound category, in display order. */
export const CATEGORIES = [
  'cardiac',
  'pulmonary',
  'bowel',
  'bruit',
] as const satisfies FamilyName[];

type Category = (typeof CATEGORIES)[number];

export const categoryNames: Record<Category, string> = {
  cardiac: 'Heart',
  pulmonary: 'Lungs',
  bowel: 'Bowel',
  bruit: 'Bruits',
};

export const categoryIcons: Record<Category, IconName> = {
  cardiac: 'heart-pulse',
  pulmonary: 'lungs',
  bowel: 'stomach',
  bruit: 'waves',
};
