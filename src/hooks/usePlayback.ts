import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { cacheMedia } from '@/src/data/media/mediaCache';
import { selectCachedFiles } from '@/src/data/media/mediaCacheSlice';
import { markSoundHeard } from '@/src/data/sounds/listeningSlice';
import {
  PlaybackController,
  type PlaybackSettings,
  type PlaybackState,
} from '@/src/services/audio/PlaybackController';

import { useAppDispatch, useAppSelector } from './useStore';

export type Playback = PlaybackState &
  Pick<PlaybackController, 'play' | 'select' | 'toggle' | 'preload' | 'pause' | 'seek' | 'stop'> & {
    /** In seconds. Advances on the UI thread without rendering. */
    position: SharedValue<number>;
  };

/**
 * Creates a player that caches what it plays and reports listening progress. It pauses when another
 * player starts or its screen loses focus. The returned functions never change.
 */
export function usePlayback({ loop = false, speed = 1 }: Partial<PlaybackSettings> = {}): Playback {
  const dispatch = useAppDispatch();
  const [controller] = useState(
    () =>
      new PlaybackController({
        getLocalUri: (url) => dispatch(cacheMedia(url)),
        onSoundHeard: (soundId) => dispatch(markSoundHeard(soundId)),
      }),
  );
  const state = useSyncExternalStore(controller.subscribe, controller.getState);
  const isFileMissing = useAppSelector(
    (rootState) => state.clip !== undefined && !selectCachedFiles(rootState)[state.clip.audioUrl],
  );

  useEffect(() => controller.configure({ loop, speed }), [controller, loop, speed]);
  useEffect(() => {
    if (isFileMissing) controller.handleMissingFile();
  }, [controller, isFileMissing]);
  useEffect(() => controller.stop, [controller]);
  useFocusEffect(useCallback(() => controller.pause, [controller]));

  const { play, select, toggle, preload, pause, seek, stop, playhead } = controller;
  return {
    ...state,
    play,
    select,
    toggle,
    preload,
    pause,
    seek,
    stop,
    position: playhead.position,
  };
}
