import { createTestStore, educator } from '@/src/testing/testStore';

import { api } from '../../api';
import { draftChanged, selectDraft } from '../simulatorSlice';

const setup = { heartRate: 90, respRate: 18, settings: [] };
const scenario = { ...setup, id: 'scenario-1', name: 'Final exam', model: 'adult_basic' };

/** Returns the draft's setup after the server's list has changed to `scenarios`. */
async function refetchScenarios(draftSetup, scenarios) {
  const { store, fakeApi } = await createTestStore({
    user: educator,
    routes: { 'GET /scenarios': [scenario] },
  });
  const query = store.dispatch(api.endpoints.listScenarios.initiate());
  await query;
  const draft = { sourceId: scenario.id, setup: draftSetup };
  store.dispatch(draftChanged({ model: 'adult_basic', draft }));
  fakeApi.routes['GET /scenarios'] = scenarios;
  await query.refetch();
  return selectDraft(store.getState()).setup;
}

test('an unedited draft follows an update of its scenario', async () => {
  const draftSetup = await refetchScenarios(setup, [{ ...scenario, heartRate: 120 }]);

  expect(draftSetup).toEqual({ heartRate: 120, respRate: 18, settings: [] });
});

test('an edited draft ignores an update of its scenario', async () => {
  const draftSetup = await refetchScenarios({ ...setup, respRate: 30 }, [
    { ...scenario, heartRate: 120 },
  ]);

  expect(draftSetup).toEqual({ heartRate: 90, respRate: 30, settings: [] });
});

test('a draft is kept when its scenario is deleted', async () => {
  expect(await refetchScenarios(setup, [])).toEqual({ heartRate: 90, respRate: 18, settings: [] });
});
