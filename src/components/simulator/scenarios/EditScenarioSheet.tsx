import { type ReactElement, useState } from 'react';

import { MAX_NAME_LENGTH, NameSheet } from '@/src/components/shared/NameSheet';
import { ConfirmDialog, ListRow, RowGroup } from '@/src/components/ui';
import {
  type Scenario,
  useCreateScenarioMutation,
  useDeleteScenarioMutation,
  useUpdateScenarioMutation,
} from '@/src/data/api';

type Props = { scenario: Scenario; onClose: () => void };

const COPY_SUFFIX = ' copy';

/** Renames, duplicates or deletes a saved scenario. */
export function EditScenarioSheet({ scenario, onClose }: Props): ReactElement {
  const [createScenario, { isLoading: isDuplicating }] = useCreateScenarioMutation();
  const [updateScenario] = useUpdateScenarioMutation();
  const [deleteScenario, { isLoading: isDeleting }] = useDeleteScenarioMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const { id: scenarioId, ownerId, ...request } = scenario;
  // Counts code points, as the server does, so that no surrogate pair is split.
  const copyName =
    [...scenario.name].slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length).join('') + COPY_SUFFIX;

  return (
    <NameSheet
      title="Edit scenario"
      submitLabel="Rename"
      noun="scenario"
      initialName={scenario.name}
      onSubmit={(name) =>
        updateScenario({ scenarioId, scenarioRequest: { ...request, name } }).unwrap()
      }
      onClose={onClose}
      renderActions={(runAction) => (
        <>
          <RowGroup>
            <ListRow
              icon="content-copy"
              title="Duplicate"
              hidesChevron
              disabled={isDuplicating}
              onPress={() =>
                runAction(
                  createScenario({ scenarioRequest: { ...request, name: copyName } }).unwrap(),
                )
              }
            />
            <ListRow
              icon="delete-outline"
              title="Delete"
              destructive
              disabled={isDeleting}
              onPress={() => setIsConfirming(true)}
            />
          </RowGroup>
          <ConfirmDialog
            visible={isConfirming}
            title={`Delete ${scenario.name}?`}
            message="It will be gone from all your devices. This can’t be undone."
            confirmLabel="Delete scenario"
            destructive
            onConfirm={() => {
              setIsConfirming(false);
              void runAction(deleteScenario({ scenarioId }).unwrap());
            }}
            onCancel={() => setIsConfirming(false)}
          />
        </>
      )}
    />
  );
}
