import type { Position } from '@/src/components/shared/manikin/examination/position';
import { mitralMurmur, normalSounds, premiumCrackles } from '@/src/testing/manikinFixtures';
import { buildSound } from '@/src/testing/soundFixtures';

import { getHeardSound, type Patient } from '../patient';

const healthyPatient: Patient = {
  finding: undefined,
  siteSounds: {},
  normalSounds: { ...normalSounds, bruit: normalSounds.cardiac },
};

const fastMurmur = buildSound('fast-murmur', {
  radiationSiteIds: ['carotid-right'],
  simulation: {
    chestpiece: 'diaphragm',
    maneuvers: [],
    heartRate: { default: 140, min: 100, max: 200 },
    respRate: { default: 30, min: 6, max: 60 },
  },
});

function getAudioUrl(patient: Partial<Patient>, category: Position['category'], siteId: string) {
  return getHeardSound(
    { ...healthyPatient, ...patient },
    { category, siteId, chestpiece: 'diaphragm' },
  ).clip.audioUrl;
}

test('renders the finding at every site of its body system', () => {
  expect(getAudioUrl({ finding: mitralMurmur }, 'cardiac', 'aortic')).toBe(
    '/sounds/mitral-regurgitation/audio.wav?v=1&siteId=aortic',
  );
});

test('plays another body system as normal, at the rates of the finding', () => {
  expect(getAudioUrl({ finding: fastMurmur }, 'pulmonary', 'lung-posterior-base-right')).toBe(
    '/sounds/vesicular/audio.wav?v=1&heartRate=140&respRate=30',
  );
});

test('carries a heart finding into the arteries', () => {
  expect(getAudioUrl({ finding: fastMurmur }, 'bruit', 'carotid-right')).toBe(
    '/sounds/fast-murmur/audio.wav?v=1&siteId=carotid-right',
  );
});

test('plays the sound of a single site as at its own best site', () => {
  expect(
    getAudioUrl(
      { finding: premiumCrackles, siteSounds: { aortic: mitralMurmur } },
      'cardiac',
      'aortic',
    ),
  ).toBe('/sounds/mitral-regurgitation/audio.wav?v=1');
});

test('limits the rates of the patient to the range of the sound', () => {
  expect(getAudioUrl({ siteSounds: { mitral: fastMurmur } }, 'cardiac', 'mitral')).toBe(
    '/sounds/fast-murmur/audio.wav?v=1&heartRate=100&respRate=14',
  );
});
