import { type ReactElement, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Icon, type Option, OptionSheet, Text, Touchable } from '@/src/components/ui';

type Props<Value> = { value: Value; onChange: (value: Value) => void; style: StyleProp<ViewStyle> };

/** A player's speed, which opens a sheet of `options`. For use on a family's solid color. */
export function SpeedButton({
  value,
  options,
  onChange,
  style,
}: Props<number> & { options: Option<number>[] }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={`Speed, ${value}×`} onPress={() => setIsSheetOpen(true)} style={style}>
        <Text variant="label" tone="onSolid" maxFontSizeMultiplier={1.2}>
          {value}×
        </Text>
      </Touchable>
      <OptionSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        label="Speed"
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

/** A player's loop switch. For use on a family's solid color. */
export function LoopButton({ value, onChange, style }: Props<boolean>): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label="Loop"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={style}
    >
      <Icon name={value ? 'repeat' : 'repeat-off'} tone="onSolid" />
    </Touchable>
  );
}
