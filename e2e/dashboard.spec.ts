import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

import type { Lesson } from '@/src/data/api';

import { callApi, createLearner, expect, openSignedIn, test } from './support';
import { assignLesson, createClass, joinClass } from './support/classes';

const QUIZ_ID = 'sites-and-normal-sounds-quiz';

async function createAssignedClass(studentName: string) {
  const [testClass, student] = await Promise.all([createClass(), createLearner(studentName)]);
  await joinClass(testClass, student);
  await assignLesson(testClass, QUIZ_ID);
  return {
    student,
    educator: testClass.educator,
    dashboardPath: `/classes/${testClass.id}/progress`,
  };
}

async function answerCorrectly(page: Page, { blocks }: Lesson) {
  for (const { choices, correctIndexes } of blocks.flatMap((block) => block.question ?? [])) {
    for (const index of correctIndexes)
      await page.getByLabel(choices[index], { exact: true }).click();
    await page.getByRole('button', { name: 'Check' }).click();
    await page.getByRole('button', { name: /^(Continue|Finish)$/ }).click();
  }
}

test('a quiz finished offline is pending, then syncs to the dashboard', async ({
  page,
  openDevice,
}) => {
  const { student, educator, dashboardPath } = await createAssignedClass('Offline Sample');
  const quiz = await callApi<Lesson>(student, 'GET', `/lessons/${QUIZ_ID}`);
  const studentPage = await openDevice();
  await openSignedIn(page, educator, dashboardPath);
  await openSignedIn(studentPage, student, '/learn');
  await studentPage.getByRole('button', { name: /1 attempt left/ }).click();
  await expect(studentPage.getByRole('button', { name: 'Check' })).toBeVisible();

  await studentPage.context().setOffline(true);
  await answerCorrectly(studentPage, quiz);
  await expect(studentPage.getByText('Pending').first()).toBeVisible();
  await expect(page.getByRole('button', { name: /^Offline Sample.*: Started/ })).toBeVisible();

  await studentPage.context().setOffline(false);
  await expect(page.getByRole('button', { name: /^Offline Sample.*: 100, Passed/ })).toBeVisible();
  await expect(studentPage.getByText('Pending')).toHaveCount(0);
});

test('an unchanged dashboard polls with a 304', async ({ page }) => {
  const { educator, dashboardPath } = await createAssignedClass('Polled Sample');
  const notModified = page.waitForResponse(
    (response) => response.url().endsWith(`/api${dashboardPath}`) && response.status() === 304,
  );

  await openSignedIn(page, educator, dashboardPath);
  await notModified;

  await expect(page.getByText('Polled Sample')).toBeVisible();
  await expect(page.getByText('Live')).toBeVisible();
});

test('the downloaded grades keep a formula as text', async ({ page }) => {
  const { educator, dashboardPath } = await createAssignedClass('=SUM(A1)');
  await openSignedIn(page, educator, dashboardPath);
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export grades' }).click();

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\ufeffStudent ID,Name,.*\r\n,"'=SUM\(A1\)",/);
});
