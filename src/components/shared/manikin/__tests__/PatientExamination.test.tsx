import { screen } from 'expo-router/testing-library';

import { listAudibleUrls } from '@/src/testing/fakeAudio';
import { pressControl } from '@/src/testing/interactions';
import { manikinRoutes } from '@/src/testing/manikinFixtures';
import { getHeartSitePoint, layOutManikin, tapManikin } from '@/src/testing/manikinGestures';
import { renderScreen } from '@/src/testing/renderScreen';

import { PatientExamination } from '../PatientExamination';

const patient = {
  sex: 'female',
  pediatric: false,
  audioUrl: '/case/audio.wav?v=1',
  waveformUrl: '/case/waveform.json?v=1',
} as const;
const findings = [
  { soundId: 'mitral-regurgitation', siteIds: ['mitral'] },
  { soundId: 'fine-crackles', siteIds: ['lung-posterior-base-right'] },
];

async function renderExamination(props: Partial<Parameters<typeof PatientExamination>[0]> = {}) {
  await renderScreen(<PatientExamination patient={patient} {...props} />, {
    routes: manikinRoutes,
  });
  await layOutManikin();
}

test('shows the sex of the patient and offers no other', async () => {
  await renderExamination();

  expect(screen.getByRole('img', { name: 'Female manikin, front' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Male' })).toBeNull();
});

test('plays the patient at the tapped site, without waveform labels', async () => {
  await renderExamination();

  await tapManikin(getHeartSitePoint('mitral'));

  expect(listAudibleUrls()).toEqual([
    '/case/audio.wav?v=1&siteId=mitral&category=cardiac&chestpiece=diaphragm',
  ]);
  expect(screen.queryByRole('img', { name: /Waveform/ })).toBeNull();
});

test('counts each heard site once', async () => {
  await renderExamination();

  await tapManikin(getHeartSitePoint('mitral'));
  await tapManikin(getHeartSitePoint('aortic'));
  await tapManikin(getHeartSitePoint('mitral'));

  expect(screen.getByText('2 of 4 heard')).toBeOnTheScreen();
});

test('says that a child is shown on the adult manikin', async () => {
  await renderExamination({ patient: { ...patient, pediatric: true } });

  expect(screen.getByText('This child is shown on the adult manikin.')).toBeOnTheScreen();
});

test('moves to a finding of the debrief and plays it labeled', async () => {
  await renderExamination({ findings });

  await pressControl('Fine crackles', 'radio');

  expect(listAudibleUrls()).toEqual([
    '/case/audio.wav?v=1&siteId=lung-posterior-base-right&category=pulmonary&chestpiece=diaphragm',
  ]);
  expect(screen.getByRole('img', { name: /Waveform/ })).toBeOnTheScreen();
});
