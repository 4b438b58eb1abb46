import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { networkError } from '@/src/testing/fakeApi';
import { fakePlayers, getAudiblePlayers, listAudibleUrls } from '@/src/testing/fakeAudio';
import { fakeFiles } from '@/src/testing/fakeFileSystem';
import { pressControl } from '@/src/testing/interactions';
import { freeManikinRoutes, manikinRoutes } from '@/src/testing/manikinFixtures';
import {
  dragOnManikin,
  getHeartSitePoint,
  layOutManikin,
  tapManikin,
} from '@/src/testing/manikinGestures';
import { renderScreen } from '@/src/testing/renderScreen';

import { ManikinScreen } from '../ManikinScreen';

async function renderManikin(query = '', routes: Record<string, unknown> = manikinRoutes) {
  await renderScreen(<ManikinScreen />, { routes, path: 'manikin', url: `/manikin${query}` });
  await layOutManikin();
}

test('opens silent on the best site of the linked sound', async () => {
  await renderManikin('?soundId=mitral-regurgitation');

  expect(screen.getByText('Mitral area · Fifth left intercostal space')).toBeOnTheScreen();
  expect(screen.getByText('Loudest here')).toBeOnTheScreen();
  expect(listAudibleUrls()).toEqual([]);
});

test('returns to the best site when the same sound is requested again', async () => {
  await renderManikin('?soundId=mitral-regurgitation&requestId=1');
  await pressControl('Lungs', 'radio');

  await act(async () => router.setParams({ requestId: '2' }));

  expect(screen.getByText('Mitral area · Fifth left intercostal space')).toBeOnTheScreen();
});

test('turns the manikin for a sound that is heard on the back', async () => {
  await renderManikin('?soundId=fine-crackles');

  expect(screen.getByRole('img', { name: 'Male manikin, back' })).toBeOnTheScreen();
});

test('plays a tapped site from the same position in the beat', async () => {
  await renderManikin('?soundId=mitral-regurgitation');
  await tapManikin(getHeartSitePoint('mitral'));
  getAudiblePlayers()[0].currentTime = 3.25;

  await tapManikin(getHeartSitePoint('left-axilla'));

  expect(listAudibleUrls()).toEqual([
    '/sounds/mitral-regurgitation/audio.wav?v=1&siteId=left-axilla',
  ]);
  expect(getAudiblePlayers()[0].currentTime).toBe(3.25);
});

test('ignores a tap on no site', async () => {
  await renderManikin();

  await tapManikin({ x: 60, y: 380 });

  expect(listAudibleUrls()).toEqual([]);
});

test('plays the site that the stethoscope is dragged to', async () => {
  await renderManikin('?soundId=mitral-regurgitation');

  await dragOnManikin(getHeartSitePoint('mitral'), getHeartSitePoint('aortic'));

  expect(listAudibleUrls()).toEqual(['/sounds/mitral-regurgitation/audio.wav?v=1&siteId=aortic']);
});

test('plays a site chosen from the list', async () => {
  await renderManikin();

  await pressControl('List of sites');
  await pressControl(/Left axilla/);

  expect(listAudibleUrls()).toEqual(['/sounds/normal-heart/audio.wav?v=1&siteId=left-axilla']);
});

test('keeps playing when the chestpiece changes', async () => {
  await renderManikin('?soundId=mitral-regurgitation');
  await pressControl('Play');

  await pressControl('Bell', 'radio');

  expect(listAudibleUrls()).toEqual(['/sounds/mitral-regurgitation/audio.wav?v=1&chestpiece=bell']);
});

test('changes from the bell to the diaphragm for the lungs', async () => {
  await renderManikin();
  await pressControl('Bell', 'radio');

  await pressControl('Lungs', 'radio');

  expect(screen.getByRole('radio', { name: 'Diaphragm' })).toBeChecked();
});

test('prefetches the visible sites', async () => {
  await renderManikin();

  expect(
    [...fakeFiles.values()].filter(({ url }) => url?.includes('normal-heart/audio.wav')),
  ).toHaveLength(4);
});

test('starts a visible site without loading another player', async () => {
  await renderManikin();
  const playerCount = fakePlayers.length;

  await tapManikin(getHeartSitePoint('mitral'));
  await tapManikin(getHeartSitePoint('left-axilla'));
  await tapManikin(getHeartSitePoint('mitral'));

  expect(listAudibleUrls()).toEqual(['/sounds/normal-heart/audio.wav?v=1']);
  expect(fakePlayers).toHaveLength(playerCount);
});

test('releases every player on unmount', async () => {
  await renderManikin();
  await tapManikin(getHeartSitePoint('mitral'));

  screen.unmount();

  expect(fakePlayers.filter((player) => !player.isReleased)).toEqual([]);
});

test('gives a sound to one site and leaves the others normal', async () => {
  await renderManikin();
  await pressControl('Choose a finding');
  await pressControl('This site', 'radio');
  await pressControl(/^Mitral regurgitation/);
  expect(listAudibleUrls()).toEqual(['/sounds/mitral-regurgitation/audio.wav?v=1']);

  await tapManikin(getHeartSitePoint('mitral'));

  expect(listAudibleUrls()).toEqual(['/sounds/normal-heart/audio.wav?v=1']);
});

test('offers only the recorded sites of a real patient', async () => {
  await renderManikin('?soundId=real-murmur');

  expect(screen.getAllByTestId(/^marker-/).map(({ props }) => props.testID)).toEqual([
    'marker-aortic',
    'marker-mitral',
  ]);
  expect(screen.queryByRole('radio', { name: 'Bell' })).toBeNull();
});

test('opens the Paywall for a locked finding', async () => {
  await renderManikin('', freeManikinRoutes);

  await pressControl('Choose a finding');
  await pressControl(/^Fine crackles/);

  expect(screen).toHavePathname('/paywall');
});

test('shows a healthy patient when the linked sound is locked', async () => {
  await renderManikin('?soundId=fine-crackles', freeManikinRoutes);

  expect(await screen.findByText('Normal heart sounds')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
});

test('loads after Retry when the sites failed to load', async () => {
  const { fakeApi } = await renderScreen(<ManikinScreen />, {
    routes: { ...manikinRoutes, 'GET /sites': networkError },
  });
  await screen.findByText('The manikin didn’t load');
  fakeApi.routes['GET /sites'] = manikinRoutes['GET /sites'];

  await pressControl('Retry');

  expect(await screen.findByText('Normal heart sounds')).toBeOnTheScreen();
});
