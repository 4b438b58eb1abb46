import type { Page } from '@playwright/test';

import type {
  AttemptPage,
  ProgressSummary,
  Session,
  Sound,
  StudentAssignment,
} from '@/src/data/api';

import {
  callApi,
  createSubscriber,
  expect,
  openSignedIn,
  test,
  waitForStoredState,
} from './support';
import { answerQuestions, chooseAnswer, createAssignedStudent } from './support/lessons';

const QUIZ = { type: 'quiz', title: 'Murmur check', timeLimitMin: null } as const;
const ASSESSMENT = { type: 'assessment', title: 'One-minute test', timeLimitMin: 1 } as const;

const getResult = (page: Page) => page.getByRole('status', { name: 'Your result' });

async function openAssignment(page: Page) {
  await page.getByRole('button', { name: /1 attempt left/ }).click();
}

/** The bar is rounded down and has over 100 items, so one item moves it only at a boundary. */
async function completeItemsUpToNextPercent(student: Session) {
  const { overall } = await callApi<ProgressSummary>(student, 'GET', '/progress');
  const sounds = await callApi<Sound[]>(student, 'GET', '/sounds');
  for (const { id } of sounds.slice(0, Math.ceil(overall.availableCount / 100) - 1)) {
    await callApi(student, 'PUT', '/progress', { itemType: 'sound', itemId: id });
  }
}

async function readOverallProgress(page: Page) {
  await page.getByRole('tab', { name: 'Progress' }).click();
  return Number(
    await page.getByRole('progressbar', { name: 'Overall progress' }).getAttribute('aria-valuenow'),
  );
}

test('4 of 5 correct scores 80, and the progress bar increases', async ({ page }) => {
  const student = await createAssignedStudent(QUIZ);
  await completeItemsUpToNextPercent(student);
  await openSignedIn(page, student, '/learn');
  const initialProgress = await readOverallProgress(page);
  await page.getByRole('tab', { name: 'Learn' }).click();
  await openAssignment(page);

  await answerQuestions(page, [0, 0, 1, 0, 0]);

  await expect(page).toHaveURL('/learn');
  await expect(getResult(page).getByLabel('Score 80 out of 100')).toBeVisible();
  await expect(getResult(page)).toContainText('Passed');
  await expect.poll(() => readOverallProgress(page)).toBeGreaterThan(initialProgress);
});

test('an assessment submits the answers given so far when its minute runs out', async ({
  page,
}) => {
  test.slow();
  await openSignedIn(page, await createAssignedStudent(ASSESSMENT), '/learn');
  await openAssignment(page);
  await page.getByRole('button', { name: 'Start assessment' }).click();

  await chooseAnswer(page, 0);
  await page.getByRole('button', { name: 'Next' }).click();
  await chooseAnswer(page, 0);

  await expect(getResult(page).getByLabel('Score 40 out of 100')).toBeVisible({ timeout: 75_000 });
  await expect(page.getByRole('button', { name: 'Review answers' })).toBeHidden();
});

test('a quiz completed offline is pending, and syncs on reconnection', async ({
  page,
  context,
}) => {
  const student = await createAssignedStudent(QUIZ);
  await openSignedIn(page, student, '/learn');
  await page.getByRole('button', { name: 'Download Murmur check' }).click();
  await expect(page.getByLabel('Murmur check is downloaded')).toBeVisible();
  await context.setOffline(true);

  await openAssignment(page);
  await page.getByRole('button', { name: 'Play sound' }).click();
  await expect(page.getByRole('button', { name: 'Pause sound' })).toHaveAttribute(
    'aria-busy',
    'false',
  );
  await answerQuestions(page, [0, 0, 0, 0, 0]);
  await expect(getResult(page)).toContainText('Pending');
  await context.setOffline(false);

  await expect(getResult(page).getByLabel('Score 100 out of 100')).toBeVisible();
  expect(await callApi<StudentAssignment[]>(student, 'GET', '/me/assignments')).toMatchObject([
    { submittedCount: 1, bestScore: 100 },
  ]);
});

test('a submission whose reply is lost makes one attempt', async ({ page }) => {
  const student = await createAssignedStudent(QUIZ);
  await openSignedIn(page, student, '/learn');
  await openAssignment(page);
  await page.route(
    '**/api/attempts',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await answerQuestions(page, [0, 0, 0, 0, 0]);

  await expect(getResult(page).getByLabel('Score 100 out of 100')).toBeVisible();
  expect((await callApi<AttemptPage>(student, 'GET', '/attempts')).items).toHaveLength(1);
});

test('a reload resumes at the same step', async ({ page }) => {
  await openSignedIn(page, await createAssignedStudent(QUIZ), '/learn');
  await openAssignment(page);
  await answerQuestions(page, [0, 1]);
  await expect(page.getByText('What do you hear in patient 3?')).toBeVisible();
  await waitForStoredState(page, 'attempts', /stepIndex\\":2/);

  await page.reload();

  await expect(page.getByText('What do you hear in patient 3?')).toBeVisible();
});

test('a case goes from the history through the examination to the debrief', async ({ page }) => {
  await openSignedIn(page, await createSubscriber(), '/lessons/fainting-on-the-stairs');
  await expect(page.getByText('112/84')).toBeVisible();

  await page.getByRole('button', { name: 'Examine the patient' }).click();
  await page.getByRole('button', { name: /^Play/ }).click();
  await expect(page.getByText(/^1 of \d+ heard$/)).toBeVisible();
  await page.getByRole('button', { name: 'Go to the questions' }).click();
  await answerQuestions(page, [0, 3, 1]);
  await expect(page.getByText('Where the findings were')).toBeVisible();
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Severe aortic stenosis' })).toBeVisible();
  await page.getByRole('button', { name: 'Finish' }).click();

  await expect(getResult(page).getByLabel('Score 100 out of 100')).toBeVisible();
});
