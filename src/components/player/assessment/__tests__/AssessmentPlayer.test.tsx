import { act, screen } from 'expo-router/testing-library';

import { wentOffline } from '@/src/data/connectivitySlice';
import { enqueueSubmission } from '@/src/data/submissions/enqueueSubmission';
import { createErrorResponse, networkError } from '@/src/testing/fakeApi';
import { flushFrames, pressControl } from '@/src/testing/interactions';
import { ATTEMPT_ID, buildAssignment, buildSummary } from '@/src/testing/lessonFixtures';
import {
  assessment,
  ATTEMPT_ROUTE,
  buildOpenDetail,
  renderAssessment,
  startAssessment,
} from '@/src/testing/renderAssessment';

test('cannot start offline', async () => {
  const { store } = await renderAssessment();

  act(() => void store.dispatch(wentOffline()));

  expect(screen.getByRole('button', { name: 'Start assessment' })).toBeDisabled();
});

test("the rules show the student's extra time", async () => {
  await renderAssessment({
    'GET /me/assignments': [buildAssignment(assessment, { timeLimitMin: 25 })],
  });

  expect(screen.getByText('25')).toBeVisible();
});

describe('a start that fails', () => {
  async function startWithResponses(getResponse) {
    const { fakeApi } = await startAssessment({ 'POST /attempts/start': getResponse });
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    return fakeApi.getRequests('POST /attempts/start').map(({ body }) => body.id);
  }

  test('with a 503 is repeated with the same ID', async () => {
    const ids = await startWithResponses(
      jest
        .fn()
        .mockReturnValueOnce(createErrorResponse(503, 'unavailable'))
        .mockReturnValue(buildOpenDetail(50_000)),
    );

    expect(ids).toEqual([ids[0], ids[0]]);
    expect(screen.getByText('Prompt of q1')).toBeVisible();
  });

  test.each([
    [503, 4],
    [409, 1],
  ])('with every response a %i ends after %i requests', async (status, requestCount) => {
    expect(await startWithResponses(createErrorResponse(status, 'failed'))).toHaveLength(
      requestCount,
    );
  });
});

test('resumes the attempt that is open on another device', async () => {
  await renderAssessment({
    'GET /lessons': [buildSummary(assessment, { openAttemptId: ATTEMPT_ID })],
    [ATTEMPT_ROUTE]: {
      ...buildOpenDetail(30_000),
      answers: [{ blockId: 'q1', selectedIndexes: [0], sequence: 1 }],
    },
  });

  expect(screen.getByText('Prompt of q2')).toBeVisible();
});

test('submits the changed answer after going back', async () => {
  const { listSubmissions } = await startAssessment();
  await pressControl('First', 'radio');
  await pressControl('Next');
  await pressControl('Review');
  expect(screen.getByText('1 question unanswered')).toBeVisible();

  await pressControl('Question 1, answered');
  await pressControl('Second', 'radio');
  await pressControl('All questions');
  await pressControl('Hand in anyway');
  await flushFrames();

  expect(listSubmissions()).toMatchObject([{ answers: [{ blockId: 'q1', selectedIndexes: [1] }] }]);
});

test('shows the best score instead of the rules when no attempts are left', async () => {
  await renderAssessment({
    'GET /me/assignments': [buildAssignment(assessment, { endedCount: 2, bestScore: 60 })],
    'GET /attempts': { items: [], nextCursor: null },
  });

  expect(screen.getByText('Your best score is 60. The pass mark is 70.')).toBeVisible();
});

test('shows no best score while the last attempt is still syncing', async () => {
  const assignment = buildAssignment(assessment, { endedCount: 1, bestScore: 60 });
  const { store } = await renderAssessment({
    'GET /me/assignments': [assignment],
    'GET /attempts': { items: [], nextCursor: null },
    'POST /attempts': networkError,
  });
  const submitAttemptRequest = {
    id: ATTEMPT_ID,
    assignmentId: assignment.id,
    lessonVersionId: assessment.versionId,
    startedAt: assignment.opensAt,
    submittedAt: assignment.opensAt,
    answers: [],
  };

  act(() => {
    const args = { submitAttemptRequest };
    store.dispatch(enqueueSubmission({ endpoint: 'submitAttempt', args, title: 'Exam' }));
  });
  await flushFrames();

  expect(screen.getByText('No attempts left')).toBeVisible();
  expect(screen.getByText('Your last attempt is still syncing.')).toBeVisible();
});
