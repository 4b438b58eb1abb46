import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { useVideoCatalog } from '@/src/hooks/useVideoCatalog';

import type { MediaCatalog } from './lessonMedia';

/** Returns what resolves a lesson's references to files, or undefined until the device has it all. */
export function useMediaCatalog(): MediaCatalog | undefined {
  const { soundsById, sites, status: soundStatus } = useSoundCatalog();
  const { videos, status: videoStatus } = useVideoCatalog();
  const isReady = soundStatus === 'ready' && videoStatus === 'ready';
  return isReady ? { soundsById, sites, videos } : undefined;
}
