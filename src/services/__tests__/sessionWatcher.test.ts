import { createTestStore } from '@/src/testing/testStore';

import { startSessionWatcher } from '../sessionWatcher.web';

beforeEach(() => jest.useFakeTimers());

async function storeTokenInOtherTab(token) {
  const restored = await createTestStore();
  const reload = jest.fn();
  const addEventListener = jest.fn();
  Object.assign(window, {
    addEventListener,
    location: { reload },
    localStorage: { getItem: () => JSON.stringify({ token: JSON.stringify(token) }) },
  });
  startSessionWatcher(restored);
  const [[, handleStorage]] = addEventListener.mock.calls;
  handleStorage({ key: 'bellside.session' });
  return reload;
}

test.each([
  ['signs out', null],
  ['signs in to another account', 'token-of-educator-1'],
])('reloads when another tab %s', async (_name, token) => {
  expect(await storeTokenInOtherTab(token)).toHaveBeenCalledTimes(1);
});

test('does not reload when another tab stores the same session', async () => {
  expect(await storeTokenInOtherTab('token-of-learner-1')).not.toHaveBeenCalled();
});
