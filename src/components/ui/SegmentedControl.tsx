import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import {
  type FamilyName,
  MAX_CONTROL_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useIsLargeText,
  useTheme,
} from '@/src/theme';

import type { SelectionProps } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = SelectionProps<Value> & {
  /** The family whose solid color is behind the control. */
  solidFamily?: FamilyName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const TRACK_PADDING = 3;

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  solidFamily,
  disabled,
  style,
}: Props<Value>): ReactElement {
  const { colors, families } = useTheme();
  const isLargeText = useIsLargeText();
  // Otherwise each segment's width follows its label, so that no word breaks.
  const hasEqualSegments = options.length === 2 && !isLargeText;
  const family = solidFamily && families[solidFamily];
  const palette = family
    ? {
        track: family.shade,
        thumb: colors.onSolid,
        selected: family.solid,
        unselected: colors.onSolid,
      }
    : {
        track: colors.track,
        thumb: colors.surfaceRaised,
        selected: colors.textPrimary,
        unselected: colors.textSecondary,
      };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.track }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, hasEqualSegments && styles.equalSegment]}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: palette.thumb }]}>
              <Text
                variant="label"
                align="center"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                style={{ color: isSelected ? palette.selected : palette.unselected }}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: TRACK_PADDING,
    borderRadius: radii.control,
  },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: TRACK_PADDING,
  },
  equalSegment: { flexBasis: 0 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - TRACK_PADDING,
  },
});
