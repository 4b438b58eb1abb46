import { act, screen } from 'expo-router/testing-library';
import mapValues from 'lodash/mapValues';

import { finishAttempt, recordAnswer } from '@/src/data/attempts/attemptActions';
import { stepChanged } from '@/src/data/attempts/attemptsSlice';
import { beginAttempt } from '@/src/data/attempts/beginAttempt';
import { wentOffline, wentOnline } from '@/src/data/connectivitySlice';
import { mediaCached, selectCachedFiles } from '@/src/data/media/mediaCacheSlice';
import { freeEntitlement } from '@/src/testing/entitlements';
import { createErrorResponse, type FakeRoutes, networkError } from '@/src/testing/fakeApi';
import { fakeDownload } from '@/src/testing/fakeFileSystem';
import { flushUpdates, pressControl } from '@/src/testing/interactions';
import {
  ATTEMPT_ID,
  buildAssignment,
  buildBlock,
  buildLessonRoutes,
  buildSummary,
  quiz,
  soundQuestionBlock,
} from '@/src/testing/lessonFixtures';
import { manikinRoutes } from '@/src/testing/manikinFixtures';
import { renderScreen } from '@/src/testing/renderScreen';
import type { TestStore } from '@/src/testing/testStore';

import { formatDueDate } from '../dueDate';
import { LearnScreen } from '../LearnScreen';

async function renderLearn(routes: FakeRoutes = {}) {
  const context = await renderScreen(<LearnScreen />, {
    routes: { ...buildLessonRoutes(quiz), ...routes },
  });
  await pressControl('Quizzes', 'radio');
  return context;
}

async function completeQuiz({ store }: TestStore, isOnline = true) {
  await act(() => store.dispatch(beginAttempt(quiz.id)));
  act(() => {
    if (!isOnline) store.dispatch(wentOffline());
    store.dispatch(recordAnswer(ATTEMPT_ID, 'q1', [0]));
    store.dispatch(finishAttempt(ATTEMPT_ID));
  });
  await flushUpdates();
}

test('lists an open assignment with its due date and attempts left', async () => {
  await renderLearn({ 'GET /me/assignments': [buildAssignment(quiz, { endedCount: 1 })] });

  expect(screen.getByText('Quiz · 1 attempt left')).toBeVisible();
  expect(screen.getByText('Due Mar 15')).toBeVisible();
});

test('leaves out an assignment that is past due', async () => {
  await renderLearn({
    'GET /me/assignments': [buildAssignment(quiz, { dueAt: '2020-02-01T00:00:00Z' })],
  });

  expect(screen.queryByText('Assigned to you')).toBeNull();
});

test.each([
  ['2026-01-05T17:00', 'Due today, 5:00 PM'],
  ['2026-01-06T00:30', 'Due tomorrow'],
  ['2026-01-09T17:00', 'Due Fri'],
  ['2026-01-12T17:00', 'Due Jan 12'],
])('words the due time %s as "%s"', (dueAt, expected) => {
  expect(formatDueDate(dueAt, new Date('2026-01-05T09:00'))).toBe(expected);
});

test('a locked row opens the Paywall', async () => {
  await renderLearn({
    'GET /lessons': [buildSummary(quiz, { premium: true })],
    'GET /me/entitlement': freeEntitlement,
  });

  await pressControl(/Murmurs/);

  expect(screen).toHavePathname('/paywall');
});

test('the resume card opens the item that was left last', async () => {
  const { store } = await renderLearn();
  await act(() => store.dispatch(beginAttempt(quiz.id)));
  act(() => void store.dispatch(stepChanged({ attemptId: ATTEMPT_ID, stepIndex: 1 })));

  await pressControl('Continue Murmurs. Step 2 of 3');

  expect(screen).toHavePathname('/lessons/murmurs-quiz');
});

test("a result is pending offline, and then shows the server's score", async () => {
  const context = await renderLearn();
  await completeQuiz(context, false);
  expect(screen.getByText('Pending')).toBeVisible();

  act(() => void context.store.dispatch(wentOnline()));
  await flushUpdates();

  expect(screen.getByLabelText('Score 80 out of 100')).toBeVisible();
  expect(screen.getByText('Passed')).toBeVisible();
});

test('a refused result shows the reason, and can be resent', async () => {
  const refusal = createErrorResponse(409, 'assignment_closed', 'This assignment has closed.');
  const context = await renderLearn({ 'POST /attempts': refusal });
  await completeQuiz(context);
  expect(screen.getByText(/This assignment has closed/)).toBeVisible();
  Object.assign(context.fakeApi.routes, buildLessonRoutes(quiz));

  await pressControl('Retry');

  expect(screen.getByLabelText('Score 80 out of 100')).toBeVisible();
});

test("a download holds the question's sound and those of its wrong choices", async () => {
  await renderLearn(buildLessonRoutes({ ...quiz, blocks: [soundQuestionBlock] }));

  await pressControl('Download Murmurs');

  expect(screen.getByLabelText('Murmurs is downloaded')).toBeVisible();
  expect(fakeDownload.mock.calls.map(([url]) => url).filter((url) => url.includes('.wav'))).toEqual(
    [
      expect.stringMatching(/aortic-stenosis.*seed=7/),
      expect.stringMatching(/mitral-regurgitation/),
    ],
  );
});

test('a download holds every body system of a patient who has only a lung finding', async () => {
  const patient = { sex: 'male', findings: [{ soundId: 'fine-crackles' }] };
  const patientClip = { audioUrl: '/patient.wav?v=1', waveformUrl: '/patient.json?v=1' };
  await renderLearn({ ...buildLessonRoutes({ ...quiz, patient, patientClip }), ...manikinRoutes });

  await pressControl('Download Murmurs');

  const categories = fakeDownload.mock.calls.map(([url]) => url.match(/category=(\w+)/)?.[1]);
  expect(new Set(categories)).toEqual(new Set(['cardiac', 'pulmonary', 'bowel', 'bruit']));
});

test('an item whose files are cached but not pinned has a download button', async () => {
  const { store } = await renderLearn(buildLessonRoutes({ ...quiz, blocks: [soundQuestionBlock] }));
  await pressControl('Download Murmurs');
  const files = selectCachedFiles(store.getState());
  const unpinnedFiles = mapValues(files, (file) => ({ ...file, isPinned: false }));

  act(() => void store.dispatch(mediaCached(unpinnedFiles)));

  expect(screen.getByRole('button', { name: 'Download Murmurs' })).toBeVisible();
});

test('lists the stored items after a restart, offline', async () => {
  await renderLearn();
  await flushUpdates();
  screen.unmount();

  const routes = { 'GET /lessons': networkError, 'GET /me/assignments': networkError };
  await renderScreen(<LearnScreen />, { user: null, isOnline: false, routes });
  await pressControl('Quizzes', 'radio');

  expect(screen.getByText('3 questions · 8 min')).toBeVisible();
});

test('keeps the section and the track after a restart', async () => {
  const { persistor } = await renderLearn();
  await pressControl('Nursing track', 'radio');
  await act(() => persistor.flush());
  screen.unmount();

  await renderScreen(<LearnScreen />, { user: null, routes: buildLessonRoutes(quiz) });

  expect(screen.getByRole('radio', { name: 'Quizzes' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Nursing track' })).toBeChecked();
});

test('an assignment with no attempts left has no due date', async () => {
  await renderLearn({ 'GET /me/assignments': [buildAssignment(quiz, { endedCount: 2 })] });

  expect(screen.getByText('Quiz · No attempts left')).toBeVisible();
  expect(screen.queryByText('Due Mar 15')).toBeNull();
});

test('a locked assignment has no download button', async () => {
  await renderLearn({
    'GET /lessons': [buildSummary(quiz, { premium: true })],
    'GET /me/assignments': [buildAssignment(quiz)],
    'GET /me/entitlement': freeEntitlement,
  });

  expect(screen.queryByRole('button', { name: 'Download Murmurs' })).toBeNull();
});

test('a download skips an upload that was removed', async () => {
  const media = { id: 'media-1', url: '/media/media-1.png', mime: 'image/png' };
  await renderLearn({
    ...buildLessonRoutes({ ...quiz, blocks: [buildBlock('b1', { kind: 'image', media })] }),
    'HEAD /media/media-1.png': createErrorResponse(404, 'not_found'),
  });

  await pressControl('Download Murmurs');

  expect(screen.getByLabelText('Murmurs is downloaded')).toBeVisible();
  expect(fakeDownload).not.toHaveBeenCalled();
});
