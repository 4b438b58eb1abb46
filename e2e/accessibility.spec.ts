import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { createSubscriber, expect, openSignedIn, test } from './support';
import { assignLesson, createClass, joinClass } from './support/classes';

const QUIZ_ID = 'sites-and-normal-sounds-quiz';

/** Waits for `readyText`, then audits the current screen in both color schemes. */
async function expectNoViolations(page: Page, readyText: string) {
  await expect(page.getByText(readyText).filter({ visible: true }).first()).toBeVisible();
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    // Legacy mode opens no second page to merge the results of frames, and the app has no frames.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(seriousViolations, `${page.url()} (${colorScheme})`).toEqual([]);
  }
}

test('the learner’s tabs have no serious axe violation', async ({ page }) => {
  await openSignedIn(page, await createSubscriber());
  await expectNoViolations(page, 'Normal heart sounds');

  await page.getByRole('tab', { name: 'Manikin' }).click();
  await expectNoViolations(page, 'Female');

  await page.getByRole('tab', { name: 'Learn' }).click();
  await expectNoViolations(page, 'Using the stethoscope');

  await page.getByRole('tab', { name: 'Progress' }).click();
  await expectNoViolations(page, 'Recent attempts');
});

test('the sound and video players have no serious axe violation', async ({ page }) => {
  await openSignedIn(page, await createSubscriber(), '/sounds/normal-heart');
  await expectNoViolations(page, 'Watch the echo');

  await page.getByRole('button', { name: 'Normal heart, Echo · Simulated' }).click();
  await expectNoViolations(page, 'What you see');
});

test('a question and its feedback have no serious axe violation', async ({ page }) => {
  await openSignedIn(page, await createSubscriber(), `/lessons/${QUIZ_ID}`);
  await expectNoViolations(page, 'Check');

  await page.getByRole('radio').first().click();
  await page.getByRole('button', { name: 'Check' }).click();
  await expectNoViolations(page, 'Continue');
});

test('the educator’s screens have no serious axe violation', async ({ page }) => {
  const [testClass, student] = await Promise.all([createClass(), createSubscriber('Axe Sample')]);
  await joinClass(testClass, student);
  await assignLesson(testClass, QUIZ_ID);

  await openSignedIn(page, testClass.educator, '/classes');
  await expectNoViolations(page, testClass.name);

  await page.getByRole('button', { name: testClass.name }).click();
  await expectNoViolations(page, 'Axe Sample');

  await page.goto(`/classes/${testClass.id}/progress`);
  await expectNoViolations(page, 'Class average');
});

test('a question can be answered by keyboard alone', async ({ page }) => {
  await openSignedIn(page, await createSubscriber(), `/lessons/${QUIZ_ID}`);
  const lastChoice = page.getByRole('radio').last();

  await lastChoice.press('Space');
  await expect(lastChoice).toBeChecked();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('button', { name: 'Continue' })).toBeFocused();
});
