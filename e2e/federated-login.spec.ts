import { createEmailAddress, createLearner, expect, test } from './support';

async function signInAtProvider(page, email, isVerified = true) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue with Demo School' }).click();
  await expect(page.getByRole('heading', { name: 'Demo School' })).toBeVisible();
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Address is verified').setChecked(isVerified);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('a first federated login creates an account, with no token in any URL', async ({ page }) => {
  const email = createEmailAddress();
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));
  const finishResponse = page.waitForResponse('**/auth/federated/finish');

  await signInAtProvider(page, email);
  await page.getByRole('button', { name: 'Continue with free sounds' }).click();
  await page.getByRole('button', { name: 'Account', exact: true }).click();

  await expect(page.getByText(email)).toBeVisible();
  expect(urls.join()).not.toContain((await (await finishResponse).json()).token);
});

test('a verified federated login reaches the existing account', async ({ page }) => {
  const { user } = await createLearner('Ana Díaz');

  await signInAtProvider(page, user.email);
  await page.getByRole('button', { name: 'Account', exact: true }).click();

  await expect(page.getByText('Ana Díaz')).toBeVisible();
});

test('an unverified federated login does not reach the existing account', async ({ page }) => {
  const { user } = await createLearner();

  await signInAtProvider(page, user.email, false);

  await expect(page.getByRole('alert')).toContainText('Sign in with your password instead.');
});
