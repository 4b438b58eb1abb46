import { expect, type Page } from '@playwright/test';

import type { Session } from '@/src/data/api';

const BLANK_PATH = '/blank';
/** Longer than a test's timeout, so that the page's clock cannot have passed the target. */
const CLOCK_JUMP_MS = 10 * 60_000;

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

/** Call before a reload, because a slice is written to storage after the screen has updated. */
export function waitForStoredState(page: Page, sliceName: string, pattern: RegExp): Promise<void> {
  return expect
    .poll(() => page.evaluate((key) => localStorage.getItem(key) ?? '', `bellside.${sliceName}`))
    .toMatch(pattern);
}

/** Moves the page's installed clock forward, which runs each pending timer once, and pauses it. */
export function pauseClock(page: Page): Promise<void> {
  return page.clock.pauseAt(Date.now() + CLOCK_JUMP_MS);
}
