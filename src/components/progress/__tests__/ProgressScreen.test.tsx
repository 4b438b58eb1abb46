import { act, fireEvent, screen } from 'expo-router/testing-library';

import { enqueueSubmission } from '@/src/data/submissions/enqueueSubmission';
import { networkError } from '@/src/testing/fakeApi';
import { pressControl } from '@/src/testing/interactions';
import { buildAssignment, buildAttempt, quiz } from '@/src/testing/lessonFixtures';
import { renderScreen } from '@/src/testing/renderScreen';
import { catalogRoutes } from '@/src/testing/soundFixtures';

import { ProgressScreen } from '../ProgressScreen';

const summary = {
  overall: { completedCount: 72, availableCount: 210, percent: 34 },
  categories: [{ category: 'cardiac', completedCount: 41, availableCount: 100, percent: 41 }],
  placement: { correctCount: 2, tryCount: 3 },
  confusions: [
    { soundId: 'aortic-stenosis', otherSoundId: 'mitral-regurgitation', missCount: 4, tryCount: 6 },
  ],
};

const startedAttempt = {
  id: 'attempt-1',
  lessonTitle: 'Breath sounds',
  lessonType: 'quiz',
  status: 'in_progress',
  startedAt: '2026-01-01T10:00:00Z',
};

const routes = {
  ...catalogRoutes,
  'GET /progress': summary,
  'GET /attempts': { items: [], nextCursor: null },
  'GET /lessons': [],
  'GET /me/assignments': [],
};

test('shows the overall progress', async () => {
  await renderScreen(<ProgressScreen />, { routes });

  expect(await screen.findByText('72 of 210 completed')).toBeVisible();
});

test('shows placement accuracy', async () => {
  await renderScreen(<ProgressScreen />, { routes });

  expect(await screen.findByText('67% on the first tap')).toBeVisible();
});

test('names the pair that the learner mixes up', async () => {
  await renderScreen(<ProgressScreen />, { routes });

  expect(await screen.findByText('vs. Mitral regurgitation')).toBeVisible();
});

test('shows an unsynced result as pending instead of in progress', async () => {
  const { store } = await renderScreen(<ProgressScreen />, {
    routes: {
      ...routes,
      'GET /attempts': { items: [startedAttempt], nextCursor: null },
      'POST /attempts': networkError,
    },
  });
  await screen.findByText('In progress');

  await act(async () => {
    const args = { submitAttemptRequest: { id: 'attempt-1', submittedAt: '2026-01-01T10:05:00Z' } };
    store.dispatch(enqueueSubmission({ endpoint: 'submitAttempt', args, title: 'Breath sounds' }));
  });

  expect(screen.getByText('Pending')).toBeVisible();
  expect(screen.queryByText('In progress')).toBeNull();
});

test('marks an assignment that passed its due date without a result', async () => {
  const assignment = {
    id: 'a',
    lessonTitle: 'Gallops',
    className: 'Year 2',
    submittedCount: 0,
    dueAt: '2020-01-01T00:00:00Z',
  };
  await renderScreen(<ProgressScreen />, {
    routes: { ...routes, 'GET /me/assignments': [assignment] },
  });

  expect(await screen.findByText('Missed')).toBeVisible();
});

test('offers Retry when nothing has loaded', async () => {
  const { fakeApi } = await renderScreen(<ProgressScreen />, {
    routes: { ...routes, 'GET /progress': networkError },
  });

  await pressControl('Retry');

  expect(fakeApi.getRequests('GET /progress')).toHaveLength(2);
});

test('an assignment that is still to do opens its lesson', async () => {
  await renderScreen(<ProgressScreen />, {
    routes: { ...routes, 'GET /me/assignments': [buildAssignment(quiz)] },
  });

  fireEvent.press(await screen.findByText('To do'));

  expect(screen).toHavePathname('/lessons/murmurs-quiz');
});

test('shows a pending result when nothing has loaded', async () => {
  const { store } = await renderScreen(<ProgressScreen />, {
    routes: { ...routes, 'GET /progress': networkError, 'POST /attempts': networkError },
  });

  await act(async () => {
    const args = { submitAttemptRequest: { id: 'attempt-1', submittedAt: '2026-01-01T10:05:00Z' } };
    store.dispatch(enqueueSubmission({ endpoint: 'submitAttempt', args, title: 'Breath sounds' }));
  });

  expect(await screen.findByText('Pending')).toBeVisible();
});

test('a submitted assignment opens its best attempt', async () => {
  const attempt = buildAttempt(quiz, {
    assignmentId: 'assignment-1',
    status: 'submitted',
    score: 80,
  });
  await renderScreen(<ProgressScreen />, {
    routes: {
      ...routes,
      'GET /attempts': { items: [attempt], nextCursor: null },
      'GET /me/assignments': [buildAssignment(quiz, { submittedCount: 1, bestScore: 80 })],
    },
  });

  await pressControl(/Nursing year 2/);

  expect(screen).toHavePathname('/attempts/attempt-1');
});

test('an assignment whose result is queued is no longer to do', async () => {
  const { store } = await renderScreen(<ProgressScreen />, {
    routes: {
      ...routes,
      'GET /me/assignments': [buildAssignment(quiz)],
      'POST /attempts': networkError,
    },
  });
  await screen.findByText('To do');

  await act(async () => {
    const args = {
      submitAttemptRequest: {
        id: 'attempt-1',
        assignmentId: 'assignment-1',
        submittedAt: '2026-01-01T10:05:00Z',
      },
    };
    store.dispatch(enqueueSubmission({ endpoint: 'submitAttempt', args, title: 'Murmurs' }));
  });

  expect(screen.queryByText('To do')).toBeNull();
});

test('asks for a connection when nothing has loaded offline', async () => {
  await renderScreen(<ProgressScreen />, {
    routes: { ...routes, 'GET /progress': networkError },
    isOnline: false,
  });

  expect(await screen.findByText('This needs a connection')).toBeVisible();
});

test('does not report an empty history when the attempts failed to load', async () => {
  await renderScreen(<ProgressScreen />, { routes: { ...routes, 'GET /attempts': networkError } });

  expect(await screen.findByText('That didn’t load')).toBeVisible();
  expect(screen.queryByText('Nothing here yet')).toBeNull();
});
