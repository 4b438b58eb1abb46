import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { recordAnswer } from '@/src/data/attempts/attemptActions';
import { selectOpenAttempts } from '@/src/data/attempts/attemptsSlice';
import { beginAttempt } from '@/src/data/attempts/beginAttempt';
import { selectSubmissions } from '@/src/data/submissions/submissionSelectors';
import { networkError } from '@/src/testing/fakeApi';
import { flushFrames } from '@/src/testing/interactions';
import {
  ATTEMPT_ID,
  buildAttempt,
  buildDetail,
  buildLessonRoutes,
  quiz,
} from '@/src/testing/lessonFixtures';
import { renderScreen } from '@/src/testing/renderScreen';
import { createTestStore } from '@/src/testing/testStore';

import { LearnScreen } from '../LearnScreen';

const RESUME_CARD = { name: /^Continue Murmurs/ };

const buildResponse = (overrides) => buildDetail(quiz, { attempt: buildAttempt(quiz, overrides) });

/** The device has an open attempt with one queued answer, and the lesson list names none. */
async function renderLearn(attemptResponse) {
  const testStore = await createTestStore({
    routes: {
      ...buildLessonRoutes(quiz),
      [`GET /attempts/${ATTEMPT_ID}`]: attemptResponse,
      [`PUT /attempts/${ATTEMPT_ID}/answers`]: networkError,
    },
  });
  await testStore.store.dispatch(beginAttempt(quiz.id));
  testStore.store.dispatch(recordAnswer(ATTEMPT_ID, 'q1', [0]));
  await renderScreen(<LearnScreen />, { testStore });
  await flushFrames();
  return testStore.store;
}

test.each([
  ['was submitted on another device', { status: 'submitted' }],
  ['expired', { status: 'expired', dueAt: '2020-02-01T00:00:00Z' }],
])('removes an attempt that %s', async (_name, overrides) => {
  await renderLearn(buildResponse(overrides));

  expect(screen.queryByRole('button', RESUME_CARD)).toBeNull();
});

test.each([
  ['is open although the list omits it', buildResponse({})],
  [
    'expired before its due date was extended',
    buildResponse({ status: 'expired', dueAt: '2100-01-01T00:00:00Z' }),
  ],
  ['cannot be fetched', networkError],
])('keeps an attempt that %s', async (_name, response) => {
  await renderLearn(response);

  expect(screen.getByRole('button', RESUME_CARD)).toBeVisible();
});

test("keeps a removed attempt's queued answers", async () => {
  const store = await renderLearn(buildResponse({ status: 'submitted' }));

  expect(selectSubmissions(store.getState())).toMatchObject([{ endpoint: 'saveAnswer' }]);
});

test('keeps an attempt whose player opens before the response arrives', async () => {
  let resolveResponse;
  const store = await renderLearn(() => new Promise((resolve) => (resolveResponse = resolve)));

  act(() => router.push('/lessons/murmurs-quiz'));
  resolveResponse(buildResponse({ status: 'submitted' }));
  await flushFrames();

  expect(selectOpenAttempts(store.getState())).toHaveLength(1);
});
