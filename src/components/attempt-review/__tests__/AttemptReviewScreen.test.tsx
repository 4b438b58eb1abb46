import { act, screen } from 'expo-router/testing-library';

import type { Lesson } from '@/src/data/api';
import { enqueueSubmission } from '@/src/data/submissions/enqueueSubmission';
import { createErrorResponse } from '@/src/testing/fakeApi';
import { flushUpdates, pressControl } from '@/src/testing/interactions';
import {
  ATTEMPT_ID,
  buildAssignment,
  buildAttempt,
  buildDetail,
  buildLessonRoutes,
  quiz,
} from '@/src/testing/lessonFixtures';
import { renderScreen } from '@/src/testing/renderScreen';

import { AttemptReviewScreen } from '../AttemptReviewScreen';

function renderReview(lesson: Lesson, attemptOverrides = {}, assignments = []) {
  const detail = buildDetail(lesson, {
    attempt: buildAttempt(lesson, { status: 'submitted', score: 33, ...attemptOverrides }),
    answers: [
      { blockId: 'q1', selectedIndexes: [0], sequence: 1 },
      { blockId: 'q2', selectedIndexes: [1], sequence: 2 },
    ],
  });
  return renderScreen(<AttemptReviewScreen />, {
    path: 'attempts/[id]',
    url: `/attempts/${ATTEMPT_ID}`,
    routes: {
      ...buildLessonRoutes(lesson),
      'GET /me/assignments': assignments,
      [`GET /attempts/${ATTEMPT_ID}`]: detail,
    },
  });
}

test('counts an unanswered question as incorrect', async () => {
  await renderReview(quiz);

  expect(screen.getByText('1 of 3 correct')).toBeVisible();
  expect(screen.getByText('Not answered')).toBeVisible();
});

test('labels the correct answer of each missed question', async () => {
  await renderReview(quiz);

  expect(screen.getAllByText('Answer: Right')).toHaveLength(2);
});

test('says that late answers are not in the score', async () => {
  await renderReview(quiz, { hasLateAnswers: true });

  expect(screen.getByText(/aren’t in this score/)).toBeVisible();
});

test('opens a question with its explanation', async () => {
  await renderReview(quiz);

  await pressControl(/Prompt of q2/);

  expect(screen.getByText('Explanation of q2')).toBeVisible();
});

test('shows only the score of an assessment', async () => {
  await renderReview({ ...quiz, type: 'assessment', blocks: [] });

  expect(screen.getByLabelText('Score 33 out of 100')).toBeVisible();
  expect(screen.getByText(/Its answers stay hidden/)).toBeVisible();
});

test('has Start again for an item without an assignment', async () => {
  await renderReview(quiz);

  expect(screen.getByRole('button', { name: 'Start again' })).toBeVisible();
});

test('has no Start again when the assignment has no attempts left', async () => {
  await renderReview(quiz, {}, [buildAssignment(quiz, { endedCount: 2 })]);

  expect(screen.queryByRole('button', { name: 'Start again' })).toBeNull();
});

test('resends a refused attempt', async () => {
  const { store, fakeApi } = await renderReview(quiz);
  fakeApi.routes['POST /attempts'] = createErrorResponse(409, 'assignment_closed');
  const args = {
    submitAttemptRequest: {
      id: ATTEMPT_ID,
      lessonVersionId: quiz.versionId,
      submittedAt: '2026-01-01T10:05:00Z',
    },
  };
  act(
    () =>
      void store.dispatch(enqueueSubmission({ endpoint: 'submitAttempt', args, title: 'Murmurs' })),
  );
  await flushUpdates();

  await pressControl('Retry Murmurs');

  expect(fakeApi.getRequests('POST /attempts')).toHaveLength(2);
});
