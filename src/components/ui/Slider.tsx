import NativeSlider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing, useTheme } from '@/src/theme';

import { type RangeProps, StepButton } from './StepButton';
import { Text } from './Text';

/** A labeled slider between step buttons. `onChange` fires when a drag ends, not during it. */
export function Slider(props: RangeProps): ReactElement {
  const {
    label,
    value,
    min,
    max,
    step = 1,
    onChange,
    formatValue = String,
    family = 'brand',
    disabled,
  } = props;
  const { colors, families } = useTheme();
  const [draggedValue, setDraggedValue] = useState<number>();
  return (
    <View role="group" aria-label={label} style={styles.container}>
      <View style={styles.heading}>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="bodyStrong" tone={family} tabular aria-live="polite">
          {formatValue(draggedValue ?? value)}
        </Text>
      </View>
      <View style={styles.row}>
        <StepButton direction={-1} {...props} />
        {/* The step buttons are the accessible control: the web slider exposes no value and takes no focus. */}
        <View aria-hidden style={styles.track}>
          <NativeSlider
            value={value}
            minimumValue={min}
            maximumValue={max}
            step={step}
            disabled={disabled}
            tapToSeek
            onSlidingStart={setDraggedValue}
            onValueChange={(nextValue) =>
              setDraggedValue((current) => (current === undefined ? undefined : nextValue))
            }
            onSlidingComplete={(finalValue) => {
              setDraggedValue(undefined);
              onChange(finalValue);
            }}
            minimumTrackTintColor={families[family].foreground}
            maximumTrackTintColor={colors.track}
            thumbTintColor={families[family].foreground}
            style={styles.slider}
          />
        </View>
        <StepButton direction={1} {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  track: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
});
