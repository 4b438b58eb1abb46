import { createSelector, createSlice, original } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import { z } from 'zod';

import { api, type AuscultationSite, type Sound } from '../api';
import { persistSlice } from '../persistSlice';
import { createResponseSchema } from '../responseSchema';

/** A list is null until its first response. */
type SoundCatalogState = { sounds: Sound[] | null; sites: AuscultationSite[] | null };

const initialState: SoundCatalogState = { sounds: null, sites: null };

const soundCatalogSlice = createSlice({
  name: 'soundCatalog',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addMatcher(api.endpoints.listSounds.matchFulfilled, (state, { payload }) => {
        // An unchanged catalog keeps its identity, so it is not stored and indexed again.
        if (!isEqual(original(state)?.sounds, payload)) state.sounds = payload;
      })
      .addMatcher(api.endpoints.listSites.matchFulfilled, (state, { payload }) => {
        state.sites = payload;
      });
  },
  selectors: { selectSounds: (state) => state.sounds, selectSites: (state) => state.sites },
});

export const { selectSounds, selectSites } = soundCatalogSlice.selectors;

/** It has no prototype, because an ID from a URL can be any word, such as `constructor`. */
export const selectSoundsById = createSelector(
  [selectSounds],
  (sounds): Partial<Record<string, Sound>> => Object.setPrototypeOf(keyBy(sounds, 'id'), null),
);

/** Both manikins have the same site IDs, names and landmarks; use `selectSites` for coordinates. */
export const selectSitesById = createSelector(
  [selectSites],
  (sites): Partial<Record<string, AuscultationSite>> => keyBy(sites, 'id'),
);

export const soundCatalogReducer = persistSlice(soundCatalogSlice, {
  schema: z.object({
    sounds: z.array(createResponseSchema<Sound>()).nullable(),
    sites: z.array(createResponseSchema<AuscultationSite>()).nullable(),
  }),
});
