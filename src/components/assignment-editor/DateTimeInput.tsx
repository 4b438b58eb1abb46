import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/ui';
import { spacing, useTheme } from '@/src/theme';

export type DateTimeInputProps = {
  /** The accessible name. */
  label: string;
  value: Date;
  onChange: (value: Date) => void;
  disabled?: boolean;
};

const ANDROID_PICKERS = [
  { mode: 'date', pattern: 'EEE, MMM d' },
  { mode: 'time', pattern: 'h:mm a' },
] as const;

/** iOS has one inline control. Android has a dialog for the date and another for the time. */
export function DateTimeInput({
  label,
  value,
  onChange,
  disabled,
}: DateTimeInputProps): ReactElement {
  const { scheme, families } = useTheme();
  const pickerProps = {
    value,
    onChange: ({ type }: { type: string }, date?: Date) => type === 'set' && date && onChange(date),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        mode="datetime"
        display="compact"
        accessibilityLabel={label}
        accentColor={families.brand.foreground}
        themeVariant={scheme}
        disabled={disabled}
        {...pickerProps}
      />
    );
  }
  return (
    <View style={styles.buttons}>
      {ANDROID_PICKERS.map(({ mode, pattern }) => (
        <Button
          key={mode}
          label={format(value, pattern)}
          accessibilityLabel={`${label} ${mode}: ${format(value, pattern)}`}
          variant="secondary"
          compact
          disabled={disabled}
          onPress={() => DateTimePickerAndroid.open({ mode, ...pickerProps })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
