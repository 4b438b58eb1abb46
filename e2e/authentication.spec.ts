import {
  callApi,
  createDemoSession,
  createEmailAddress,
  createLearner,
  expect,
  openSignedIn,
  signIn,
  signUp,
  test,
} from './support';

test('a new user sees the plans, then reaches the Library for free', async ({ page }) => {
  await page.goto('/');
  await signUp(page, createEmailAddress());

  await page.getByRole('button', { name: 'Continue with free sounds' }).click();

  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});

test('a wrong password is refused on the sign-in screen', async ({ page }) => {
  const { user } = await createLearner();
  await page.goto('/');

  await signIn(page, user.email, 'wrong password');

  await expect(page.getByRole('alert')).toContainText("That email and password don't match.");
});

test('a session survives a restart', async ({ page }) => {
  const { user } = await createLearner();
  await page.goto('/');
  await signIn(page, user.email);
  await page.getByRole('button', { name: 'Account', exact: true }).click();
  await expect(page.getByText(user.email).first()).toBeVisible();

  await page.reload();

  await expect(page.getByText(user.email).first()).toBeVisible();
});

test('a link opened while signed out opens after sign-in', async ({ page }) => {
  const { user } = await createLearner();
  await page.goto('/account');

  await signIn(page, user.email);

  await expect(page.getByRole('heading', { name: 'Account', level: 1 })).toBeVisible();
});

test('a link opened while signed out opens after sign-up', async ({ page }) => {
  await page.goto('/account');

  await signUp(page, createEmailAddress());

  await expect(page.getByRole('heading', { name: 'Account', level: 1 })).toBeVisible();
});

test('signing out revokes the session', async ({ page }) => {
  const session = await createLearner();
  await openSignedIn(page, session, '/account');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(() => expect(callApi(session, 'GET', '/me')).rejects.toThrow('401')).toPass();
});

test('a revoked session ends at launch', async ({ page }) => {
  const session = await createLearner();
  await callApi(session, 'POST', '/auth/signout');

  await openSignedIn(page, session);

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('the offline banner follows the connection', async ({ page, context }) => {
  await openSignedIn(page, await createLearner());
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText('You’re offline. Downloads')).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText('You’re offline. Downloads')).toBeHidden();
});

test('only educators have the Classes tab', async ({ page, openDevice }) => {
  const educatorPage = await openDevice();

  await openSignedIn(page, await createLearner());
  await openSignedIn(educatorPage, await createDemoSession('educator'));

  await expect(educatorPage.getByRole('tab', { name: 'Classes' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Library' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Classes' })).toBeHidden();
});
