import type { ReactElement, ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Stepper, Text } from '@/src/components/ui';
import type { RangeProps } from '@/src/components/ui/StepButton';
import { spacing } from '@/src/theme';

import { DateTimeInput } from './DateTimeInput';
import { FieldMessage } from './FieldMessage';

type FieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  disabled?: boolean;
};

type FieldRowProps = { hint?: string; error?: string; children: ReactNode };

function FieldRow({ hint, error, children }: FieldRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {children}
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

/** A row of a RowGroup, bound to a Date field. */
export function DateTimeRow<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  disabled,
}: FieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldRow hint={hint} error={fieldState.error?.message}>
      <View style={styles.line}>
        <Text variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
        <DateTimeInput
          label={label}
          value={field.value}
          onChange={field.onChange}
          disabled={disabled}
        />
      </View>
    </FieldRow>
  );
}

/** A row of a RowGroup, bound to a number field. */
export function StepperRow<Values extends FieldValues>({
  control,
  name,
  hint,
  ...rangeProps
}: FieldProps<Values> & Omit<RangeProps, 'value' | 'onChange'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldRow hint={hint} error={fieldState.error?.message}>
      <Stepper value={field.value} onChange={field.onChange} {...rangeProps} />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  // Equal label widths make the Opens and Due rows wrap at the same screen width.
  label: { minWidth: 52 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
