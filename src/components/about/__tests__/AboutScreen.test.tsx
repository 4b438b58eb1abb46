import { screen } from 'expo-router/testing-library';

import { renderScreen } from '@/src/testing/renderScreen';
import { buildSound, catalogRoutes, recordedMurmur } from '@/src/testing/soundFixtures';

import { AboutScreen } from '../AboutScreen';

function renderAbout(sounds) {
  return renderScreen(<AboutScreen />, { routes: { ...catalogRoutes, 'GET /sounds': sounds } });
}

test('credits a data set once, however many recordings it gave', async () => {
  await renderAbout([recordedMurmur, { ...recordedMurmur, id: 'another' }]);

  expect(await screen.findAllByText('Recorded by the Example Hospital.')).toHaveLength(1);
});

test('credits each real echo loop', async () => {
  const credit = { ...recordedMurmur.recording?.credit, text: 'Loop by the Example Echo Lab.' };

  await renderAbout([
    { ...buildSound('murmur'), echoLoops: [{ id: 'loop', title: 'Valve', credit }] },
  ]);

  expect(await screen.findByText('Loop by the Example Echo Lab.')).toBeVisible();
});
