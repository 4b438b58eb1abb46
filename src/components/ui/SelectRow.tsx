import { type ReactElement, useState } from 'react';

import type { FamilyName, IconName } from '@/src/theme';

import { ListRow } from './ListRow';
import type { SelectionProps } from './option';
import { OptionSheet } from './OptionSheet';

type Props<Value> = SelectionProps<Value> & {
  placeholder?: string;
  icon?: IconName;
  family?: FamilyName;
  disabled?: boolean;
};

/** A row that shows the selected option and opens an OptionSheet. */
export function SelectRow<Value extends string | number>({
  placeholder = 'Choose',
  icon,
  family,
  disabled,
  ...selection
}: Props<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = selection.options.find((option) => option.value === selection.value);
  return (
    <>
      <ListRow
        title={selection.label}
        detail={selectedOption?.label ?? placeholder}
        icon={icon}
        family={family}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet visible={isOpen} onClose={() => setIsOpen(false)} {...selection} />
    </>
  );
}
