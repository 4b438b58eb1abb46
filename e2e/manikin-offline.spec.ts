import type { Page } from '@playwright/test';

import { createLearner, expect, openSignedIn, test } from './support';
import { APP_URL, SERVER_URL } from './support/settings';

function countLoadedLayers(page: Page) {
  return page
    .getByTestId('manikin-body')
    .locator('img')
    .evaluateAll(
      (images: HTMLImageElement[]) => images.filter((image) => image.naturalWidth > 0).length,
    );
}

async function openManikinOffline(page: Page) {
  await openSignedIn(page, await createLearner());
  await expect(page.getByText('Normal heart sounds').first()).toBeVisible();
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  await expect(page.getByText(/You’re offline/)).toBeVisible();
  await page.getByRole('tab', { name: 'Manikin' }).click();
}

test('a manikin that is first opened offline shows its body', async ({ page }) => {
  test.skip(APP_URL !== SERVER_URL, 'Metro does not let a browser cache assets.');
  await openManikinOffline(page);

  await expect.poll(() => countLoadedLayers(page)).toBe(1);
});

test('the anatomy loads on reconnection', async ({ page }) => {
  await openManikinOffline(page);
  await expect(page.getByTestId('stethoscope')).toBeVisible();

  await page.context().setOffline(false);

  await expect.poll(() => countLoadedLayers(page)).toBe(3);
});

test('the controls fit under the offline banner on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openManikinOffline(page);

  await expect(page.getByRole('radio', { name: 'Bell' })).toBeInViewport({ ratio: 1 });
});
