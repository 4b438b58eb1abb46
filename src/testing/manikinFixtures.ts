import type { AuscultationSite } from '@/src/data/api';

import { freeEntitlement } from './entitlements';
import { buildSite, buildSound, catalogRoutes, recordedMurmur } from './soundFixtures';

export const maleSites = [
  buildSite('aortic', 'Aortic area', { x: 0.46, y: 0.28 }),
  buildSite('mitral', 'Mitral area', {
    x: 0.65,
    y: 0.42,
    landmark: 'Fifth left intercostal space',
  }),
  buildSite('left-axilla', 'Left axilla', { x: 0.72, y: 0.34 }),
  buildSite('carotid-right', 'Right carotid', {
    x: 0.45,
    y: 0.1,
    categories: ['cardiac', 'bruit'],
  }),
  buildSite('lung-anterior-upper-right', 'Right upper chest', { categories: ['pulmonary'] }),
  buildSite('lung-posterior-base-right', 'Right lung base', {
    view: 'posterior',
    categories: ['pulmonary'],
  }),
  buildSite('abdomen-rlq', 'Right lower quadrant', { y: 0.73, categories: ['bowel'] }),
];

const manikinSites: AuscultationSite[] = [
  ...maleSites,
  ...maleSites.map((site) => ({ ...site, manikinSex: 'female' as const })),
];

export const normalSounds = {
  cardiac: buildSound('normal-heart', { placementEligible: false }),
  pulmonary: buildSound('vesicular', {
    category: 'pulmonary',
    siteIds: ['lung-posterior-base-right'],
    placementEligible: false,
  }),
  bowel: buildSound('bowel-normal', {
    category: 'bowel',
    siteIds: ['abdomen-rlq'],
    placementEligible: false,
  }),
};

export const mitralMurmur = buildSound('mitral-regurgitation', {
  title: 'Mitral regurgitation',
  radiationSiteIds: ['left-axilla'],
});

export const premiumCrackles = buildSound('fine-crackles', {
  title: 'Fine crackles',
  category: 'pulmonary',
  premium: true,
  siteIds: ['lung-posterior-base-right'],
});

export const manikinRoutes = {
  ...catalogRoutes,
  'GET /sounds': [
    ...Object.values(normalSounds),
    mitralMurmur,
    premiumCrackles,
    { ...recordedMurmur, placementEligible: false },
  ],
  'GET /sites': manikinSites,
};

export const freeManikinRoutes = {
  ...manikinRoutes,
  'GET /me/entitlement': freeEntitlement,
};
