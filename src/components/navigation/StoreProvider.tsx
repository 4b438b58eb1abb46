import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { restoreStore, type RestoredStore } from '@/src/data/store';
import { ignoreInterruptedPlay } from '@/src/services/audio/interruptedPlay';
import { startConnectivityMonitor } from '@/src/services/connectivity';
import { startSessionWatcher } from '@/src/services/sessionWatcher';
import { startSubmissionSender } from '@/src/services/submissionSender';

import { useWriteFailureToast } from './useWriteFailureToast';

type Props = { children: ReactNode };

/** Renders its children once the stored state has been read, and runs the background services. */
export function StoreProvider({ children }: Props): ReactElement | null {
  const [restored, setRestored] = useState<RestoredStore>();

  useEffect(() => {
    void restoreStore().then(setRestored);
  }, []);
  useEffect(() => restored && startConnectivityMonitor(restored.store), [restored]);
  useEffect(() => restored && startSubmissionSender(restored), [restored]);
  useEffect(() => restored && startSessionWatcher(restored), [restored]);
  useEffect(() => ignoreInterruptedPlay(), []);
  useWriteFailureToast();

  return restored ? <Provider store={restored.store}>{children}</Provider> : null;
}
