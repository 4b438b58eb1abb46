import type { ReactElement } from 'react';

import { NameSheet } from '@/src/components/shared/NameSheet';
import { ListRow, RowGroup, SectionLabel, showToast } from '@/src/components/ui';
import {
  type Scenario,
  useCreateScenarioMutation,
  useUpdateScenarioMutation,
} from '@/src/data/api';
import { modelProfiles } from '@/src/data/simulator/models';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { joinDetails } from '@/src/services/formatText';

import { summarizeSetup } from '../describeSetup';
import type { ScenarioEditor } from '../useScenarioEditor';

type Props = { editor: ScenarioEditor; onClose: () => void };

/** Saves the draft as a new scenario, or over the saved one that it started from. */
export function SaveScenarioSheet({ editor, onClose }: Props): ReactElement {
  const [createScenario] = useCreateScenarioMutation();
  const [updateScenario, { isLoading: isUpdating }] = useUpdateScenarioMutation();
  const { soundsById } = useSoundCatalog();
  const { model, setup } = editor;
  const original = editor.savedScenarios?.find(({ id }) => id === editor.source?.id);

  async function saveAsNew(name: string): Promise<void> {
    editor.loadScenario(
      await createScenario({ scenarioRequest: { name, model, ...setup } }).unwrap(),
    );
    showToast('Scenario saved');
  }

  async function replaceOriginal({ id, name }: Scenario): Promise<void> {
    await updateScenario({ scenarioId: id, scenarioRequest: { name, model, ...setup } }).unwrap();
    showToast('Scenario saved');
  }

  return (
    <NameSheet
      title="Save scenario"
      submitLabel="Save as new"
      noun="scenario"
      hint={joinDetails([modelProfiles[model].name, summarizeSetup(setup, soundsById)])}
      showsActionsFirst
      onSubmit={saveAsNew}
      onClose={onClose}
      renderActions={(runAction) =>
        original &&
        editor.isEdited && (
          <>
            <RowGroup>
              <ListRow
                icon="content-save-outline"
                title="Update the original"
                detail={original.name}
                hidesChevron
                disabled={isUpdating}
                onPress={() => runAction(replaceOriginal(original))}
              />
            </RowGroup>
            <SectionLabel>Or keep both</SectionLabel>
          </>
        )
      }
    />
  );
}
