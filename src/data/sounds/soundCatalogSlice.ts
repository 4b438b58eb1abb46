import { createSelector, createSlice } from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy';
import { z } from 'zod';

import { api, type AuscultationSite, type Sound } from '../api';
import { persistSlice } from '../persistSlice';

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
        state.sounds = payload;
      })
      .addMatcher(api.endpoints.listSites.matchFulfilled, (state, { payload }) => {
        state.sites = payload;
      });
  },
  selectors: { selectSounds: (state) => state.sounds, selectSites: (state) => state.sites },
});

export const { selectSounds, selectSites } = soundCatalogSlice.selectors;

export const selectSoundsById = createSelector(
  [selectSounds],
  (sounds): Partial<Record<string, Sound>> => keyBy(sounds, 'id'),
);

/** Both manikins have the same site IDs, names and landmarks; use `selectSites` for coordinates. */
export const selectSitesById = createSelector(
  [selectSites],
  (sites): Partial<Record<string, AuscultationSite>> => keyBy(sites, 'id'),
);

// The lists are copies of server responses: when their type changes, add a migration that drops them.
const recordSchema = z.object({ id: z.string() });
const isRecord = (value: unknown): boolean => recordSchema.safeParse(value).success;

export const soundCatalogReducer = persistSlice(soundCatalogSlice, {
  schema: z.object({
    sounds: z.array(z.custom<Sound>(isRecord)).nullable(),
    sites: z.array(z.custom<AuscultationSite>(isRecord)).nullable(),
  }),
});
