import type { Page } from '@playwright/test';

import {
  createEmailAddress,
  createLearner,
  expect,
  openSignedIn,
  test,
  waitForMail,
} from './support';
import { createClass } from './support/classes';

async function openNewClass(page: Page) {
  const { id, educator } = await createClass();
  await openSignedIn(page, educator, `/classes/${id}`);
}

async function chooseRosterFile(page: Page, lines: string[]) {
  await page.getByRole('button', { name: 'Import roster' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'roster.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
}

test('three valid rows are invited and one invalid row is reported', async ({ page }) => {
  const emails = Array.from({ length: 3 }, createEmailAddress);
  await openNewClass(page);

  await chooseRosterFile(page, [
    'email,name',
    ...emails.map((email) => `${email},Ana Sample`),
    'ben@,Ben Sample',
  ]);
  await expect(page.getByText('Line 5 · Not a valid email address')).toBeVisible();
  await page.getByRole('button', { name: 'Invite 3 students' }).click();

  await expect(page.getByText('3 students invited')).toBeVisible();
  await expect(page.getByText('1 row was skipped.')).toBeVisible();
  await Promise.all(emails.map((email) => waitForMail(email, /^Join Class/)));
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('3 invited', { exact: true })).toBeVisible();
});

test('a student joins through the mailed link and keeps the roster’s group', async ({
  page,
  openDevice,
}) => {
  const email = createEmailAddress();
  await openNewClass(page);
  await chooseRosterFile(page, ['email,name,group', `${email},Ana Sample,Lab 7`]);
  await page.getByRole('button', { name: 'Invite 1 student' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  const [link] = /\/join\?token=\w+/.exec((await waitForMail(email)).text)!;
  const learnerPage = await openDevice();
  await openSignedIn(learnerPage, await createLearner('Mailed Sample'), link);
  await learnerPage.getByRole('button', { name: 'Join class' }).click();

  await expect(page.getByRole('button', { name: /Mailed Sample.*Lab 7/ })).toBeVisible();
});

test('a file without emails names its columns', async ({ page }) => {
  await openNewClass(page);

  await chooseRosterFile(page, ['Last Name,Username', 'Sample,ana']);

  await expect(
    page.getByText('This roster has no email column. Its columns are: Last Name, Username.'),
  ).toBeVisible();
});
