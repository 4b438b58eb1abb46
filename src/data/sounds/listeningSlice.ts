import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import union from 'lodash/union';
import { z } from 'zod';

import { api } from '../api';
import { persistSlice } from '../persistSlice';
import type { AppThunk } from '../store';
import { enqueueSubmission } from '../submissions/enqueueSubmission';
import { selectSoundsById } from './soundCatalogSlice';

const listeningSlice = createSlice({
  name: 'listening',
  initialState: { heardSoundIds: [] as string[], isSpeakerHintDismissed: false },
  reducers: {
    soundHeard(state, { payload: soundId }: PayloadAction<string>) {
      state.heardSoundIds.push(soundId);
    },
    speakerHintDismissed(state) {
      state.isSpeakerHintDismissed = true;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(api.endpoints.listCompletedItems.matchFulfilled, (state, { payload }) => {
      const completedSounds = payload.filter((item) => item.itemType === 'sound');
      // The union keeps sounds whose progress is still in the offline queue.
      state.heardSoundIds = union(
        state.heardSoundIds,
        completedSounds.map((item) => item.itemId),
      );
    });
  },
  selectors: {
    selectHeardSoundIds: (state) => state.heardSoundIds,
    selectIsSpeakerHintDismissed: (state) => state.isSpeakerHintDismissed,
  },
});

export const { speakerHintDismissed } = listeningSlice.actions;
export const { selectHeardSoundIds, selectIsSpeakerHintDismissed } = listeningSlice.selectors;

export function markSoundHeard(soundId: string): AppThunk {
  return (dispatch, getState) => {
    const sound = selectSoundsById(getState())[soundId];
    if (!sound || selectHeardSoundIds(getState()).includes(soundId)) return;
    dispatch(listeningSlice.actions.soundHeard(soundId));
    dispatch(
      enqueueSubmission({
        endpoint: 'completeItem',
        args: { progressItem: { itemType: 'sound', itemId: soundId } },
        title: `Listened to ${sound.title}`,
        key: `sound:${soundId}`,
      }),
    );
  };
}

export const listeningReducer = persistSlice(listeningSlice, {
  schema: z.object({ heardSoundIds: z.array(z.string()), isSpeakerHintDismissed: z.boolean() }),
});
