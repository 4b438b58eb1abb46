import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';

import {
  createDemoSession,
  createLearner,
  expect,
  openSignedIn,
  test,
  waitForStoredState,
} from './support';
import { assignLesson, createClass, joinClass } from './support/classes';

const FIXTURE_DIRECTORY = 'server/tests/fixtures/uploads';
const PDF = { name: 'handout.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7\n') };

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const getTitleField = (page: Page) => page.getByLabel('Title', { exact: true });

/** Returns the new lesson's ID. */
async function startLesson(page: Page, type: string) {
  await openSignedIn(page, await createDemoSession('educator'), '/my-lessons');
  await getButton(page, 'New lesson').click();
  await page.getByRole('dialog').getByText(type, { exact: true }).click();
  await getTitleField(page).fill(`${type} ${randomUUID().slice(0, 8)}`);
  return new URL(page.url()).pathname.split('/')[2];
}

async function addBlock(page: Page, kind: string) {
  await getButton(page, 'Add a block').click();
  await page.getByRole('dialog').getByText(kind, { exact: true }).click();
  // The sheet traps focus until it has faded out.
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function addTextBlock(page: Page, text: string) {
  await addBlock(page, 'Text');
  await page.getByLabel('Text', { exact: true }).fill(text);
  await getButton(page, 'Done').click();
}

async function uploadFile(page: Page, file: string | typeof PDF) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /Upload /).click();
  await (await fileChooser).setFiles(file);
}

test('a student plays and opens the uploads of a published lesson', async ({
  page,
  openDevice,
}) => {
  test.slow();
  const lessonId = await startLesson(page, 'Lesson');
  for (const [kind, file] of [
    ['Sound', `${FIXTURE_DIRECTORY}/tone.wav`],
    ['Image', `${FIXTURE_DIRECTORY}/image.png`],
    ['Video', `${FIXTURE_DIRECTORY}/video.mp4`],
    ['PDF', PDF],
  ] as const) {
    await addBlock(page, kind);
    await uploadFile(page, file);
    await expect(getButton(page, 'Remove this file')).toBeVisible();
    await getButton(page, 'Done').click();
  }
  await getButton(page, 'Publish').click();
  await expect(getButton(page, 'Assign to a class')).toBeVisible();
  const [testClass, student] = await Promise.all([createClass(), createLearner()]);
  await joinClass(testClass, student);
  await assignLesson(testClass, lessonId);

  const studentPage = await openDevice();
  await openSignedIn(studentPage, student, `/lessons/${lessonId}`);

  await getButton(studentPage, /^Play/).click();
  await expect(getButton(studentPage, /^Pause/)).toBeVisible();
  await getButton(studentPage, 'Continue').click();
  await expect(studentPage.getByAltText('Image')).toHaveJSProperty('naturalWidth', 160);
  await getButton(studentPage, 'Continue').click();
  await getButton(studentPage, /^Play/).first().click();
  await expect(studentPage.locator('video')).toHaveJSProperty('ended', true);
  await getButton(studentPage, 'Continue').click();
  const pdfResponse = studentPage.context().waitForEvent('response', {
    predicate: (response) => response.url().includes('.pdf?mediaToken='),
  });
  await getButton(studentPage, /Open the document/).click();
  expect((await pdfResponse).status()).toBe(200);
});

test('an uploaded SVG is shown from a URL that does not have the app’s origin', async ({
  page,
}) => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="40" height="30"/>';
  await startLesson(page, 'Lesson');
  await addBlock(page, 'Image');

  await uploadFile(page, { name: 'a.svg', mimeType: 'image/svg+xml', buffer: Buffer.from(svg) });

  await expect(page.getByAltText('Image')).toHaveJSProperty('naturalWidth', 40);
  await expect(page.getByAltText('Image')).toHaveAttribute('src', /^data:/);
});

test('a renamed file is refused with the reason', async ({ page }) => {
  await startLesson(page, 'Lesson');
  await addBlock(page, 'PDF');

  await uploadFile(page, { ...PDF, buffer: Buffer.from('MZ is not a PDF signature') });

  await expect(page.getByRole('alert').filter({ hasText: "isn't audio" })).toBeVisible();
});

test('a problem stops publication until its block is fixed', async ({ page }) => {
  await startLesson(page, 'Quiz');
  await addBlock(page, 'Question');
  await page.getByRole('radio', { name: 'Identify' }).click();
  await getButton(page, 'Done').click();

  await getButton(page, 'Publish').click();
  await expect(page.getByText('Block 1: Choose the sound to identify.')).toBeVisible();
  await getButton(page, 'Fix').click();
  await getButton(page, /Choose from the Library/).click();
  await page.getByRole('searchbox').fill('Mitral regurgitation');
  await page.getByRole('dialog').getByText('Mitral regurgitation', { exact: true }).first().click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Publish').click();

  await expect(getButton(page, 'Assign to a class')).toBeVisible();
});

test('a dragged block keeps its position after a reload and in the preview', async ({ page }) => {
  await startLesson(page, 'Lesson');
  await addTextBlock(page, 'Inspect');
  await addTextBlock(page, 'Auscultate');

  await page.getByLabel('Drag to move block 2').hover();
  const target = await page.getByLabel('Drag to move block 1').boundingBox();
  await page.mouse.down();
  await page.mouse.move(target!.x, target!.y - 10, { steps: 30 });
  await page.mouse.up();
  await expect(getButton(page, /Auscultate/)).toContainText('1 · Text');
  await waitForStoredState(page, 'lessonEdits', /Auscultate.*Inspect/);
  await page.reload();
  await getButton(page, 'Preview as a student').click();

  await expect(page.getByText('1 of 2')).toBeVisible();
  await expect(page.getByText('Auscultate').filter({ visible: true })).toBeVisible();
});

test('a drag that starts at speed moves the block', async ({ page }) => {
  await startLesson(page, 'Lesson');
  await addTextBlock(page, 'Inspect');
  await addTextBlock(page, 'Auscultate');
  await page.getByLabel('Drag to move block 2').hover();
  const firstHandle = page.getByLabel('Drag to move block 1');
  const { x, y } = (await firstHandle.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 4 });

  await expect.poll(async () => (await firstHandle.boundingBox())!.y).toBeGreaterThan(y + 40);
});

test('offline, a lesson can be edited but not sent', async ({ page, context }) => {
  await startLesson(page, 'Lesson');

  await context.setOffline(true);
  await expect(getButton(page, 'Publish')).toBeDisabled();
  await addTextBlock(page, 'Written offline');
  await expect(getButton(page, 'Save draft')).toBeDisabled();
  await context.setOffline(false);
  await getButton(page, 'Save draft').click();

  await expect(page.getByText('Draft saved. Only you can see it.')).toBeVisible();
});

test('a save from a second device does not overwrite a newer draft', async ({
  page,
  openDevice,
}) => {
  const educator = await createDemoSession('educator');
  await openSignedIn(page, educator, '/my-lessons');
  await getButton(page, 'New lesson').click();
  await getButton(page, /Start from a copy/).click();
  await page.getByRole('searchbox').fill('Using the stethoscope');
  await page.getByRole('dialog').getByText('Using the stethoscope').click();
  await expect(getTitleField(page)).toHaveValue('Using the stethoscope (copy)');
  await getTitleField(page).fill('From the phone');
  const tablet = await openDevice();
  await openSignedIn(tablet, educator, new URL(page.url()).pathname);
  await getTitleField(tablet).fill('From the tablet');
  await getButton(tablet, 'Save draft').click();
  await expect(tablet.getByText('Draft saved. Only you can see it.')).toBeVisible();

  await getButton(page, 'Save draft').click();
  await getButton(page, 'Use the other version').click();

  await expect(getTitleField(page)).toHaveValue('From the tablet');
});
