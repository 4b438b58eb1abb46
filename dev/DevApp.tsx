import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/src/services/ServicesContext';

import { devServices } from './devServices';

const routes = require.context('../app', true, /\.tsx$/);

/** The production routes, with stand-ins for the services that need a store or hardware. */
export function DevApp(): ReactElement {
  return (
    <ServicesContext value={devServices}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
