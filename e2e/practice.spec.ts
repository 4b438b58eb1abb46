import type { Page } from '@playwright/test';

import { createSubscriber, expect, openSignedIn, test } from './support';

const NEW_SOUND_COUNT = 3;
const QUESTION_COUNT = 12;

async function completeFirstRound(page: Page) {
  for (let index = 0; index < NEW_SOUND_COUNT; index++) {
    await page.getByRole('button', { name: 'Continue', exact: true }).click();
  }
  for (let index = 0; index < QUESTION_COUNT; index++) {
    await page.getByRole('radio').first().click();
    await page.getByRole('button', { name: 'Check' }).click();
    await page.getByRole('button', { name: /^(Continue|Finish)$/ }).click();
  }
}

test('a practice round taken offline syncs later', async ({ page, context }) => {
  await openSignedIn(page, await createSubscriber(), '/learn');
  await page.getByRole('button', { name: /Daily practice, 3 new sounds/ }).click();
  await expect(page.getByText('Learn this sound')).toBeVisible();
  await context.setOffline(true);

  await completeFirstRound(page);
  await expect(page.getByText('12 results')).toBeVisible();
  await context.setOffline(false);

  await expect(page.getByText('Not synced yet')).toBeHidden();
});
