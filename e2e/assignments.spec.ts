import { createLearner, expect, openSignedIn, test } from './support';
import { createClass, joinClass } from './support/classes';

test('an assignment made in the editor leads the student’s Learn tab', async ({
  page,
  openDevice,
}) => {
  const [testClass, student] = await Promise.all([createClass(), createLearner()]);
  await joinClass(testClass, student);
  await openSignedIn(page, testClass.educator, `/classes/${testClass.id}`);

  await page.getByRole('radio', { name: 'Assignments' }).click();
  await page.getByRole('button', { name: 'New assignment' }).click();
  await page.getByRole('button', { name: /Choose what to assign/ }).click();
  await page.getByRole('radio', { name: 'Quizzes' }).click();
  await page.getByRole('button', { name: /Systolic murmurs/ }).click();
  await page.getByLabel('Due date').fill('2099-03-02');
  await page.getByLabel('Due time').fill('17:00');
  await page.getByRole('button', { name: 'Increase attempts' }).click();
  await page.getByRole('button', { name: 'Assign', exact: true }).click();
  await expect(page.getByText('Due Mon, Mar 2, 5:00 PM')).toBeVisible();

  const studentPage = await openDevice();
  await openSignedIn(studentPage, student, '/learn');
  await expect(
    studentPage.getByRole('button', { name: /Systolic murmurs.*2 attempts left/ }),
  ).toBeVisible();
});
