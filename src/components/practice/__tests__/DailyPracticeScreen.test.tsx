import { act, screen, waitFor } from 'expo-router/testing-library';

import { wentOnline } from '@/src/data/connectivitySlice';
import { selectPracticeSession } from '@/src/data/practice/practiceSlice';
import { selectSubmissions } from '@/src/data/submissions/submissionSelectors';
import { networkError } from '@/src/testing/fakeApi';
import { pressControl } from '@/src/testing/interactions';
import { renderScreen } from '@/src/testing/renderScreen';
import { catalogRoutes } from '@/src/testing/soundFixtures';

import { DailyPracticeScreen } from '../DailyPracticeScreen';

const item = {
  id: 'item-1',
  soundId: 'aortic-stenosis',
  clip: { soundId: 'aortic-stenosis', seed: 7 },
  choiceSoundIds: ['mitral-regurgitation', 'aortic-stenosis'],
};

function renderPractice({ newSoundIds = [], answerResponse = null } = {}) {
  return renderScreen(<DailyPracticeScreen />, {
    routes: {
      ...catalogRoutes,
      'GET /practice/round': { dueCount: 1, newSoundIds, items: [item] },
      'POST /practice/answers': answerResponse,
    },
  });
}

async function chooseAnswer(title) {
  await pressControl(new RegExp(title), 'radio');
  await pressControl('Check');
}

test('teaches a new finding before asking about it', async () => {
  await renderPractice({ newSoundIds: ['aortic-stenosis'] });
  await screen.findByText('Learn this sound');

  await pressControl('Continue');

  expect(screen.getByText('What do you hear?')).toBeVisible();
});

test('sends the chosen sound', async () => {
  const { fakeApi } = await renderPractice();

  await chooseAnswer('Mitral regurgitation');

  await waitFor(() => expect(fakeApi.getRequests('POST /practice/answers')).toHaveLength(1));
  expect(fakeApi.getRequests('POST /practice/answers')[0].body).toMatchObject({
    id: 'item-1',
    soundId: 'aortic-stenosis',
    chosenSoundId: 'mitral-regurgitation',
  });
});

test('stores the answer for a later resume', async () => {
  const { store } = await renderPractice();

  await chooseAnswer('Aortic stenosis');

  expect(selectPracticeSession(store.getState()).chosenSoundIds).toEqual({
    'item-1': 'aortic-stenosis',
  });
});

test('finishes without a network and keeps the answer queued', async () => {
  const { store } = await renderPractice({ answerResponse: networkError });
  await chooseAnswer('Aortic stenosis');

  await pressControl('Finish');

  expect(screen.getByText('Round complete')).toBeVisible();
  expect(selectSubmissions(store.getState())).toHaveLength(1);
});

test('plans no next round while an answer is pending', async () => {
  const { fakeApi } = await renderPractice({ answerResponse: networkError });
  await chooseAnswer('Aortic stenosis');

  await pressControl('Finish');

  expect(fakeApi.getRequests('GET /practice/round')).toHaveLength(1);
});

test('plans the next round once the answers have synced', async () => {
  const { fakeApi } = await renderPractice();
  await chooseAnswer('Aortic stenosis');

  await pressControl('Finish');

  await waitFor(() => expect(fakeApi.getRequests('GET /practice/round')).toHaveLength(2));
});

test('offline without a stored round, loads one on reconnection', async () => {
  const { store, fakeApi } = await renderScreen(<DailyPracticeScreen />, {
    routes: { ...catalogRoutes, 'GET /practice/round': networkError },
    isOnline: false,
  });
  await screen.findByText('This needs a connection');

  fakeApi.routes['GET /practice/round'] = { dueCount: 1, newSoundIds: [], items: [item] };
  act(() => void store.dispatch(wentOnline()));

  expect(await screen.findByText('What do you hear?')).toBeVisible();
});
