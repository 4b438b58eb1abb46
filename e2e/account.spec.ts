import {
  callApi,
  createLearner,
  expect,
  openSignedIn,
  PASSWORD,
  signIn,
  test,
  waitForMail,
  waitForMailLink,
} from './support';

const NEW_PASSWORD = 'a new password';

async function requestReset(page, email) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send reset email' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}

async function saveNewPassword(page) {
  await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save and sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
}

test('after deletion, signing in finds no account', async ({ page }) => {
  const session = await createLearner();
  await openSignedIn(page, session, '/account');

  await page.getByRole('button', { name: 'Delete my data' }).click();
  await page.getByRole('button', { name: 'Delete my account and data' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await signIn(page, session.user.email);

  await expect(page.getByText("That email and password don't match.")).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(session.user.id);
});

test('the link in the reset mail sets a new password on another device', async ({
  page,
  openDevice,
}) => {
  const { user } = await createLearner();
  await requestReset(page, user.email);
  const otherPage = await openDevice();

  await otherPage.goto(await waitForMailLink(user.email, /Reset/));
  await saveNewPassword(otherPage);

  await page.goto('/');
  await signIn(page, user.email, NEW_PASSWORD);
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});

test('the code in the reset mail can be typed instead', async ({ page }) => {
  const { user } = await createLearner();
  await requestReset(page, user.email);
  const { text } = await waitForMail(user.email, /Reset/);

  await page.getByRole('textbox', { name: 'Code' }).fill(text.match(/in the app: (\S+)/)[1]);

  await saveNewPassword(page);
});

test('a reset link replaces the account that is signed in', async ({ page }) => {
  const { user } = await createLearner();
  await callApi(null, 'POST', '/auth/reset-codes', { email: user.email });

  await openSignedIn(page, await createLearner(), await waitForMailLink(user.email, /Reset/));
  await saveNewPassword(page);

  await page.getByRole('button', { name: 'Account', exact: true }).click();
  await expect(page.getByText(user.email)).toBeVisible();
});

test('the verification link works while signed out', async ({ page }) => {
  const session = await createLearner();

  await page.goto(await waitForMailLink(session.user.email, /Confirm/));
  await page.getByRole('button', { name: 'Confirm my email' }).click();

  await expect(page.getByRole('heading', { name: 'Your email is confirmed' })).toBeVisible();
  expect(await callApi(session, 'GET', '/me')).toMatchObject({ emailVerified: true });
  await page.getByRole('button', { name: 'Go to sign in' }).click();
  await signIn(page, session.user.email);
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});

test('this device stays signed in after a password change', async ({ page }) => {
  await openSignedIn(page, await createLearner(), '/account');

  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByRole('textbox', { name: 'Current password' }).fill(PASSWORD);
  await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();

  await page.getByRole('button', { name: 'Edit name' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ana Díaz');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Ana Díaz')).toBeVisible();
});
