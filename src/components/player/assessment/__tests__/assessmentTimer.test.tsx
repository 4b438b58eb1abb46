import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { LearnScreen } from '@/src/components/learn/LearnScreen';
import { selectUnsyncedAttempts } from '@/src/data/attempts/unsyncedAttempts';
import { appForegrounded, wentOffline, wentOnline } from '@/src/data/connectivitySlice';
import { startConnectivityMonitor } from '@/src/services/connectivity';
import { networkError } from '@/src/testing/fakeApi';
import { flushFrames, pressControl } from '@/src/testing/interactions';
import { buildAttempt, buildDetail, buildLessonRoutes } from '@/src/testing/lessonFixtures';
import {
  advanceTime,
  assessment,
  ATTEMPT_ROUTE,
  buildOpenDetail,
  MINUTE_MS,
  renderAssessment,
  startAssessment,
} from '@/src/testing/renderAssessment';
import { renderScreen } from '@/src/testing/renderScreen';

import { PlayerScreen } from '../../PlayerScreen';

test('submits the answers given so far when the time runs out', async () => {
  const { listSubmissions } = await startAssessment();
  await pressControl('Second', 'radio');

  await advanceTime(49_000);
  expect(listSubmissions()).toEqual([]);
  await advanceTime(1100);

  expect(listSubmissions()).toMatchObject([{ answers: [{ blockId: 'q1', selectedIndexes: [1] }] }]);
  expect(screen).toHavePathname('/learn');
});

test.each([
  ['5 minutes slow', -5 * MINUTE_MS],
  ['an hour fast', 60 * MINUTE_MS],
])('a device clock that is %s, or changes, does not move the deadline', async (_name, offsetMs) => {
  const { listSubmissions } = await renderAssessment();
  jest.setSystemTime(Date.now() + offsetMs);
  await pressControl('Start assessment');
  await advanceTime(20_000);

  jest.setSystemTime(Date.now() + offsetMs);
  await advanceTime(20_300);
  expect(screen.getByLabelText('0:10 left')).toBeVisible();
  await advanceTime(10_000);

  expect(listSubmissions()).toHaveLength(1);
});

test('takes the time left from the server on return to the foreground', async () => {
  const { store, fakeApi } = await startAssessment();
  fakeApi.routes[ATTEMPT_ROUTE] = buildOpenDetail(12_000);
  const stopMonitor = startConnectivityMonitor(store);
  const emitAppState = AppState.addEventListener.mock.lastCall[1];

  act(() => emitAppState('background'));
  act(() => emitAppState('active'));
  stopMonitor();
  await flushFrames();
  await advanceTime(300);

  expect(screen.getByLabelText('0:12 left')).toBeVisible();
});

test('restores the countdown after a return to the foreground during a request', async () => {
  const { store, fakeApi } = await startAssessment({
    'POST /attempts/start': buildOpenDetail(10 * MINUTE_MS),
  });
  fakeApi.routes[ATTEMPT_ROUTE] = () =>
    new Promise((resolve) => setTimeout(resolve, 2000, buildOpenDetail(5 * MINUTE_MS)));
  await advanceTime(MINUTE_MS + 1000);

  act(() => void store.dispatch(appForegrounded()));
  await advanceTime(2000);
  await advanceTime(3000);

  expect(screen.getByLabelText(/^\d:\d\d left/)).toBeVisible();
});

describe('on an offline return to the foreground', () => {
  async function returnOffline() {
    const context = await startAssessment({ [ATTEMPT_ROUTE]: networkError });
    act(() => void context.store.dispatch(wentOffline()));
    jest.setSystemTime(Date.now() + 60 * MINUTE_MS);
    act(() => void context.store.dispatch(appForegrounded()));
    await advanceTime(15_000);
    return context;
  }

  test('shows the end time until the server gives the time left', async () => {
    const { store, fakeApi } = await returnOffline();
    expect(screen.getByText(/^Ends at/)).toBeVisible();
    fakeApi.routes[ATTEMPT_ROUTE] = buildOpenDetail(12_000);

    act(() => void store.dispatch(wentOnline()));
    await flushFrames();

    expect(screen.getByLabelText('0:12 left')).toBeVisible();
  });

  test('Learn shows the end time too', async () => {
    const testStore = await returnOffline();
    screen.unmount();

    await renderScreen(<LearnScreen />, { testStore });

    expect(screen.getByText(/^Ends at/)).toBeVisible();
  });

  test('a device clock past the deadline keeps the questions open', async () => {
    await returnOffline();

    expect(screen.getByText('Prompt of q1')).toBeVisible();
  });
});

test('applies extra time that is granted in the last minute', async () => {
  const { listSubmissions } = await startAssessment({
    [ATTEMPT_ROUTE]: buildOpenDetail(10 * MINUTE_MS),
  });

  await advanceTime(48_000);
  await advanceTime(5000);

  expect(listSubmissions()).toEqual([]);
});

test('an app closed before the time limit shows the score when it is opened after', async () => {
  await startAssessment();
  await flushFrames();
  screen.unmount();
  const attempt = buildAttempt(assessment, { status: 'submitted', score: 50 });

  await renderScreen(<LearnScreen />, {
    user: null,
    routes: {
      ...buildLessonRoutes(assessment),
      [ATTEMPT_ROUTE]: buildDetail(assessment, { attempt }),
    },
  });
  await flushFrames();

  expect(screen.getByLabelText('Score 50 out of 100')).toBeVisible();
  expect(screen.queryByText('Review answers')).toBeNull();
});

describe('after an offline restart', () => {
  async function restartOffline(elapsedMs: number) {
    const { persistor } = await startAssessment();
    await pressControl('Second', 'radio');
    await persistor.flush();
    const restartTime = Date.now() + elapsedMs;
    screen.unmount();
    const context = await renderScreen(<PlayerScreen />, {
      user: null,
      isOnline: false,
      path: 'lessons/[id]',
      url: '/lessons/exam',
      routes: { ...buildLessonRoutes(assessment), [ATTEMPT_ROUTE]: networkError },
    });
    jest.setSystemTime(restartTime);
    await advanceTime(15_000);
    return context;
  }

  test('shows the question and its answer', async () => {
    await restartOffline(0);

    expect(screen.getByRole('radio', { name: 'Second' })).toBeChecked();
  });

  test('shows the end time until the server gives the time left', async () => {
    const { store, fakeApi } = await restartOffline(0);
    expect(screen.getByText(/^Ends at \d+:\d\d [AP]M$/)).toBeVisible();
    fakeApi.routes[ATTEMPT_ROUTE] = buildOpenDetail(12_000);

    act(() => void store.dispatch(wentOnline()));
    await flushFrames();

    expect(screen.getByLabelText('0:12 left')).toBeVisible();
  });

  test('handing in returns to Learn', async () => {
    await restartOffline(0);

    await pressControl('All questions');
    await pressControl('Hand in anyway');

    expect(screen).toHavePathname('/learn');
  });

  test('a device clock past the deadline hides the questions and submits nothing', async () => {
    const { store } = await restartOffline(60 * MINUTE_MS);

    expect(screen.getByText('Your answers are saved. Go online to continue.')).toBeVisible();
    expect(selectUnsyncedAttempts(store.getState())).toEqual([]);
  });
});
