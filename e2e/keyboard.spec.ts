import type { Page } from '@playwright/test';

import { createDemoSession, createLearner, expect, openSignedIn, PASSWORD, test } from './support';
import { createClassName } from './support/classes';
import { pressByKeyboard, tabTo, typeByKeyboard } from './support/keyboard';
import { createAssignedStudent, createDraft } from './support/lessons';

const QUIZ = { type: 'quiz', title: 'Murmur check', timeLimitMin: null } as const;

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

const pressButton = (page: Page, name: string | RegExp) => pressByKeyboard(getButton(page, name));

test('a learner signs in', async ({ page }) => {
  const { user } = await createLearner();
  await page.goto('/');

  await typeByKeyboard(page.getByRole('textbox', { name: 'Email' }), user.email);
  await typeByKeyboard(page.getByRole('textbox', { name: 'Password' }), PASSWORD);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});

test('a learner finds and plays a sound', async ({ page }) => {
  await openSignedIn(page, await createLearner());

  await typeByKeyboard(page.getByRole('searchbox'), 'aortic stenosis');
  await pressByKeyboard(getButton(page, /^Aortic stenosis,/).first());
  await pressButton(page, 'Play');

  await expect(getButton(page, 'Pause')).toBeFocused();
});

test('a learner listens at a site of the manikin', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openSignedIn(page, await createLearner());

  await pressByKeyboard(page.getByRole('tab', { name: 'Manikin' }), 'Space');
  await pressButton(page, /^Tricuspid/);

  await expect(getButton(page, 'Pause')).toBeVisible();
  await expect(getButton(page, /^Tricuspid/)).toContainText('Here');
});

test('a student takes a quiz', async ({ page }) => {
  await openSignedIn(page, await createAssignedStudent(QUIZ), '/learn');

  await pressButton(page, /1 attempt left/);
  for (const continueLabel of ['Continue', 'Continue', 'Continue', 'Continue', 'Finish']) {
    await pressByKeyboard(page.getByRole('radio', { name: 'Ejection murmur' }), 'Space');
    await pressButton(page, 'Check');
    await expect(getButton(page, continueLabel)).toBeFocused();
    await page.keyboard.press('Enter');
  }

  await expect(page.getByLabel('Score 100 out of 100')).toBeVisible();
});

test('an educator creates a class and an assignment', async ({ page }) => {
  await openSignedIn(page, await createDemoSession('educator'), '/classes');

  await pressButton(page, 'New class');
  await typeByKeyboard(page.getByLabel('Class name'), createClassName());
  await page.keyboard.press('Enter');
  await pressByKeyboard(page.getByRole('radio', { name: 'Assignments' }), 'Space');
  await pressButton(page, 'New assignment');
  await pressButton(page, /Choose what to assign/);
  await pressButton(page, /^Using the stethoscope/);
  await typeByKeyboard(page.getByLabel('Due date'), '03022099');
  await pressButton(page, 'Assign');

  await expect(getButton(page, /Using the stethoscope.*Due Mon, Mar 2/)).toBeVisible();
});

test('an educator reorders blocks', async ({ page }) => {
  const educator = await createDemoSession('educator');
  const { id } = await createDraft(educator, QUIZ);
  await openSignedIn(page, educator, `/lesson-builder/${id}`);

  await pressButton(page, /patient 3/);
  await pressButton(page, 'Move up');
  await page.keyboard.press('Enter');
  await pressButton(page, 'Done');

  await expect(getButton(page, /patient 3/)).toContainText('1 · ');
  await tabTo(getButton(page, /patient 3/));
  await page.keyboard.press('Tab');
  await expect(getButton(page, /patient 1/)).toBeFocused();
});

test('focus returns to the row that opened a screen', async ({ page }) => {
  await openSignedIn(page, await createLearner(), '/account');

  await pressButton(page, 'Change password');
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Change password')).toBeFocused();
});

for (const [overlay, path, openerName] of [
  ['dialog', '/account', 'Sign out'],
  ['sheet', '/manikin', 'List of sites'],
  ['sheet with a form', '/classes', 'New class'],
]) {
  test(`a ${overlay} traps focus, closes on Escape and restores focus`, async ({ page }) => {
    await openSignedIn(page, await createDemoSession('educator'), path);
    await pressButton(page, openerName);
    const dialog = page.getByRole('dialog');
    const lastButton = dialog.getByRole('button').last();

    await tabTo(lastButton);
    await page.keyboard.press('Tab');
    await expect(dialog.getByRole('button').first()).toBeFocused();
    await page.keyboard.press('Shift+Tab');
    // Focus is on the last button, or on the scroll area that holds it.
    await expect(dialog.locator(':focus')).toContainText((await lastButton.textContent())!);
    await page.keyboard.press('Escape');

    await expect(dialog).toBeHidden();
    await expect(getButton(page, openerName)).toBeFocused();
  });
}
