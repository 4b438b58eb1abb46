import type { Annotation, AuscultationSite, Sound, Waveform } from '@/src/data/api';

import { premiumEntitlement } from './entitlements';

export function buildSound(id: string, overrides: Partial<Sound> = {}): Sound {
  return {
    id,
    title: id,
    category: 'cardiac',
    source: 'simulated',
    premium: false,
    group: 'Systolic murmurs',
    level: 'core',
    description: 'A blowing murmur. The valve leaks.',
    details: {
      character: 'A blowing murmur.',
      mechanism: 'The leaflets fail to seal.',
      significance: 'The valve leaks.',
      differentiation: 'Handgrip makes it louder.',
    },
    listenFor: 'A level sound between the beats.',
    synonyms: [],
    anatomy: {
      diagram: 'heart-section',
      structureIds: ['mitral-valve'],
      caption: 'Blood leaks back.',
    },
    imageUrls: [],
    confusedWith: [],
    siteIds: ['mitral'],
    radiationSiteIds: [],
    placementEligible: true,
    audioUrl: `/sounds/${id}/audio.wav?v=1`,
    waveformUrl: `/sounds/${id}/waveform.json?v=1`,
    durationSec: 10,
    echoVideoId: null,
    echoLoops: [],
    simulation: {
      chestpiece: 'diaphragm',
      maneuvers: [],
      heartRate: { default: 72, min: 30, max: 200 },
      respRate: { default: 14, min: 6, max: 60 },
    },
    recording: null,
    ...overrides,
  };
}

const freeMurmur = buildSound('mitral-regurgitation', {
  title: 'Mitral regurgitation',
  synonyms: ['MR', 'mitral insufficiency'],
  confusedWith: ['aortic-stenosis'],
});

export const mitralRegurgitation: Sound = {
  ...freeMurmur,
  simulation: freeMurmur.simulation && { ...freeMurmur.simulation, maneuvers: ['handgrip'] },
};

export const aorticStenosis = buildSound('aortic-stenosis', {
  title: 'Aortic stenosis',
  premium: true,
  siteIds: ['aortic'],
});

export const fineCrackles = buildSound('fine-crackles', {
  title: 'Fine crackles',
  category: 'pulmonary',
  group: 'Crackles',
  synonyms: ['rales'],
  siteIds: [],
});

const realMurmur = buildSound('real-murmur', {
  title: 'Holosystolic murmur',
  source: 'real',
  level: null,
  simulation: null,
  siteIds: ['mitral', 'aortic'],
});

export const recordedMurmur: Sound = {
  ...realMurmur,
  recording: {
    patient: 'Child',
    findingIds: [],
    broadTerm: null,
    credit: {
      text: 'Recorded by the Example Hospital.',
      source: 'Example data set',
      sourceUrl: 'https://example.com/data',
      license: 'CC BY 4.0',
      licenseUrl: 'https://example.com/license',
    },
    clips: realMurmur.siteIds.map((siteId, index) => {
      const query = index === 0 ? '' : `&siteId=${siteId}`;
      return {
        siteId,
        location: siteId,
        audioUrl: realMurmur.audioUrl + query,
        waveformUrl: realMurmur.waveformUrl + query,
        durationSec: 10,
      };
    }),
  },
};

export function buildSite(
  id: string,
  name: string,
  overrides: Partial<AuscultationSite> = {},
): AuscultationSite {
  return {
    id,
    name,
    shortName: name,
    landmark: 'Beside the sternum',
    manikinSex: 'male',
    view: 'anterior',
    x: 0.5,
    y: 0.3,
    radius: 0.026,
    categories: ['cardiac'],
    ...overrides,
  };
}

/** Ten beats, one a second. */
export const waveform: Waveform = {
  durationMs: 10_000,
  peaksPerSec: 10,
  peaks: Array.from({ length: 100 }, (_, index) => (index % 10 === 2 ? 255 : 0)),
  annotations: Array.from({ length: 10 }, (_, beatIndex): Annotation[] => [
    { kind: 's1', label: 'S1', startMs: beatIndex * 1000 + 200, endMs: beatIndex * 1000 + 300 },
    { kind: 's2', label: 'S2', startMs: beatIndex * 1000 + 500, endMs: beatIndex * 1000 + 600 },
  ]).flat(),
};

/** The fake API's routes for a catalog of the four sounds above. */
export const catalogRoutes = {
  'GET /sounds': [aorticStenosis, mitralRegurgitation, fineCrackles, recordedMurmur],
  'GET /sites': [buildSite('mitral', 'Mitral area'), buildSite('aortic', 'Aortic area')],
  'GET /me/entitlement': premiumEntitlement,
  'GET /progress/items': [],
  'PUT /progress': null,
  'GET /videos': [],
};
