import { screen } from '@testing-library/react-native';

import { buildStudent } from '@/src/testing/classFixtures';
import { pressControl } from '@/src/testing/interactions';
import { renderClassScreen } from '@/src/testing/renderClassScreen';

import { StudentAttemptScreen } from '../StudentAttemptScreen';

const ACCEPT = 'POST /classes/class-1/attempts/attempt-1/accept';
const review = {
  attempt: {
    id: 'attempt-1',
    userId: 'ana',
    lessonTitle: 'Murmurs',
    lessonType: 'assessment',
    passMark: 70,
    status: 'submitted',
    score: 0,
    startedAt: '2027-01-10T12:00:00Z',
  },
  questions: [
    {
      question: { prompt: 'What do you hear?', choices: ['S3', 'S4'], correctIndexes: [0] },
      answer: { selectedIndexes: [1], correct: false },
      lateAnswer: { selectedIndexes: [0], correct: true },
    },
  ],
  canAccept: true,
  scoreIfAccepted: 100,
};

function renderReview(overrides = {}) {
  const routes = {
    'GET /classes/class-1/attempts/attempt-1': { ...review, ...overrides },
    'GET /classes/class-1/roster': [buildStudent('Ana')],
    [ACCEPT]: null,
  };
  return renderClassScreen(<StudentAttemptScreen />, routes, 'attemptId=attempt-1');
}

test('shows a late answer beside the counted one, with the score that it would give', async () => {
  await renderReview();

  expect(screen.getByText('On-time answer: S4')).toBeVisible();
  expect(screen.getByText('Late answer: S3')).toBeVisible();
  expect(screen.getByText('Accepting raises the score from 0 to 100.')).toBeVisible();
});

test.each([
  [null, 'Accepting gives it a score of 60.'],
  [60, 'Accepting keeps the score at 60.'],
  [80, 'Accepting lowers the score from 80 to 60.'],
])('compares a current score of %s with the score if accepted', async (score, expectedText) => {
  await renderReview({ attempt: { ...review.attempt, score }, scoreIfAccepted: 60 });

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a late answer does not count as right until it is accepted', async () => {
  await renderReview();

  expect(screen.getByText('Answers · 0 of 1 right')).toBeVisible();
});

test('accepts the work after confirmation', async () => {
  const { fakeApi } = await renderReview();

  await pressControl('Accept work');
  await pressControl('Accept');

  expect(fakeApi.getRequests(ACCEPT)).toHaveLength(1);
});
