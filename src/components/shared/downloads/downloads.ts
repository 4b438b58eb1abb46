import { showToast } from '@/src/components/ui';

/** The download state of a set of items, each of which has one or more files. */
export type Downloads = {
  itemCount: number;
  downloadedCount: number;
  isDownloading: boolean;
  start: () => void;
  cancel: () => void;
};

export function showDownloadError(): void {
  showToast('The download stopped. Check your connection and free space, then try again.', 'error');
}
