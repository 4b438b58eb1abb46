import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { SelectionProps } from './option';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

type Props<Value> = SelectionProps<Value> & { visible: boolean; onClose: () => void };

/** A sheet titled `label` that closes when an option is chosen. */
export function OptionSheet<Value extends string | number>({
  visible,
  onClose,
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <Sheet visible={visible} title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        <RowGroup>
          {options.map((option) => (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              onPress={() => {
                onChange(option.value);
                onClose();
              }}
            >
              <ListRow
                title={option.label}
                detail={option.detail}
                trailing={
                  <View style={styles.checkmark}>
                    {option.value === value && <Icon name="check" tone="brand" />}
                  </View>
                }
              />
            </Touchable>
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  checkmark: { width: 24 },
});
