import type { Page } from '@playwright/test';

import { callApi, createLearner, createSubscriber, expect, openSignedIn, test } from './support';

function getPositionSec(page: Page): Promise<number> {
  return page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}

test('a subscriber plays and seeks a case video', async ({ page }) => {
  await openSignedIn(page, await createSubscriber(), '/videos/case-fainting-on-the-stairs');
  await expect(page.locator('video')).toBeAttached();

  await page.getByRole('button', { name: 'Play video' }).click();
  await expect.poll(() => getPositionSec(page)).toBeGreaterThan(1);
  await page.getByRole('button', { name: 'Pause video' }).click();
  await page.getByRole('slider', { name: 'Position' }).click();

  const durationSec = await page
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.duration);
  await expect.poll(async () => (await getPositionSec(page)) / durationSec).toBeCloseTo(0.5, 1);
});

test('watching the free echo counts toward progress', async ({ page }) => {
  const session = await createLearner();
  await openSignedIn(page, session, '/sounds/normal-heart');
  await page.getByRole('button', { name: 'Normal heart, Echo · Simulated' }).click();
  await expect(page.locator('video')).toBeAttached();

  await page.getByRole('button', { name: 'Play video' }).click();

  await expect(page.getByText('Watched', { exact: true })).toBeVisible({ timeout: 60_000 });
  await expect
    .poll(() => callApi(session, 'GET', '/progress/items'))
    .toContainEqual({ itemType: 'video', itemId: 'echo-normal' });
});

test('a video fills the screen, with the browser’s controls', async ({ page }) => {
  await openSignedIn(page, await createLearner(), '/videos/echo-normal');

  await page.getByRole('button', { name: 'Full screen' }).click();

  await expect(page.locator('video:fullscreen')).toHaveJSProperty('controls', true);
});

test('a premium video leads a free user to the Paywall', async ({ page }) => {
  await openSignedIn(page, await createLearner(), '/videos/echo-mitral-stenosis');

  await page.getByRole('button', { name: 'Unlock' }).click();

  await expect(page).toHaveURL('/paywall');
});
