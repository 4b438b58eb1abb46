import { screen } from 'expo-router/testing-library';

import { EchoRows } from '@/src/components/sound-detail/EchoRows';
import { networkError } from '@/src/testing/fakeApi';
import { pressControl } from '@/src/testing/interactions';
import { renderScreen } from '@/src/testing/renderScreen';
import { catalogRoutes } from '@/src/testing/soundFixtures';
import { mitralEcho, videoRoutes } from '@/src/testing/videoFixtures';

import { VideoLibrary } from '../VideoLibrary';

const routes = { ...catalogRoutes, ...videoRoutes };

test('the Cases filter hides the echoes', async () => {
  await renderScreen(<VideoLibrary />, { routes });

  await pressControl('Cases', 'radio');

  expect(screen.getAllByTestId('video-row')).toHaveLength(1);
  expect(screen.getByText('Fainting on the stairs')).toBeVisible();
  expect(screen.getByText('0:48')).toBeVisible();
});

test('marks the videos that were watched', async () => {
  const completedItems = [{ itemType: 'video', itemId: mitralEcho.id }];
  await renderScreen(<VideoLibrary />, {
    routes: { ...routes, 'GET /progress/items': completedItems },
  });

  expect(
    screen.getByRole('button', { name: 'Mitral regurgitation, Echo · Simulated, watched' }),
  ).toBeVisible();
  expect(screen.getByText('1 of 1 watched')).toBeVisible();
});

test('a locked video opens the Paywall', async () => {
  const entitlement = { premium: false, licenses: [], subscription: null };
  await renderScreen(<VideoLibrary />, {
    routes: { ...routes, 'GET /me/entitlement': entitlement },
  });

  await pressControl(/Fainting on the stairs.*locked/);

  expect(screen).toHavePathname('/paywall');
});

test('Retry loads the list after a failure', async () => {
  const { fakeApi } = await renderScreen(<VideoLibrary />, {
    routes: { ...routes, 'GET /videos': networkError },
  });
  fakeApi.routes['GET /videos'] = [mitralEcho];

  await pressControl('Retry');

  expect(await screen.findByText('Mitral regurgitation')).toBeVisible();
});

test('a sound’s echo rows hold its simulated and real echoes, but no case', async () => {
  await renderScreen(<EchoRows soundIds={['mitral-regurgitation']} />, { routes });
  expect(screen.getAllByTestId('video-row')).toHaveLength(2);

  await pressControl('Flail mitral valve, Echo · Real patient');

  expect(screen).toHavePathname('/videos/real-echo-flail-valve');
});
