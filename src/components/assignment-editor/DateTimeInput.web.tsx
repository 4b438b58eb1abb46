import { format } from 'date-fns/format';
import { type ChangeEvent, type ReactElement, useState } from 'react';

import { fontFamilies, MIN_TOUCH_SIZE, radii, spacing, textStyles, useTheme } from '@/src/theme';

import type { DateTimeInputProps } from './DateTimeInput';

/** Otherwise the browser sizes each input to its digits, and their edges do not align. */
const INPUT_WIDTH = '15.25em';

export function DateTimeInput({
  label,
  value,
  onChange,
  disabled,
}: DateTimeInputProps): ReactElement {
  const { scheme, colors } = useTheme();
  // While a part of it is being typed, the input holds no valid date.
  const [draft, setDraft] = useState<string | null>(null);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    setDraft(target.value);
    if (target.validity.valid) onChange(new Date(target.value));
  }

  return (
    <input
      type="datetime-local"
      aria-label={label}
      required
      min="2000-01-01T00:00"
      max="9999-12-31T23:59"
      disabled={disabled}
      value={draft ?? format(value, "yyyy-MM-dd'T'HH:mm")}
      onChange={handleChange}
      onBlur={() => setDraft(null)}
      style={{
        boxSizing: 'border-box',
        width: INPUT_WIDTH,
        maxWidth: '100%',
        minHeight: MIN_TOUCH_SIZE,
        paddingInline: spacing.md,
        border: `1px solid ${colors.controlBorder}`,
        borderRadius: radii.control,
        background: colors.surface,
        color: disabled ? colors.textSecondary : colors.textPrimary,
        colorScheme: scheme,
        fontFamily: fontFamilies.regular,
        fontSize: textStyles.body.fontSize,
      }}
    />
  );
}
