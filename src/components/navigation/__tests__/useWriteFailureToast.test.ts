import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { enqueueResult } from '@/src/testing/submissions';
import { createTestStore } from '@/src/testing/testStore';

import { useWriteFailureToast } from '../useWriteFailureToast';

beforeEach(() => jest.useFakeTimers());

test('tells the user when a result cannot be stored', async () => {
  // redux-persist logs the failure.
  jest.spyOn(console, 'error').mockImplementation();
  const { store, persistor } = await createTestStore();
  await persistor.flush();
  renderHook(useWriteFailureToast);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));

  enqueueResult(store, 's3-gallop');
  await persistor.flush();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining('couldn’t be saved on this device'),
  );
});
