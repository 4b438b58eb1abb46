import { format } from 'date-fns/format';
import {
  type ChangeEvent,
  type CSSProperties,
  type InputHTMLAttributes,
  type ReactElement,
  useState,
} from 'react';

import { fontFamilies, MIN_TOUCH_SIZE, radii, spacing, textStyles, useTheme } from '@/src/theme';

import type { DateTimeInputProps } from './DateTimeInput';

type PartInputProps = InputHTMLAttributes<HTMLInputElement> & {
  value: string;
  /** Otherwise the browser sizes each input to its digits, and their edges do not align. */
  widthEm: number;
  onValidValue: (value: string) => void;
};

// Widths are in em, so that they follow the browser's text size.
const CONTAINER_STYLE: CSSProperties = {
  display: 'flex',
  flex: '1 1 16em',
  flexWrap: 'wrap',
  gap: spacing.xs,
  minWidth: 0,
  maxWidth: '20em',
  fontSize: textStyles.body.fontSize,
};

/** The date and the time are separate inputs, so that they wrap at large text sizes. */
export function DateTimeInput({
  label,
  value,
  onChange,
  disabled,
}: DateTimeInputProps): ReactElement {
  const date = format(value, 'yyyy-MM-dd');
  const time = format(value, 'HH:mm');
  return (
    <div style={CONTAINER_STYLE}>
      <PartInput
        type="date"
        aria-label={`${label} date`}
        min="2000-01-01"
        max="9999-12-31"
        widthEm={8.125}
        disabled={disabled}
        value={date}
        onValidValue={(nextDate) => onChange(new Date(`${nextDate}T${time}`))}
      />
      <PartInput
        type="time"
        aria-label={`${label} time`}
        widthEm={7.625}
        disabled={disabled}
        value={time}
        onValidValue={(nextTime) => onChange(new Date(`${date}T${nextTime}`))}
      />
    </div>
  );
}

function PartInput({ value, widthEm, onValidValue, ...inputProps }: PartInputProps): ReactElement {
  const { scheme, colors } = useTheme();
  // While a segment is being typed, the input holds no valid value.
  const [draft, setDraft] = useState<string | null>(null);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    setDraft(target.value);
    if (target.validity.valid) onValidValue(target.value);
  }

  return (
    <input
      {...inputProps}
      required
      value={draft ?? value}
      onChange={handleChange}
      onBlur={() => setDraft(null)}
      style={{
        boxSizing: 'border-box',
        flex: `1 1 ${widthEm}em`,
        minWidth: 0,
        minHeight: MIN_TOUCH_SIZE,
        paddingLeft: spacing.sm,
        paddingRight: spacing.xs,
        border: `1px solid ${colors.controlBorder}`,
        borderRadius: radii.control,
        background: colors.surface,
        color: inputProps.disabled ? colors.textSecondary : colors.textPrimary,
        colorScheme: scheme,
        fontFamily: fontFamilies.regular,
        fontSize: textStyles.body.fontSize,
        // The widest date and time then fit side by side at 320 pt.
        letterSpacing: -0.4,
      }}
    />
  );
}
