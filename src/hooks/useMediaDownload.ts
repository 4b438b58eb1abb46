import chunk from 'lodash/chunk';
import { useRef, useState } from 'react';

import { cacheMedia } from '@/src/data/media/mediaCache';

import { useAppDispatch } from './useStore';

export type MediaDownload = {
  isDownloading: boolean;
  /** Rejects at the first failure. Files that finished stay cached, so a repeat resumes. */
  download: (urls: string[]) => Promise<void>;
  /** Starts no further file. */
  cancel: () => void;
};

const CONCURRENT_DOWNLOAD_COUNT = 4;

export function useMediaDownload(): MediaDownload {
  const dispatch = useAppDispatch();
  const [isDownloading, setIsDownloading] = useState(false);
  const isCanceled = useRef(false);

  async function downloadBatches(urls: string[]): Promise<void> {
    for (const batch of chunk(urls, CONCURRENT_DOWNLOAD_COUNT)) {
      if (isCanceled.current) return;
      await Promise.all(batch.map((url) => dispatch(cacheMedia(url))));
    }
  }

  return {
    isDownloading,
    download: (urls) => {
      isCanceled.current = false;
      setIsDownloading(true);
      return downloadBatches(urls).finally(() => setIsDownloading(false));
    },
    cancel: () => {
      isCanceled.current = true;
    },
  };
}
