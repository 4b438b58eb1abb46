import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';

import { useIsOnline } from '@/src/hooks/useIsOnline';
import {
  VideoController,
  type VideoOptions,
  type VideoState,
} from '@/src/services/video/VideoController';

/** Loads the video of the first render's `options`, and pauses it when its screen loses focus. */
export function useVideoController(options: VideoOptions): [VideoState, VideoController] {
  const [controller] = useState(() => new VideoController(options));
  const isOnline = useIsOnline();

  useEffect(() => {
    void controller.load();
    return controller.release;
  }, [controller]);
  useEffect(() => {
    if (isOnline && controller.getState().status === 'error') void controller.load();
  }, [controller, isOnline]);
  useFocusEffect(useCallback(() => controller.pause, [controller]));

  return [useSyncExternalStore(controller.subscribe, controller.getState), controller];
}
