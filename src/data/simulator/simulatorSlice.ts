import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import { z } from 'zod';

import { api, type Scenario, type SimulatorModel } from '../api';
import { persistSlice } from '../persistSlice';
import { createResponseSchema } from '../responseSchema';
import { SIMULATOR_MODELS } from './models';
import { compareSetups, setupSchema } from './setup';

const modelSchema = z.enum(SIMULATOR_MODELS);
const deviceSchema = z.object({ host: z.string(), name: z.string(), model: modelSchema });
/** `sourceId` names the preset or saved scenario that the draft started from. */
const draftSchema = z.object({ sourceId: z.string(), setup: setupSchema });

const stateSchema = z.object({
  /** Most recently connected first. */
  devices: z.array(deviceSchema),
  /** The manikin to connect to when the screen opens. */
  activeHost: z.string().nullable(),
  model: modelSchema,
  drafts: z.partialRecord(modelSchema, draftSchema),
  /** Null until the first response. */
  scenarios: z.array(createResponseSchema<Scenario>()).nullable(),
});

type SimulatorDevice = z.infer<typeof deviceSchema>;
type Draft = z.infer<typeof draftSchema>;

const initialState: z.infer<typeof stateSchema> = {
  devices: [],
  activeHost: null,
  model: 'adult_basic',
  drafts: {},
  scenarios: null,
};

/** Gives `draft` its source's setup in `next`, unless it differs from that source in `previous`. */
function updateUneditedDraft(draft: Draft, previous: Scenario[], next: Scenario[]): void {
  const previousSource = previous.find(({ id }) => id === draft.sourceId);
  const nextSource = next.find(({ id }) => id === draft.sourceId);
  if (previousSource && nextSource && compareSetups(previousSource, draft.setup).count === 0) {
    const { heartRate, respRate, settings } = nextSource;
    draft.setup = { heartRate, respRate, settings };
  }
}

const { listScenarios, createScenario, updateScenario, deleteScenario } = api.endpoints;

const simulatorSlice = createSlice({
  name: 'simulator',
  initialState,
  reducers: {
    deviceConnected(state, { payload: device }: PayloadAction<SimulatorDevice>) {
      state.devices = unionBy([device], state.devices, 'host');
      state.activeHost = device.host;
      state.model = device.model;
    },
    deviceDisconnected(state) {
      state.activeHost = null;
    },
    deviceForgotten(state, { payload: host }: PayloadAction<string>) {
      state.devices = state.devices.filter((device) => device.host !== host);
      if (state.activeHost === host) state.activeHost = null;
    },
    modelSelected(state, { payload: model }: PayloadAction<SimulatorModel>) {
      state.model = model;
    },
    draftChanged(state, { payload }: PayloadAction<{ model: SimulatorModel; draft: Draft }>) {
      state.drafts[payload.model] = payload.draft;
    },
  },
  // Mutations update the stored list at once, because the connection may end before the refetch.
  extraReducers: (builder) => {
    builder
      .addMatcher(listScenarios.matchFulfilled, (state, { payload }) => {
        for (const draft of Object.values(state.drafts)) {
          updateUneditedDraft(draft, state.scenarios ?? [], payload);
        }
        state.scenarios = payload;
      })
      .addMatcher(
        isAnyOf(createScenario.matchFulfilled, updateScenario.matchFulfilled),
        (state, { payload }) => {
          const scenarios = unionBy([payload], state.scenarios, 'id');
          state.scenarios = sortBy(scenarios, ({ name }) => name.toLowerCase());
        },
      )
      .addMatcher(deleteScenario.matchFulfilled, (state, { meta }) => {
        const { scenarioId } = meta.arg.originalArgs;
        state.scenarios &&= state.scenarios.filter(({ id }) => id !== scenarioId);
      });
  },
  selectors: {
    selectDevices: (state) => state.devices,
    selectActiveHost: (state) => state.activeHost,
    selectModel: (state) => state.model,
    selectDraft: (state) => state.drafts[state.model],
    selectScenarios: (state) => state.scenarios,
  },
});

export const { deviceConnected, deviceDisconnected, deviceForgotten, modelSelected, draftChanged } =
  simulatorSlice.actions;
export const { selectDevices, selectActiveHost, selectModel, selectDraft, selectScenarios } =
  simulatorSlice.selectors;

export const simulatorReducer = persistSlice(simulatorSlice, { schema: stateSchema });
