import type { ReactElement } from 'react';

import { Icon, ListRow, Touchable } from '@/src/components/ui';

type Props = { title: string; detail?: string; isChecked: boolean; onToggle: () => void };

export function CheckRow({ title, detail, isChecked, onToggle }: Props): ReactElement {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onToggle}>
      <ListRow
        title={title}
        detail={detail}
        trailing={
          <Icon
            name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            tone={isChecked ? 'brand' : 'secondary'}
          />
        }
      />
    </Touchable>
  );
}
