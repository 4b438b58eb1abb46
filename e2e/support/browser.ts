import type { Page } from '@playwright/test';

import type { Session } from '@/src/data/api';

const BLANK_PATH = '/blank';

/** Writes JSON values to the app's `localStorage` while the app is not running. */
export async function writeStorage(page: Page, values: Record<string, unknown>): Promise<void> {
  await page.route(BLANK_PATH, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(BLANK_PATH);
  await page.unroute(BLANK_PATH);
  await page.evaluate((entries) => {
    entries.forEach(([key, value]) => localStorage.setItem(key, JSON.stringify(value)));
  }, Object.entries(values));
}

/** Opens `path` as the user of `session`, without the sign-in form. */
export async function openSignedIn(
  page: Page,
  { token, user }: Session,
  path = '/',
): Promise<void> {
  // redux-persist serializes each field separately.
  await writeStorage(page, {
    'bellside.session': {
      token: JSON.stringify(token),
      user: JSON.stringify(user),
      _persist: JSON.stringify({ version: 0 }),
    },
  });
  await page.goto(path);
}
