import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { persistSlice } from './persistSlice';

const preferencesSchema = z.object({
  sex: z.enum(['male', 'female']),
  showsAnatomy: z.boolean(),
  showsPlacementHints: z.boolean(),
});

export type ManikinPreferences = z.infer<typeof preferencesSchema>;

const initialState: ManikinPreferences = {
  sex: 'male',
  showsAnatomy: true,
  showsPlacementHints: false,
};

const manikinSlice = createSlice({
  name: 'manikin',
  initialState,
  reducers: {
    manikinPreferencesChanged(state, { payload }: PayloadAction<Partial<ManikinPreferences>>) {
      Object.assign(state, payload);
    },
  },
});

export const { manikinPreferencesChanged } = manikinSlice.actions;
export const selectManikinPreferences = manikinSlice.selectSlice;
export const manikinReducer = persistSlice(manikinSlice, { schema: preferencesSchema });
