import xor from 'lodash/xor';
import { type ReactElement, useState } from 'react';

import { listSystemSites, viewNames } from '@/src/components/shared/manikin/siteGroups';
import { CATEGORY_OPTIONS } from '@/src/components/shared/sounds/soundOptions';
import { Button, ChipRow, RowGroup, Sheet } from '@/src/components/ui';
import type { Category } from '@/src/data/api';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { joinDetails } from '@/src/services/formatText';

import { CheckRow } from './CheckRow';

type Props = {
  visible: boolean;
  siteIds: string[];
  onChange: (siteIds: string[]) => void;
  onClose: () => void;
};

export function SitePickerSheet({ visible, siteIds, onChange, onClose }: Props): ReactElement {
  const { sites } = useSoundCatalog();
  const [category, setCategory] = useState<Category>('cardiac');
  return (
    <Sheet
      visible={visible}
      title="Sites to mark"
      onClose={onClose}
      footer={<Button label="Show the manikin" disabled={siteIds.length === 0} onPress={onClose} />}
    >
      <ChipRow
        label="Body system"
        options={CATEGORY_OPTIONS}
        value={category}
        onChange={setCategory}
      />
      <RowGroup>
        {listSystemSites(sites, 'male', category).map(({ id, shortName, view, landmark }) => (
          <CheckRow
            key={id}
            title={shortName}
            detail={joinDetails([viewNames[view], landmark])}
            isChecked={siteIds.includes(id)}
            onToggle={() => onChange(xor(siteIds, [id]))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
