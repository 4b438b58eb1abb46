import type { Page } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';

import type { ProgressItem, Sound } from '@/src/data/api';

import { callApi, createLearner, createSubscriber, expect, openSignedIn, test } from './support';

const getSlider = (page: Page) => page.getByRole('slider', { name: 'Position' });
const getElapsedSec = async (page: Page) =>
  Number(await getSlider(page).getAttribute('aria-valuenow'));

async function openSound(page: Page, title: string) {
  await page.getByRole('searchbox').fill(title);
  await page
    .getByRole('button', { name: new RegExp(`^${escapeRegExp(title)},`) })
    .first()
    .click();
}

async function expectPlaybackToAdvance(page: Page) {
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await expect.poll(() => getElapsedSec(page)).toBeGreaterThanOrEqual(2);
}

test('without an entitlement, a premium sound opens the Paywall and a free sound plays', async ({
  page,
}) => {
  await openSignedIn(page, await createLearner());

  await openSound(page, 'Third heart sound (S3)');
  await expect(page).toHaveURL('/paywall');
  await page.getByRole('button', { name: 'Close' }).click();

  await openSound(page, 'Mitral regurgitation');
  await expect(page.getByRole('img', { name: /Waveform showing S1/ })).toBeVisible();
  await expectPlaybackToAdvance(page);
});

test('the Bowel tile lists only bowel sounds', async ({ page }) => {
  const session = await createSubscriber();
  const sounds = await callApi<Sound[]>(session, 'GET', '/sounds');
  const expectedTitles = sounds
    .filter((sound) => sound.category === 'bowel')
    .map((sound) => sound.title);
  // The list renders only the rows in view.
  await page.setViewportSize({ width: 390, height: 1600 });
  await openSignedIn(page, session);

  await page.getByRole('checkbox', { name: /^Bowel/ }).click();

  const rows = page.getByTestId('sound-row');
  await expect(rows).toHaveCount(expectedTitles.length);
  for (const title of expectedTitles)
    await expect(rows.getByText(title, { exact: true })).toBeVisible();
});

test('a reload keeps the search text and the filters', async ({ page }) => {
  await openSignedIn(page, await createLearner());
  await page.getByRole('checkbox', { name: /^Lungs/ }).click();
  await page.getByRole('searchbox').fill('rales');

  await page.reload();

  await expect(page.getByRole('searchbox')).toHaveValue('rales');
  await expect(page.getByRole('radio', { name: 'Lungs' })).toBeChecked();
});

test('scrolling reaches the last sound, and a search returns to the top', async ({ page }) => {
  const session = await createSubscriber();
  const sounds = await callApi<Sound[]>(session, 'GET', '/sounds');
  await openSignedIn(page, session);
  await page.getByTestId('sound-row').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    const lastTitle = page.getByText(sounds.at(-1)!.title, { exact: true });
    await expect(lastTitle).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await page.getByRole('searchbox').fill('s');

  await expect(page.getByRole('heading', { name: /results$/ })).toBeInViewport();
});

test('Show on manikin opens the Manikin tab with the sound', async ({ page }) => {
  await openSignedIn(page, await createLearner());
  await openSound(page, 'Mitral regurgitation');

  await page.getByRole('button', { name: 'Show on manikin' }).click();

  await expect(page).toHaveURL(/\/manikin/);
  await expect(
    page.getByText('Mitral regurgitation').filter({ visible: true }).first(),
  ).toBeVisible();
});

test('the scrubber seeks by pointer and by keyboard', async ({ page }) => {
  await openSignedIn(page, await createLearner(), '/sounds/normal-heart');

  // A seek has no effect until the clip has loaded.
  await expect(async () => {
    await getSlider(page).click();
    await expect.poll(() => getElapsedSec(page), { timeout: 1000 }).toBeGreaterThan(5);
  }).toPass();

  const elapsedSec = await getElapsedSec(page);
  await getSlider(page).press('ArrowLeft');
  await expect.poll(() => getElapsedSec(page)).toBe(elapsedSec - 1);
});

test('a sound that was played to its end is recorded as heard', async ({ page }) => {
  const session = await createLearner();
  await openSignedIn(page, session);

  await page.getByRole('button', { name: 'Play Normal heart sounds' }).click();

  await expect(page.getByRole('checkbox', { name: /^Heart, 1 of/ })).toBeVisible({
    timeout: 40_000,
  });
  await expect
    .poll(() => callApi<ProgressItem[]>(session, 'GET', '/progress/items'))
    .toEqual([{ itemType: 'sound', itemId: 'normal-heart' }]);
});

test('after a restart without the server, downloaded sounds play and others say why not', async ({
  page,
}) => {
  await openSignedIn(page, await createLearner());
  await page.getByRole('button', { name: 'Download Normal heart sounds' }).click();
  await expect(page.getByRole('img', { name: 'Normal heart sounds is downloaded' })).toBeVisible();
  await page.waitForFunction(
    () => localStorage.getItem('bellside.mediaCache')?.match(/sizeBytes/g)?.length === 2,
  );

  // Only the API is blocked, because a browser must fetch the app itself.
  await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await page.reload();

  await expect(page.getByText(/offline/i)).toBeVisible();
  await page.getByRole('searchbox').fill('rales');
  await page.getByRole('button', { name: 'Play Fine crackles', exact: true }).click();
  await expect(page.getByText(/isn’t downloaded/)).toBeVisible();

  await openSound(page, 'Normal heart sounds');
  await expectPlaybackToAdvance(page);
});
