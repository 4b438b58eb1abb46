import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import {
  MAX_CONTROL_FONT_SCALE,
  MIN_TOUCH_SIZE,
  PAGE_MARGIN,
  radii,
  spacing,
  useTheme,
} from '@/src/theme';

import type { SelectionProps } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = SelectionProps<Value> & {
  /** Wraps onto several lines instead of scrolling sideways. */
  wrap?: boolean;
};

/** Keeps the end of the previous chip in view, as a sign that the row scrolls. */
const REVEAL_OFFSET = 120;

export function ChipRow<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  wrap,
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  const scrollRef = useRef<ScrollView>(null);

  const isMotionReduced = useReducedMotion();
  const [chipOffsets, setChipOffsets] = useState<Partial<Record<Value, number>>>({});
  const selectedOffset = value === undefined ? undefined : chipOffsets[value];

  useEffect(() => {
    if (selectedOffset === undefined) return;
    scrollRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - REVEAL_OFFSET),
      animated: !isMotionReduced,
    });
  }, [selectedOffset, isMotionReduced]);

  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.chips, wrap ? styles.wrapped : styles.inset]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const backgroundColor = isSelected ? colors.textPrimary : colors.surface;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setChipOffsets((offsets) => ({ ...offsets, [option.value]: layout.x }))
            }
            style={[
              styles.chip,
              { backgroundColor, borderColor: isSelected ? backgroundColor : colors.border },
            ]}
          >
            <Text
              variant="label"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={isSelected && { color: colors.page }}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_MARGIN },
  chips: { flexDirection: 'row', gap: spacing.sm },
  inset: { paddingHorizontal: PAGE_MARGIN },
  wrapped: { flexWrap: 'wrap' },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
