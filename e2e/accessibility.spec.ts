// States that a URL cannot open. `routes.spec.ts` audits each screen as it opens.
import { createDemoSession, createSubscriber, expect, openSignedIn, test } from './support';
import { listSeriousViolations } from './support/axe';

test('a question’s feedback has no serious axe violation', async ({ page }) => {
  await openSignedIn(page, await createSubscriber(), '/lessons/sites-and-normal-sounds-quiz');

  await page.getByRole('radio').first().click();
  await page.getByRole('button', { name: 'Check' }).click();

  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
  expect(await listSeriousViolations(page)).toEqual([]);
});

test('a running assessment has no serious axe violation', async ({ page }) => {
  await openSignedIn(page, await createSubscriber(), '/lessons/heart-assessment');

  await page.getByRole('button', { name: 'Start assessment' }).click();

  await expect(page.getByRole('button', { name: 'All questions' })).toBeVisible();
  expect(await listSeriousViolations(page)).toEqual([]);
});

test('the panes of Simulator Control have no serious axe violation', async ({ page }) => {
  await openSignedIn(page, await createDemoSession('educator'), '/simulator');

  for (const name of ['Sounds', 'Rates']) {
    await page.getByRole('radio', { name }).click();
    expect(await listSeriousViolations(page)).toEqual([]);
  }
});

for (const [overlay, path, openerName] of [
  ['dialog', '/account', 'Sign out'],
  ['sheet', '/simulator', 'Connect a manikin'],
]) {
  test(`a ${overlay} has no serious axe violation`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openSignedIn(page, await createDemoSession('educator'), path);

    await page.getByRole('button', { name: openerName }).click();

    await expect(page.getByRole('dialog')).toBeVisible();
    expect(await listSeriousViolations(page)).toEqual([]);
  });
}
