import { screen } from 'expo-router/testing-library';

import { listAudibleUrls } from '@/src/testing/fakeAudio';
import { fakeDownload } from '@/src/testing/fakeFileSystem';
import { pressControl } from '@/src/testing/interactions';
import { renderScreen } from '@/src/testing/renderScreen';
import { catalogRoutes } from '@/src/testing/soundFixtures';

import { SoundClipPlayer } from '../SoundClipPlayer';

const reference = { soundId: 'mitral-regurgitation', chestpiece: 'bell' } as const;

test('plays the referenced clip', async () => {
  await renderScreen(<SoundClipPlayer reference={reference} />, { routes: catalogRoutes });
  await pressControl('Play Mitral regurgitation');
  expect(listAudibleUrls()).toEqual(['/sounds/mitral-regurgitation/audio.wav?v=1&chestpiece=bell']);
});

test('an anonymous player names nothing and loads no waveform', async () => {
  await renderScreen(<SoundClipPlayer reference={reference} anonymous />, {
    routes: catalogRoutes,
  });
  await pressControl('Play sound');
  expect(screen.queryByText(/Mitral/)).toBeNull();
  expect(fakeDownload.mock.calls.map(([url]) => url)).toEqual([
    expect.stringContaining('audio.wav'),
  ]);
});
