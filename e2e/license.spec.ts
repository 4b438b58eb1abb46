import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import {
  callApi,
  createDemoSession,
  createEmailAddress,
  expect,
  signUp,
  test,
  waitForMailLink,
} from './support';
import { APP_URL, DATABASE_URL } from './support/settings';

async function runLicenseCommand(...commandArguments) {
  await promisify(execFile)(
    'cargo',
    ['run', '--quiet', '--', 'license', '--database-url', DATABASE_URL, ...commandArguments],
    { cwd: 'server' },
  );
}

async function acceptInvitation(page, email, name) {
  await page.goto(await waitForMailLink(email, /Northfield/));
  await signUp(page, email, name);
  await page.getByRole('button', { name: 'Accept invitation' }).click();
}

test('the operator invites an admin, who invites and removes an educator', async ({
  page,
  openDevice,
}) => {
  // The first `cargo run` links the production binary.
  test.slow();
  const adminEmail = createEmailAddress();
  const educatorEmail = createEmailAddress();
  await runLicenseCommand(
    'create',
    '--name=Northfield College',
    '--seats=30',
    '--ends-on=2100-06-30',
    `--admin-email=${adminEmail}`,
    `--public-url=${APP_URL}`,
  );

  await acceptInvitation(page, adminEmail, 'Dana Admin');
  await expect(page.getByText('1 of 30 seats used')).toBeVisible();
  await page.getByRole('button', { name: 'Invite an educator' }).click();
  await page.getByRole('textbox', { name: 'Educator’s email' }).fill(educatorEmail);
  await page.getByRole('button', { name: 'Send invitation' }).click();

  const educatorPage = await openDevice();
  await acceptInvitation(educatorPage, educatorEmail, 'Eli Teacher');
  await expect(educatorPage.getByText('Educator', { exact: true })).toBeVisible();
  await page.reload();
  await expect(page.getByText('2 of 30 seats used')).toBeVisible();

  await page.getByRole('button', { name: 'Remove Eli Teacher' }).click();
  await page.getByRole('button', { name: 'Remove educator' }).click();
  await expect(page.getByText('1 of 30 seats used')).toBeVisible();
  await educatorPage.reload();
  await expect(educatorPage.getByText('Learner', { exact: true })).toBeVisible();
});

test('a new user enters a license code and holds a seat', async ({ page }) => {
  const { code } = await callApi<{ code: string }>(
    await createDemoSession('admin'),
    'GET',
    '/license',
  );
  await page.goto('/');
  await signUp(page, createEmailAddress());

  await page.getByRole('button', { name: 'Enter a license code' }).click();
  await page.getByRole('textbox', { name: 'License code' }).fill(code.toLowerCase());
  await page.getByRole('button', { name: 'Unlock Bellside' }).click();

  await page.getByRole('button', { name: 'Account', exact: true }).click();
  await expect(page.getByText('Demo School of Nursing')).toBeVisible();
});
