import {
  createDemoSession,
  createEmailAddress,
  createLearner,
  expect,
  openSignedIn,
  PASSWORD,
  pauseClock,
  test,
} from './support';
import { createClass, createClassName } from './support/classes';
import { launchWithCamera } from './support/fakeCamera';

test('a learner who scans the QR code is on the roster within 5 s', async ({ page }, testInfo) => {
  const className = createClassName();
  await page.clock.install();
  await openSignedIn(page, await createDemoSession('educator'), '/classes');
  await page.getByRole('button', { name: 'New class' }).click();
  await page.getByLabel('Class name').fill(className);
  await page.getByRole('button', { name: 'Create class' }).click();
  await page.getByRole('button', { name: 'Show QR code' }).click();
  await expect(page.getByText('0 joined')).toBeVisible();
  const qrCode = page.getByRole('img', { name: 'QR code to join the class' }).last();
  await using phone = await launchWithCamera(qrCode, testInfo.outputPath('camera.y4m'));
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('No students yet')).toBeVisible();
  await pauseClock(page);

  const learnerPage = await phone.newPage({ permissions: ['camera'] });
  await openSignedIn(learnerPage, await createLearner('Scanning Sample'), '/join');
  await learnerPage.getByRole('button', { name: 'Scan QR code' }).click();
  await expect(learnerPage.getByRole('heading', { name: className })).toBeVisible();
  const rosterUpdate = page.waitForResponse(
    async (response) =>
      response.url().endsWith('/roster') &&
      response.ok() &&
      (await response.text()).includes('Scanning Sample'),
  );
  await learnerPage.getByRole('button', { name: 'Join class' }).click();
  await expect(learnerPage.getByText(`You’re in ${className}`)).toBeVisible();
  await page.clock.runFor(5000);

  await rosterUpdate;
  await page.clock.resume();
  await expect(page.getByText('Scanning Sample')).toBeVisible();
});

test('the code of a closed class is refused', async ({ page, openDevice }) => {
  const { id, joinCode, educator } = await createClass();
  await openSignedIn(page, educator, `/classes/${id}`);
  await page.getByRole('switch', { name: 'Open for joining' }).click();
  await expect(page.getByText('Only by invitation')).toBeVisible();

  const learnerPage = await openDevice();
  await openSignedIn(learnerPage, await createLearner(), '/join');
  await learnerPage.getByLabel('Class code or link').fill(joinCode.toLowerCase());
  await learnerPage.getByRole('button', { name: 'Find class' }).click();

  await expect(learnerPage.getByText('Class not found or closed')).toBeVisible();
});

test('a class link survives sign-up', async ({ page }) => {
  const { joinUrl, name } = await createClass();

  await page.goto(joinUrl);
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Linked Sample');
  await page.getByRole('textbox', { name: 'Email' }).fill(createEmailAddress());
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('button', { name: 'Join class' }).click();

  await expect(page.getByText(`You’re in ${name}`)).toBeVisible();
});
