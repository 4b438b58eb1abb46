import type { AuscultationSite, Category, Chestpiece, Sound } from '@/src/data/api';

/** Where and how the learner is listening. The site determines the view. */
export type Position = { category: Category; siteId: string; chestpiece: Chestpiece };

export const START_POSITION: Position = {
  category: 'cardiac',
  siteId: 'aortic',
  chestpiece: 'diaphragm',
};

/** The chestpieces with which each body system is customarily examined. */
export const SYSTEM_CHESTPIECES: Record<Category, Chestpiece[]> = {
  cardiac: ['diaphragm', 'bell'],
  pulmonary: ['diaphragm'],
  bowel: ['diaphragm'],
  bruit: ['diaphragm', 'bell'],
};

/** Returns where and how `finding` is heard best. */
export function getBestPosition(finding: Sound | undefined, sites: AuscultationSite[]): Position {
  const site = sites.find(({ id }) => id === finding?.siteIds[0]);
  if (!finding || !site) return START_POSITION;
  return {
    category: site.categories.includes(finding.category) ? finding.category : site.categories[0],
    siteId: site.id,
    chestpiece: finding.simulation?.chestpiece ?? START_POSITION.chestpiece,
  };
}
