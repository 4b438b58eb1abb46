import { act, screen } from 'expo-router/testing-library';

import { wentOnline } from '@/src/data/connectivitySlice';
import { networkError } from '@/src/testing/fakeApi';
import { listAudibleUrls } from '@/src/testing/fakeAudio';
import { pressControl } from '@/src/testing/interactions';
import { renderScreen } from '@/src/testing/renderScreen';
import { catalogRoutes } from '@/src/testing/soundFixtures';

import { CompareScreen } from '../CompareScreen';

const renderComparison = (search = '') =>
  renderScreen(<CompareScreen />, {
    path: 'sounds/[soundId]/compare',
    url: `/sounds/mitral-regurgitation/compare${search}`,
    routes: catalogRoutes,
  });

test('one press switches to the closest look-alike', async () => {
  await renderComparison();
  await pressControl('Start listening');
  await pressControl('Switch sound');
  expect(listAudibleUrls()).toEqual(['/sounds/aortic-stenosis/audio.wav?v=1']);
});

test('another sound can be chosen', async () => {
  await renderComparison();
  await pressControl('Choose another sound');
  await pressControl(/^Holosystolic murmur/);
  expect(screen.getByRole('heading', { name: 'Holosystolic murmur' })).toBeOnTheScreen();
});

test('the address holds the chosen sound', async () => {
  await renderComparison();
  await pressControl('Choose another sound');
  await pressControl(/^Aortic stenosis/);
  expect(screen).toHaveSearchParams({
    soundId: 'mitral-regurgitation',
    otherSoundId: 'aortic-stenosis',
  });
});

test('a link that names the same sound twice falls back to the closest look-alike', async () => {
  await renderComparison('?otherSoundId=mitral-regurgitation');
  expect(screen.getByRole('heading', { name: 'Aortic stenosis' })).toBeOnTheScreen();
});

test('offline without a stored catalog, loads the sound on reconnection', async () => {
  const { store, fakeApi } = await renderScreen(<CompareScreen />, {
    path: 'sounds/[soundId]/compare',
    url: '/sounds/mitral-regurgitation/compare',
    routes: { ...catalogRoutes, 'GET /sounds': networkError },
    isOnline: false,
  });
  await screen.findByText('This needs a connection');

  Object.assign(fakeApi.routes, catalogRoutes);
  act(() => void store.dispatch(wentOnline()));

  expect(await screen.findByText('Start listening')).toBeVisible();
});
