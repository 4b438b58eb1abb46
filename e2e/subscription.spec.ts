import { callApi, createLearner, expect, openSignedIn, test, writeStorage } from './support';

test('a purchase grants premium on the server and leads to the Library', async ({ page }) => {
  const session = await createLearner();
  await openSignedIn(page, session, '/paywall');

  await page.getByRole('radio', { name: /Monthly/ }).click();
  await page.getByRole('button', { name: 'Subscribe for $9.99 a month' }).click();

  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
  expect(await callApi(session, 'GET', '/me/entitlement')).toMatchObject({
    premium: true,
    subscription: { planId: 'monthly' },
  });
});

test('a purchase that fails in a slow store grants nothing', async ({ page }) => {
  const session = await createLearner();
  await writeStorage(page, {
    'fakeBilling.behavior': { delayMs: 500, failingMethods: ['purchase'] },
  });
  await openSignedIn(page, session, '/paywall');

  await page.getByRole('button', { name: /Subscribe/ }).click();

  await expect(page.getByRole('alert')).toContainText('couldn’t complete the purchase');
  expect(await callApi(session, 'GET', '/me/entitlement')).toMatchObject({ premium: false });
});

test('Restore recovers a purchase that never reached the server', async ({ page }) => {
  await openSignedIn(page, await createLearner(), '/paywall');
  await page.route('**/api/subscriptions', (route) => route.abort(), { times: 1 });
  await page.getByRole('button', { name: /Subscribe/ }).click();
  await expect(page.getByRole('alert')).toContainText('couldn’t confirm it yet');

  await page.getByRole('button', { name: 'Restore purchase' }).click();

  await expect(page.getByText('Premium is unlocked')).toBeVisible();
});
