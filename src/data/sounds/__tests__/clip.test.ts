import { mitralRegurgitation, recordedMurmur } from '@/src/testing/soundFixtures';

import { getClip, listDownloadUrls } from '../clip';

test('default parameters give the URL that a download stores', () => {
  const clip = getClip(mitralRegurgitation, {
    siteId: 'mitral',
    chestpiece: 'diaphragm',
    heartRate: 72,
    seed: 0,
  });
  expect(clip.audioUrl).toBe('/sounds/mitral-regurgitation/audio.wav?v=1');
});

test('other parameters are appended in a fixed order', () => {
  const clip = getClip(mitralRegurgitation, { seed: 7, chestpiece: 'bell', siteId: 'aortic' });
  expect(clip.waveformUrl).toBe(
    '/sounds/mitral-regurgitation/waveform.json?v=1&siteId=aortic&chestpiece=bell&seed=7',
  );
});

test('a recording uses only the site', () => {
  const clip = getClip(recordedMurmur, { siteId: 'aortic', chestpiece: 'bell', seed: 7 });
  expect(clip.audioUrl).toBe('/sounds/real-murmur/audio.wav?v=1&siteId=aortic');
});

test('a recording downloads audio and a waveform for every site', () => {
  expect(listDownloadUrls(recordedMurmur)).toHaveLength(4);
});
