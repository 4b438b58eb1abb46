import { showToast } from '@/src/components/ui';
import type { Sound } from '@/src/data/api';
import { type CachedFiles, selectCachedFiles } from '@/src/data/media/mediaCacheSlice';
import { listDownloadUrls } from '@/src/data/sounds/clip';
import { useMediaDownload } from '@/src/hooks/useMediaDownload';
import { useAppSelector } from '@/src/hooks/useStore';

type SoundDownloads = {
  downloadedCount: number;
  isDownloading: boolean;
  start: () => void;
  cancel: () => void;
};

function countDownloadedSounds(sounds: Sound[], files: CachedFiles): number {
  return sounds.filter((sound) => listDownloadUrls(sound).every((url) => url in files)).length;
}

export function useSoundDownloads(sounds: Sound[]): SoundDownloads {
  const { isDownloading, download, cancel } = useMediaDownload();
  const downloadedCount = useAppSelector((state) =>
    countDownloadedSounds(sounds, selectCachedFiles(state)),
  );
  const start = (): void => {
    download(sounds.flatMap(listDownloadUrls)).catch(() =>
      showToast(
        'The download stopped. Check your connection and free space, then try again.',
        'error',
      ),
    );
  };
  return { downloadedCount, isDownloading, start, cancel };
}
