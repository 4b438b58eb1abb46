import kebabCase from 'lodash/kebabCase';

import type { Scenario, SimulatorModel } from '../api';
import {
  BOWEL_SITES,
  HEART_SITES,
  listPairedSites,
  LUNG_BASE_SITES,
  LUNG_SITES,
  modelProfiles,
  UPPER_CHEST_SITES,
} from './models';
import { assignSound, DEFAULT_VOLUME, restrictSetup, type Setup } from './setup';

/** Presets ship in the app, so that they need no network. */
export type Preset = Omit<Scenario, 'ownerId' | 'model'>;

type Finding = [soundId: string, siteIds: string[], volume?: number];

/** A healthy patient except for `findings`, at the model's default rates unless it gives its own. */
type Definition = Partial<Pick<Setup, 'heartRate' | 'respRate'>> & {
  name: string;
  models: SimulatorModel[];
  findings: Finding[];
};

const ADULT_MODELS: SimulatorModel[] = ['adult_basic', 'adult_plus', 'adult_pat'];

const HEALTHY_FINDINGS: Finding[] = [
  ['normal-heart', HEART_SITES],
  ['normal-heart', ['left-axilla', 'left-infraclavicular'], 3],
  ['tracheal', ['trachea']],
  ['vesicular', LUNG_SITES],
  ['bowel-normal', BOWEL_SITES],
];
const CHILD_BREATHING: Finding = ['puerile-breathing', LUNG_SITES];

const DEFINITIONS: Definition[] = [
  { name: 'Healthy adult', models: ADULT_MODELS, findings: [] },
  {
    name: 'Heart failure',
    models: ADULT_MODELS,
    heartRate: 104,
    respRate: 24,
    findings: [
      ['s3-gallop', ['mitral'], 7],
      ['fine-crackles', LUNG_BASE_SITES, 7],
    ],
  },
  {
    name: 'Asthma attack',
    models: ADULT_MODELS,
    heartRate: 112,
    respRate: 28,
    findings: [['polyphonic-wheeze', LUNG_SITES, 8]],
  },
  {
    name: 'Aortic stenosis',
    models: ADULT_MODELS,
    findings: [
      ['aortic-stenosis', ['aortic'], 8],
      ['aortic-stenosis', ['erbs-point', ...listPairedSites('carotid')], 5],
    ],
  },
  {
    name: 'Bowel obstruction',
    models: ['adult_plus', 'adult_pat'],
    heartRate: 102,
    respRate: 20,
    findings: [['bowel-tinkling', BOWEL_SITES, 7]],
  },
  {
    name: 'Widespread arterial disease',
    models: ['adult_pat'],
    findings: [
      ['carotid-bruit', ['carotid-left']],
      ['renal-artery-bruit', ['renal-right']],
      ['femoral-bruit', listPairedSites('femoral')],
    ],
  },
  { name: 'Healthy child', models: ['pediatric_pat'], findings: [CHILD_BREATHING] },
  {
    name: 'Croup',
    models: ['pediatric_pat'],
    heartRate: 132,
    respRate: 36,
    findings: [
      CHILD_BREATHING,
      ['inspiratory-stridor', ['trachea'], 9],
      ['inspiratory-stridor', UPPER_CHEST_SITES, 5],
    ],
  },
  {
    name: 'Bronchiolitis',
    models: ['pediatric_pat'],
    heartRate: 160,
    respRate: 56,
    findings: [['crackles-with-wheeze', LUNG_SITES, 7]],
  },
  {
    name: 'Ventricular septal defect',
    models: ['pediatric_pat'],
    findings: [CHILD_BREATHING, ['ventricular-septal-defect', ['tricuspid', 'erbs-point'], 8]],
  },
];

function buildPreset(definition: Definition, model: SimulatorModel): Preset {
  const profile = modelProfiles[model];
  const { name, findings, heartRate = profile.heartRate, respRate = profile.respRate } = definition;
  const setup = [...HEALTHY_FINDINGS, ...findings].reduce<Setup>(
    (current, [soundId, siteIds, volume = DEFAULT_VOLUME]) =>
      assignSound(current, siteIds, { soundId, volume }),
    { heartRate, respRate, settings: [] },
  );
  return { id: kebabCase(name), name, ...restrictSetup(setup, profile.siteIds) };
}

/** The first preset is the healthy patient. */
export function listPresets(model: SimulatorModel): Preset[] {
  return DEFINITIONS.filter(({ models }) => models.includes(model)).map((definition) =>
    buildPreset(definition, model),
  );
}

/** Returns the distinct sounds of `setup` that a healthy patient does not have. */
export function listAbnormalSoundIds({ settings }: Setup): string[] {
  const healthySoundIds = [...HEALTHY_FINDINGS, CHILD_BREATHING].map(([soundId]) => soundId);
  const soundIds = new Set(settings.map(({ soundId }) => soundId));
  return [...soundIds].filter((soundId) => !healthySoundIds.includes(soundId));
}
