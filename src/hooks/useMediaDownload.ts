import chunk from 'lodash/chunk';
import { useRef, useState } from 'react';

import { cacheMedia } from '@/src/data/media/mediaCache';
import { mediaPinned } from '@/src/data/media/mediaCacheSlice';

import { useAppDispatch } from './useStore';

export type MediaDownload = {
  isDownloading: boolean;
  /** Rejects at the first failure. Files that finished stay cached, so a repeat resumes. */
  download: (urls: string[]) => Promise<void>;
  /** Starts no further file. */
  cancel: () => void;
};

const CONCURRENT_DOWNLOAD_COUNT = 4;

/** Downloads files at the user's request. Unlike files that were only played, they are never evicted. */
export function useMediaDownload(): MediaDownload {
  const dispatch = useAppDispatch();
  const [isDownloading, setIsDownloading] = useState(false);
  const isCanceled = useRef(false);

  async function downloadFile(url: string): Promise<void> {
    await dispatch(cacheMedia(url));
    dispatch(mediaPinned(url));
  }

  async function downloadBatches(urls: string[]): Promise<void> {
    for (const batch of chunk(urls, CONCURRENT_DOWNLOAD_COUNT)) {
      if (isCanceled.current) return;
      await Promise.all(batch.map(downloadFile));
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
