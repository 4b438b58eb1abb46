import type { SimulatorModel } from '../api';

export const SIMULATOR_MODELS = [
  'adult_basic',
  'adult_plus',
  'adult_pat',
  'pediatric_pat',
] as const satisfies SimulatorModel[];

/** The rates are the model's defaults, per minute. */
type ModelProfile = { name: string; siteIds: string[]; heartRate: number; respRate: number };

export function listPairedSites(...prefixes: string[]): string[] {
  return prefixes.flatMap((prefix) => [`${prefix}-right`, `${prefix}-left`]);
}

export const HEART_SITES = ['aortic', 'pulmonic', 'erbs-point', 'tricuspid', 'mitral'];
export const BOWEL_SITES = ['abdomen-ruq', 'abdomen-luq', 'abdomen-rlq', 'abdomen-llq'];
export const UPPER_CHEST_SITES = listPairedSites('lung-anterior-upper');
export const LUNG_BASE_SITES = listPairedSites('lung-anterior-lower', 'lung-posterior-base');
export const LUNG_SITES = [
  ...UPPER_CHEST_SITES,
  ...listPairedSites(
    'lung-anterior-middle',
    'lung-posterior-apex',
    'lung-posterior-upper',
    'lung-posterior-middle',
  ),
  ...LUNG_BASE_SITES,
];
const ADULT_PLUS_SITES = [...HEART_SITES, 'trachea', ...LUNG_SITES, ...BOWEL_SITES];

export const modelProfiles: Record<SimulatorModel, ModelProfile> = {
  adult_basic: {
    name: 'Adult Basic',
    siteIds: [...HEART_SITES, ...UPPER_CHEST_SITES, ...LUNG_BASE_SITES],
    heartRate: 72,
    respRate: 14,
  },
  adult_plus: { name: 'Adult Plus', siteIds: ADULT_PLUS_SITES, heartRate: 70, respRate: 14 },
  adult_pat: {
    name: 'Adult PAT',
    siteIds: [
      ...ADULT_PLUS_SITES,
      'left-axilla',
      'left-infraclavicular',
      'thyroid',
      'aorta',
      ...listPairedSites('carotid', 'supraclavicular', 'renal', 'iliac', 'femoral', 'flank'),
    ],
    heartRate: 68,
    respRate: 12,
  },
  pediatric_pat: {
    name: 'Pediatric PAT',
    siteIds: [
      ...HEART_SITES,
      'left-infraclavicular',
      'trachea',
      ...UPPER_CHEST_SITES,
      ...listPairedSites('lung-posterior-upper'),
      ...LUNG_BASE_SITES,
      ...BOWEL_SITES,
    ],
    heartRate: 100,
    respRate: 24,
  },
};
