import type { Video } from '@/src/data/api';

export const mitralEcho: Video = {
  id: 'echo-mitral-regurgitation',
  kind: 'echo',
  source: 'simulated',
  category: 'cardiac',
  title: 'Mitral regurgitation',
  summary: 'A jet fills the left atrium.',
  premium: false,
  url: '/videos/echo-mitral-regurgitation/video.mp4?v=1',
  posterUrl: '/videos/echo-mitral-regurgitation/poster.jpg?v=1',
  durationSec: 10,
  aspectRatio: 4 / 3,
  soundIds: ['mitral-regurgitation'],
  transcript: ['The leaflets leave a gap.'],
  credit: null,
};

export const realEcho: Video = {
  ...mitralEcho,
  id: 'real-echo-flail-valve',
  source: 'real',
  title: 'Flail mitral valve',
  url: '/echo-loops/flail-valve/video.mp4?v=1',
  posterUrl: null,
  transcript: [],
  credit: {
    text: 'Courtesy of the Echolab.',
    source: 'Wikimedia Commons',
    sourceUrl: 'https://commons.example/flail-valve',
    license: 'CC BY-SA 3.0',
    licenseUrl: 'https://licenses.example/by-sa',
  },
};

export const caseVideo: Video = {
  ...mitralEcho,
  id: 'case-fainting',
  kind: 'case',
  title: 'Fainting on the stairs',
  premium: true,
  url: '/videos/case-fainting/video.mp4?v=1',
  durationSec: 48,
};

export const videoRoutes = {
  'GET /videos': [mitralEcho, caseVideo, realEcho],
  'POST /media-tokens': { token: 'media-token', expiresInSec: 1800 },
};
