import intersection from 'lodash/intersection';

import type { Scenario, SimulatorModel } from '@/src/data/api';
import { modelProfiles } from '@/src/data/simulator/models';
import { listPresets, type Preset } from '@/src/data/simulator/presets';
import {
  compareSetups,
  restrictSetup,
  type Setup,
  type SetupChanges,
} from '@/src/data/simulator/setup';
import {
  draftChanged,
  selectDraft,
  selectModel,
  selectScenarios,
} from '@/src/data/simulator/simulatorSlice';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import type { ConnectionState } from '@/src/services/simulator/SimulatorConnection';

export type ScenarioEditor = {
  model: SimulatorModel;
  presets: Preset[];
  /** Those of this model only. Null until the device has a copy. */
  savedScenarios: Scenario[] | null;
  /** The model's sites, less any that the connected manikin does not report. */
  siteIds: string[];
  /** What the draft started from. Undefined once that scenario is deleted. */
  source: Preset | undefined;
  isEdited: boolean;
  name: string;
  setup: Setup;
  /** What the connected manikin is playing, and how the draft differs. Null if nothing is. */
  playing: Setup | null;
  unsentChanges: SetupChanges | null;
  changeSetup: (setup: Setup) => void;
  loadScenario: (scenario: Preset) => void;
  /** Like `changeSetup`, but selects the scenario that equals `setup`, if there is one. */
  adoptSetup: (setup: Setup) => void;
};

/** Orders "Station 2" before "Station 10". */
function compareNames(first: Scenario, second: Scenario): number {
  return first.name.localeCompare(second.name, 'en-US', { numeric: true });
}

/** The draft that Send transmits. Each model has its own, which survives a restart. */
export function useScenarioEditor(connectionState: ConnectionState): ScenarioEditor {
  const dispatch = useAppDispatch();
  const model = useAppSelector(selectModel);
  const allScenarios = useAppSelector(selectScenarios);
  const presets = listPresets(model);
  const draft = useAppSelector(selectDraft) ?? { sourceId: presets[0].id, setup: presets[0] };

  const savedScenarios =
    allScenarios?.filter((scenario) => scenario.model === model).sort(compareNames) ?? null;
  const scenarios = [...(savedScenarios ?? []), ...presets];
  const source = scenarios.find(({ id }) => id === draft.sourceId);
  const isEdited = !source || compareSetups(source, draft.setup).count > 0;

  const manikin = connectionState.status === 'connected' ? connectionState : undefined;
  const modelSiteIds = modelProfiles[model].siteIds;
  const siteIds = intersection(modelSiteIds, manikin?.siteIds ?? modelSiteIds);
  const playing = manikin?.playing ?? null;

  function storeDraft(sourceId: string, setup: Setup): void {
    dispatch(
      draftChanged({ model, draft: { sourceId, setup: restrictSetup(setup, modelSiteIds) } }),
    );
  }

  function adoptSetup(setup: Setup): void {
    const match = scenarios.find((scenario) => compareSetups(scenario, setup).count === 0);
    storeDraft(match?.id ?? draft.sourceId, setup);
  }

  return {
    model,
    presets,
    savedScenarios,
    siteIds,
    source,
    isEdited,
    name: source ? `${source.name}${isEdited ? ' (edited)' : ''}` : 'Unsaved scenario',
    setup: restrictSetup(draft.setup, modelSiteIds),
    playing,
    unsentChanges: playing && compareSetups(playing, restrictSetup(draft.setup, siteIds)),
    changeSetup: (setup) => storeDraft(draft.sourceId, setup),
    loadScenario: (scenario) => storeDraft(scenario.id, scenario),
    adoptSetup,
  };
}
