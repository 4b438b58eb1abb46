import { type ReactElement, useState } from 'react';

import { DiscardDialog } from '@/src/components/shared/DiscardDialog';
import {
  Banner,
  Icon,
  IconButton,
  ListRow,
  PagedRowGroup,
  RowGroup,
  SectionLabel,
  SkeletonRows,
} from '@/src/components/ui';
import { type Scenario, useListScenariosQuery } from '@/src/data/api';
import { getErrorMessage } from '@/src/data/errorMessages';
import type { Preset } from '@/src/data/simulator/presets';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';

import { summarizeSetup } from '../describeSetup';
import type { ScenarioEditor } from '../useScenarioEditor';

type Props = { editor: ScenarioEditor; onSave: () => void; onEdit: (scenario: Scenario) => void };

export function ScenarioList({ editor, onSave, onEdit }: Props): ReactElement {
  const isOnline = useIsOnline();
  const { soundsById } = useSoundCatalog();
  const { error, isFetching, refetch } = useListScenariosQuery();
  const [requestedScenario, setRequestedScenario] = useState<Preset | null>(null);
  const { savedScenarios } = editor;

  function loadScenario(scenario: Preset): void {
    setRequestedScenario(null);
    editor.loadScenario(scenario);
  }

  function renderRow(scenario: Preset, action?: ReactElement): ReactElement {
    const isLoaded = scenario.id === editor.source?.id;
    return (
      <ListRow
        key={scenario.id}
        title={isLoaded ? editor.name : scenario.name}
        detail={summarizeSetup(isLoaded ? editor.setup : scenario, soundsById)}
        leading={
          isLoaded ? (
            <Icon name="radiobox-marked" tone="brand" label="Selected" />
          ) : (
            <Icon name="radiobox-blank" tone="secondary" />
          )
        }
        hidesChevron
        trailingAction={action}
        onPress={() => (editor.isEdited ? setRequestedScenario : loadScenario)(scenario)}
      />
    );
  }

  return (
    <>
      <SectionLabel>Your scenarios</SectionLabel>
      {!savedScenarios && error && !isFetching && (
        <Banner
          family="error"
          title="Your scenarios didn’t load"
          message={getErrorMessage(error)}
          action={{ label: 'Retry', onPress: refetch }}
        />
      )}
      {!savedScenarios && isFetching && <SkeletonRows rowCount={1} />}
      {savedScenarios && (
        <PagedRowGroup>
          {[
            <ListRow
              key="save"
              leading={<Icon name="plus" tone="brand" />}
              title="Save current settings"
              detail={
                savedScenarios.length === 0
                  ? 'Adjust a preset, then keep it as your own'
                  : undefined
              }
              hidesChevron
              disabled={!isOnline}
              onPress={onSave}
            />,
            ...savedScenarios.map((scenario) =>
              renderRow(
                scenario,
                <IconButton
                  icon="dots-horizontal"
                  tone="secondary"
                  label={`Options for ${scenario.name}`}
                  disabled={!isOnline}
                  onPress={() => onEdit(scenario)}
                />,
              ),
            ),
          ]}
        </PagedRowGroup>
      )}

      <SectionLabel>Presets</SectionLabel>
      <RowGroup>{editor.presets.map((preset) => renderRow(preset))}</RowGroup>

      {requestedScenario && (
        <DiscardDialog
          visible
          message={`${editor.name} isn’t saved. Opening ${requestedScenario.name} replaces it.`}
          confirmLabel="Discard and open"
          onConfirm={() => loadScenario(requestedScenario)}
          onCancel={() => setRequestedScenario(null)}
        />
      )}
    </>
  );
}
