import type { Sound } from '@/src/data/api';
import {
  areFilesPinned,
  type CachedFiles,
  selectCachedFiles,
} from '@/src/data/media/mediaCacheSlice';
import { listDownloadUrls } from '@/src/data/sounds/clip';
import type { MediaDownload } from '@/src/hooks/useMediaDownload';
import { useAppSelector } from '@/src/hooks/useStore';

import { type Downloads, showDownloadError } from './downloads';

function countDownloadedSounds(sounds: Sound[], files: CachedFiles): number {
  return sounds.filter((sound) => areFilesPinned(files, listDownloadUrls(sound))).length;
}

export function useSoundDownloads(
  sounds: Sound[],
  { isDownloading, download, cancel }: MediaDownload,
): Downloads {
  const downloadedCount = useAppSelector((state) =>
    countDownloadedSounds(sounds, selectCachedFiles(state)),
  );
  const start = (): void => {
    download(sounds.flatMap(listDownloadUrls)).catch(showDownloadError);
  };
  return { itemCount: sounds.length, downloadedCount, isDownloading, start, cancel };
}
