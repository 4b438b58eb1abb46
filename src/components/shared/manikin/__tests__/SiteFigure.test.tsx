import { screen } from 'expo-router/testing-library';

import { manikinRoutes } from '@/src/testing/manikinFixtures';
import { renderScreen } from '@/src/testing/renderScreen';

import { SiteFigure } from '../SiteFigure';

test('names each site and its landmark', async () => {
  await renderScreen(<SiteFigure siteIds={['mitral']} />, { routes: manikinRoutes });

  expect(await screen.findByText('Mitral area')).toBeOnTheScreen();
  expect(screen.getByText('Fifth left intercostal space')).toBeOnTheScreen();
});

test('draws one picture for each view', async () => {
  await renderScreen(<SiteFigure siteIds={['lung-posterior-base-right', 'mitral']} />, {
    routes: manikinRoutes,
  });

  expect((await screen.findAllByRole('img')).map(({ props }) => props['aria-label'])).toEqual([
    'Male manikin, front',
    'Male manikin, back',
  ]);
});
