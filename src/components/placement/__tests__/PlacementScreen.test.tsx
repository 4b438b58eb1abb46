import { fireEvent, screen } from 'expo-router/testing-library';

import { selectSubmissions } from '@/src/data/submissions/submissionSelectors';
import { networkError } from '@/src/testing/fakeApi';
import { pressControl } from '@/src/testing/interactions';
import { freeManikinRoutes } from '@/src/testing/manikinFixtures';
import {
  getFramedSitePoint,
  getHeartSitePoint,
  layOutManikin,
  tapManikin,
} from '@/src/testing/manikinGestures';
import { renderScreen } from '@/src/testing/renderScreen';
import { buildSite, buildSound } from '@/src/testing/soundFixtures';

import { PlacementScreen } from '../PlacementScreen';

/** The only eligible sound of a free account is mitral regurgitation. */
async function renderPlacement(response: unknown = { id: 'placement-1', correct: true }) {
  const context = await renderScreen(<PlacementScreen />, {
    routes: { ...freeManikinRoutes, 'POST /placements': response },
  });
  await layOutManikin();
  return {
    ...context,
    listResults: () => context.fakeApi.getRequests('POST /placements').map(({ body }) => body),
  };
}

const carotidSite = buildSite('carotid-right', 'Right carotid', {
  x: 0.45,
  y: 0.1,
  categories: ['bruit'],
});
const femoralSite = buildSite('femoral-right', 'Right femoral', {
  x: 0.39,
  y: 0.85,
  categories: ['bruit'],
});

async function renderFemoralBruit() {
  await renderScreen(<PlacementScreen />, {
    routes: {
      ...freeManikinRoutes,
      'GET /sounds': [
        buildSound('femoral-bruit', { category: 'bruit', siteIds: [femoralSite.id] }),
      ],
      'GET /sites': [carotidSite, femoralSite],
      'POST /placements': { id: 'placement-1', correct: true },
    },
  });
  await layOutManikin();
}

const listMarkers = () => screen.queryAllByTestId(/^marker-/).map(({ props }) => props.testID);

test('shows the offline state when the device has no copy of the sites', async () => {
  await renderScreen(<PlacementScreen />, {
    routes: { ...freeManikinRoutes, 'GET /sites': networkError },
    isOnline: false,
  });

  expect(await screen.findByText('This needs a connection')).toBeVisible();
});

test('hides the markers until hints are turned on', async () => {
  await renderPlacement();
  expect(listMarkers()).toEqual([]);

  fireEvent(screen.getByLabelText('Show hints'), 'valueChange', true);

  expect(listMarkers()).toHaveLength(4);
});

test('marks and records a correct tap', async () => {
  const { listResults } = await renderPlacement();
  await pressControl('Female', 'radio');

  await tapManikin(getHeartSitePoint('mitral'));

  expect(listMarkers()).toEqual(['marker-correct-mitral']);
  expect(listResults()).toEqual([
    expect.objectContaining({
      soundId: 'mitral-regurgitation',
      manikinSex: 'female',
      siteId: 'mitral',
    }),
  ]);
});

test('grades only the first tap', async () => {
  const { listResults } = await renderPlacement();

  await tapManikin(getHeartSitePoint('aortic'));
  await tapManikin(getHeartSitePoint('mitral'));

  expect(listMarkers()).toEqual(['marker-wrong-aortic', 'marker-correct-mitral']);
  expect(listResults()).toEqual([expect.objectContaining({ siteId: 'aortic' })]);
});

test('records a tap on no site as wrong', async () => {
  const { listResults } = await renderPlacement();

  await tapManikin({ x: 60, y: 380 });

  expect(screen.getByText('That is not a listening site')).toBeOnTheScreen();
  expect(listResults()).toEqual([expect.objectContaining({ siteId: null })]);
});

test('opens a bruit on the neck wherever it is heard', async () => {
  await renderFemoralBruit();

  await tapManikin(getFramedSitePoint(carotidSite, [carotidSite]));

  expect(listMarkers()).toEqual(['marker-wrong-carotid-right', 'marker-correct-femoral-right']);
});

test('Abdomen frames the abdominal arteries', async () => {
  await renderFemoralBruit();
  await pressControl('Abdomen');
  await layOutManikin();

  await tapManikin(getFramedSitePoint(femoralSite, [femoralSite]));

  expect(listMarkers()).toEqual(['marker-correct-femoral-right']);
});

test('opens the next bruit on the neck again', async () => {
  await renderFemoralBruit();
  await pressControl('Abdomen');
  await tapManikin({ x: 60, y: 380 });

  await pressControl('Next');

  expect(screen.getByRole('button', { name: 'Abdomen' })).toBeOnTheScreen();
});

test('keeps the result queued while the server is unreachable', async () => {
  const { store } = await renderPlacement(networkError);

  await tapManikin(getHeartSitePoint('mitral'));

  expect(selectSubmissions(store.getState())).toEqual([
    expect.objectContaining({ title: 'Placement: Mitral regurgitation', failure: null }),
  ]);
});

test('scores a round that is answered from the list of sites', async () => {
  await renderPlacement();

  for (let index = 0; index < 10; index += 1) {
    await pressControl('List of sites');
    await pressControl(index < 7 ? /^Mitral area/ : /^Aortic area/);
    await pressControl(/^(Next|See results)$/);
  }

  expect(screen.getByText('Round complete')).toBeOnTheScreen();
  expect(screen.getByText('7 of 10')).toBeOnTheScreen();
});
