import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import mapValues from 'lodash/mapValues';
import once from 'lodash/once';

import { createDemoSession, expect, openSignedIn, test } from './support';
import { listSeriousViolations } from './support/axe';
import { ROUTE_CASES, type RouteCase } from './support/routeCases';
import { fillTemplate, prepareRouteData, type RouteData } from './support/routeData';

const APP_DIRECTORY = path.join(__dirname, '..', 'app');

/** The tests of one worker share this data. */
const getRouteData = once(async () => {
  const [admin, educator, student] = await Promise.all(
    (['admin', 'educator', 'student'] as const).map(createDemoSession),
  );
  return prepareRouteData({ admin, educator, student });
});

async function openRoute(page: Page, { role, url }: RouteCase, { sessions, values }: RouteData) {
  if (role) await openSignedIn(page, sessions[role], fillTemplate(url, values));
  else await page.goto(fillTemplate(url, values));
}

const getVisibleText = (page: Page, text: string) =>
  page.getByText(text).filter({ visible: true }).first();

test('every route file has a case', () => {
  const routeNames = readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.tsx') && !fileName.endsWith('_layout.tsx'))
    .map((fileName) => fileName.replace(/\.tsx$/, ''));

  expect(Object.keys(ROUTE_CASES).sort()).toEqual(routeNames.sort());
});

for (const [routeName, routeCase] of Object.entries(ROUTE_CASES)) {
  const { text, unknownIdText } = routeCase;

  test(`${routeName} opens by URL with no serious axe violation`, async ({ page }) => {
    const routeData = await getRouteData();

    await openRoute(page, routeCase, routeData);

    await expect(getVisibleText(page, fillTemplate(text, routeData.values))).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    expect(await listSeriousViolations(page)).toEqual([]);
  });

  if (unknownIdText) {
    test(`${routeName} handles an unknown ID`, async ({ page }) => {
      const routeData = await getRouteData();
      const values = mapValues(routeData.values, () => randomUUID());

      await openRoute(page, routeCase, { ...routeData, values });

      await expect(getVisibleText(page, unknownIdText)).toBeVisible();
    });
  }
}
