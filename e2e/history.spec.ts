import type { Page } from '@playwright/test';

import { createLearner, expect, openSignedIn, test } from './support';
import { createClass } from './support/classes';

const getTitle = (page: Page) => page.getByRole('heading', { level: 1 });

test('Back and Forward follow the tabs and screens that were opened', async ({ page }) => {
  await openSignedIn(page, await createLearner());
  await page.getByRole('tab', { name: 'Learn' }).click();
  await page.getByRole('tab', { name: 'Progress' }).click();
  await page.getByRole('button', { name: 'Account', exact: true }).click();
  await expect(page).toHaveURL('/account');

  for (const title of ['Progress', 'Learn', 'Library']) {
    await page.goBack();
    await expect(getTitle(page)).toHaveText(title);
  }
  await page.goForward();

  await expect(getTitle(page)).toHaveText('Learn');
});

test('Back works after a reload', async ({ page }) => {
  await openSignedIn(page, await createLearner(), '/account');
  await page.getByRole('button', { name: 'Change password' }).click();
  await expect(page).toHaveURL('/account/password');
  await page.reload();
  await expect(getTitle(page)).toHaveText('Change password');

  await page.goBack();

  await expect(getTitle(page)).toHaveText('Account');
});

test('Back leaves no sheet over the previous tab', async ({ page }) => {
  await openSignedIn(page, await createLearner());
  await page.getByRole('tab', { name: 'Manikin' }).click();
  await page.getByRole('button', { name: 'List of sites' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goBack();

  await expect(page).toHaveURL('/');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('Back asks before it discards typed text', async ({ page }) => {
  const { id, educator } = await createClass();
  await openSignedIn(page, educator, `/classes/${id}`);
  await page.getByRole('button', { name: 'Import roster' }).click();
  await page.getByRole('textbox').fill('ana@example.edu');

  await page.goBack();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByRole('textbox')).toHaveValue('ana@example.edu');
  await expect(page).toHaveURL(`/classes/${id}/import`);
});

test('a reload asks before it discards typed text', async ({ page }) => {
  await openSignedIn(page, await createLearner(), '/account/name');
  await page.getByRole('textbox', { name: 'Name' }).pressSequentially('Dr ');
  const dialog = page.waitForEvent('dialog');

  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await dialog).dismiss();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(/Dr /);
});

test('Back after signing out shows nothing of the account', async ({ page }) => {
  await openSignedIn(page, await createLearner());
  await page.getByRole('tab', { name: 'Progress' }).click();
  await page.getByRole('button', { name: 'Account', exact: true }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/sign-in');

  await page.goBack();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});
