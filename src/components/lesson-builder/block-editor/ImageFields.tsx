import { type ReactElement, useState } from 'react';

import { SiteFigure } from '@/src/components/shared/manikin/SiteFigure';
import { ListRow, RowGroup } from '@/src/components/ui';
import type { Anatomy } from '@/src/data/api';

import type { BlockFieldProps } from './blockFields';
import { DiagramEditor } from './DiagramEditor';
import { SitePickerSheet } from './SitePickerSheet';
import { SourceChooser } from './SourceChooser';

const FIRST_DIAGRAM: Anatomy = { diagram: 'heart-section', structureIds: [], caption: '' };

export function ImageFields(props: BlockFieldProps): ReactElement {
  const { block, onChange } = props;
  const [isChoosingSites, setIsChoosingSites] = useState(false);

  if (block.anatomy) {
    return <DiagramEditor anatomy={block.anatomy} onChange={(anatomy) => onChange({ anatomy })} />;
  }
  return (
    <>
      {block.siteIds.length > 0 ? (
        <>
          <SiteFigure siteIds={block.siteIds} />
          <RowGroup>
            <ListRow title="Change the sites" onPress={() => setIsChoosingSites(true)} />
            <ListRow
              title="Remove the manikin"
              destructive
              onPress={() => onChange({ siteIds: [] })}
            />
          </RowGroup>
        </>
      ) : (
        <SourceChooser {...props}>
          <ListRow
            icon="heart-outline"
            title="Anatomy diagram"
            detail="Highlight the structures that you teach"
            hidesChevron
            onPress={() => onChange({ anatomy: FIRST_DIAGRAM })}
          />
          <ListRow
            icon="human"
            title="Sites on the manikin"
            detail="Mark where to listen"
            onPress={() => setIsChoosingSites(true)}
          />
        </SourceChooser>
      )}
      <SitePickerSheet
        visible={isChoosingSites}
        siteIds={block.siteIds}
        onChange={(siteIds) => onChange({ siteIds })}
        onClose={() => setIsChoosingSites(false)}
      />
    </>
  );
}
