import type { Page } from '@playwright/test';

import type { AuscultationSite, ManikinSex, Session } from '@/src/data/api';

import { callApi, createLearner, createSubscriber, expect, openSignedIn, test } from './support';

const SUCCESS_COLOR = 'rgb(23, 115, 62)';
const ERROR_COLOR = 'rgb(192, 39, 29)';
const CAMERA_ANIMATION_MS = 260;

/** The camera starts to move a few frames after a change of layout, so one equal frame is too few. */
async function waitForStableBodyBox(page: Page) {
  const body = page.getByTestId('manikin-body');
  let box = await body.boundingBox();
  await expect(async () => {
    const previousBox = box;
    await page.waitForTimeout(CAMERA_ANIMATION_MS);
    box = await body.boundingBox();
    expect(box).toEqual(previousBox);
  }).toPass();
  return box!;
}

/** Returns the site's position on the page, from the body's box: markers may be hidden. */
async function getSitePosition(
  page: Page,
  session: Session,
  siteId: string,
  sex: ManikinSex = 'male',
) {
  const sites = await callApi<AuscultationSite[]>(session, 'GET', '/sites');
  const [site] = sites.filter(({ id, manikinSex }) => id === siteId && manikinSex === sex);
  const box = await waitForStableBodyBox(page);
  return { x: box.x + site.x * box.width, y: box.y + site.y * box.height };
}

async function tapSite(page: Page, session: Session, siteId: string, sex?: ManikinSex) {
  const { x, y } = await getSitePosition(page, session, siteId, sex);
  await page.mouse.click(x, y);
}

function getMarkerDisc(page: Page, markerId: string) {
  return page.getByTestId(`marker-${markerId}`).locator('> div > div').last();
}

function waitForPlacement(page: Page) {
  return page.waitForResponse(
    (response) =>
      response.url().endsWith('/api/placements') && response.request().method() === 'POST',
  );
}

test('the correct site for a mitral murmur turns green on the female manikin and is recorded', async ({
  page,
}) => {
  const session = await createLearner();
  await openSignedIn(page, session, '/placement?soundId=mitral-regurgitation');
  await page.getByRole('radio', { name: 'Female' }).click();
  const placement = waitForPlacement(page);

  await tapSite(page, session, 'mitral', 'female');

  await expect(getMarkerDisc(page, 'correct-mitral')).toHaveCSS('background-color', SUCCESS_COLOR);
  const response = await placement;
  expect(response.request().postDataJSON()).toMatchObject({
    soundId: 'mitral-regurgitation',
    manikinSex: 'female',
    siteId: 'mitral',
  });
  expect(await response.json()).toMatchObject({ correct: true });
});

test('a wrong site turns red, and its result syncs when the connection returns', async ({
  page,
  context,
}) => {
  const session = await createLearner();
  await openSignedIn(page, session, '/placement?soundId=mitral-regurgitation');
  await expect(page.getByTestId('manikin-body')).toBeVisible();
  await context.setOffline(true);

  await tapSite(page, session, 'left-axilla');
  await expect(getMarkerDisc(page, 'wrong-left-axilla')).toHaveCSS('background-color', ERROR_COLOR);
  await expect(
    page.getByText(/You can hear it here, but it is loudest at the mitral area/),
  ).toBeVisible();

  const placement = waitForPlacement(page);
  await context.setOffline(false);
  expect(await (await placement).json()).toMatchObject({ correct: false });
});

test('a double tap in practice zooms and is not graded', async ({ page }) => {
  const session = await createLearner();
  await openSignedIn(page, session, '/placement?soundId=mitral-regurgitation');
  const { x, y } = await getSitePosition(page, session, 'tricuspid');
  const getBodyWidth = async () =>
    (await page.getByTestId('manikin-body').boundingBox())?.width ?? 0;
  const openingWidth = await getBodyWidth();

  await page.mouse.dblclick(x, y);
  await expect.poll(getBodyWidth).toBeCloseTo(openingWidth * 2, 0);
  await tapSite(page, session, 'tricuspid');

  await expect(page.getByText('That was the tricuspid area')).toBeVisible();
});

test('dragging the stethoscope follows a murmur to where it radiates', async ({ page }) => {
  const session = await createLearner();
  await openSignedIn(page, session, '/manikin?soundId=aortic-stenosis');
  await expect(page.getByText('Loudest here')).toBeVisible();
  const start = await getSitePosition(page, session, 'aortic');
  const end = await getSitePosition(page, session, 'carotid-right');

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByText('Radiates here')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
});

test('a finding on the back turns the manikin and plays', async ({ page }) => {
  await openSignedIn(page, await createSubscriber(), '/manikin');

  await page.getByRole('button', { name: 'Choose a finding' }).click();
  await page.getByRole('searchbox').fill('bronchial breathing with crackles');
  await page.getByRole('button', { name: /^Bronchial breathing with crackles/ }).click();

  await expect(page.getByRole('img', { name: 'Male manikin, back' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
});

test('on a small phone the player fits, and the manikin turns from a sheet', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openSignedIn(page, await createLearner(), '/manikin?soundId=mitral-regurgitation');
  await expect(page.getByRole('button', { name: 'Choose a finding' })).toBeInViewport({ ratio: 1 });

  await page.getByRole('button', { name: 'Turn or change the manikin' }).click();
  await page.getByRole('radio', { name: 'Back' }).click();

  await expect(page.getByRole('img', { name: 'Male manikin, back' })).toBeVisible();
});

test('a change of layout keeps the body mounted', async ({ page }) => {
  await openSignedIn(page, await createLearner(), '/manikin');
  const body = await page.getByTestId('manikin-body').elementHandle();

  await page.setViewportSize({ width: 1024, height: 768 });

  await expect(page.getByRole('button', { name: 'List of sites' })).toBeHidden();
  expect(await body!.evaluate((element) => element.isConnected)).toBe(true);
});
