import type { Sound } from '@/src/data/api';
import {
  areFilesPinned,
  type CachedFiles,
  selectCachedFiles,
} from '@/src/data/media/mediaCacheSlice';
import { listDownloadUrls } from '@/src/data/sounds/clip';
import { useMediaDownload } from '@/src/hooks/useMediaDownload';
import { useAppSelector } from '@/src/hooks/useStore';

import { type Downloads, showDownloadError } from './downloads';

function countDownloadedSounds(sounds: Sound[], files: CachedFiles): number {
  return sounds.filter((sound) => areFilesPinned(files, listDownloadUrls(sound))).length;
}

export function useSoundDownloads(sounds: Sound[]): Downloads {
  const { isDownloading, download, cancel } = useMediaDownload();
  const downloadedCount = useAppSelector((state) =>
    countDownloadedSounds(sounds, selectCachedFiles(state)),
  );
  const start = (): void => {
    download(sounds.flatMap(listDownloadUrls)).catch(showDownloadError);
  };
  return { itemCount: sounds.length, downloadedCount, isDownloading, start, cancel };
}
