import throttle from 'lodash/throttle';
import { useEffect } from 'react';

import { showToast } from '@/src/components/ui';
import { subscribeToWriteFailures } from '@/src/storage/writeFailures';

const MESSAGE =
  'Your work couldn’t be saved on this device. Free up space before closing Bellside.';
const MIN_INTERVAL_MS = 60_000;

/** Tells the user when stored state cannot be written, which usually means that storage is full. */
export function useWriteFailureToast(): void {
  useEffect(
    () =>
      subscribeToWriteFailures(
        throttle(() => showToast(MESSAGE, 'error'), MIN_INTERVAL_MS, { trailing: false }),
      ),
    [],
  );
}
