import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { api } from '../api';
import { enqueueCompletion, mergeCompletedIds } from '../completedItems';
import { persistSlice } from '../persistSlice';
import type { AppThunk } from '../store';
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
      state.heardSoundIds = mergeCompletedIds(state.heardSoundIds, payload, 'sound');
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
      enqueueCompletion({ itemType: 'sound', itemId: soundId }, `Listened to ${sound.title}`),
    );
  };
}

export const listeningReducer = persistSlice(listeningSlice, {
  schema: z.object({ heardSoundIds: z.array(z.string()), isSpeakerHintDismissed: z.boolean() }),
});
