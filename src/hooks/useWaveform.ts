import { useEffect, useState } from 'react';

import type { Waveform } from '@/src/data/api';
import { loadWaveform } from '@/src/data/media/loadWaveform';

import { useIsOnline } from './useIsOnline';
import { useAppDispatch } from './useStore';

/**
 * Loads a waveform through the media cache. The previous one stays while another loads. Undefined
 * at first and after a failure, which is retried on reconnection or when `retryKey` changes.
 */
export function useWaveform(url: string | undefined, retryKey?: unknown): Waveform | undefined {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [waveform, setWaveform] = useState<Waveform>();

  useEffect(() => {
    if (url === undefined) return;
    let isCurrent = true;
    dispatch(loadWaveform(url))
      .catch(() => undefined)
      .then((result) => isCurrent && setWaveform(result));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, url, isOnline, retryKey]);

  return url === undefined ? undefined : waveform;
}
