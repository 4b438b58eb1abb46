import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';

import { Button, ListRow, RowGroup, SectionLabel, Sheet } from '@/src/components/ui';
import { findSetting } from '@/src/data/simulator/setup';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import type { NamedSetup } from '@/src/services/simulator/protocol';

import { describeRates, describeSetting, rateLabels } from '../describeSetup';
import type { ScenarioEditor } from '../useScenarioEditor';

type Props = { playing: NamedSetup; editor: ScenarioEditor; onClose: () => void };

export function PlayingSheet({ playing, editor, onClose }: Props): ReactElement {
  const { soundsById, sitesById } = useSoundCatalog();
  const { setup, unsentChanges } = editor;

  /** Renders one row for each group of `siteIds` that share a description. */
  function renderSiteRows(siteIds: string[], describe: (siteId: string) => string): ReactElement[] {
    return Object.entries(groupBy(siteIds, describe)).map(([description, groupSiteIds]) => (
      <ListRow
        key={description}
        title={description}
        detail={groupSiteIds.flatMap((id) => sitesById[id]?.shortName ?? []).join(', ')}
      />
    ));
  }

  return (
    <Sheet visible title={playing.name} onClose={onClose}>
      {unsentChanges && unsentChanges.count > 0 && (
        <>
          <SectionLabel>Unsent changes</SectionLabel>
          <RowGroup>
            {unsentChanges.rateNames.map((name) => (
              <ListRow
                key={name}
                title={`${rateLabels[name]} ${setup[name]}`}
                detail={`Playing ${playing[name]}`}
              />
            ))}
            {renderSiteRows(unsentChanges.siteIds, (siteId) =>
              describeSetting(findSetting(setup, siteId), soundsById),
            )}
          </RowGroup>
          <Button
            label="Discard unsent changes"
            variant="secondary"
            onPress={() => editor.adoptSetup(playing)}
          />
        </>
      )}
      <SectionLabel>{`Playing · ${describeRates(playing)}`}</SectionLabel>
      <RowGroup>
        {renderSiteRows(
          playing.settings.map(({ siteId }) => siteId),
          (siteId) => describeSetting(findSetting(playing, siteId), soundsById),
        )}
      </RowGroup>
    </Sheet>
  );
}
