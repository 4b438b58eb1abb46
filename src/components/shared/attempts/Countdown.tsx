import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { formatClockTime } from '@/src/components/shared/audio';
import { Icon, Text } from '@/src/components/ui';
import { MAX_CONTROL_FONT_SCALE, radii, spacing, useTheme } from '@/src/theme';

import { useRemainingSeconds } from './useRemainingSeconds';

type Props = { deadlineMs: number };

const WARNING_THRESHOLD_SEC = 60;

export function Countdown({ deadlineMs }: Props): ReactElement {
  const seconds = useRemainingSeconds(deadlineMs);
  const isEnding = seconds <= WARNING_THRESHOLD_SEC;
  const family = isEnding ? 'error' : 'brand';
  const backgroundColor = useTheme().families[family].tint;

  useEffect(() => {
    if (isEnding) AccessibilityInfo.announceForAccessibility('Less than a minute left');
  }, [isEnding]);

  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatClockTime(seconds)} left`}
      style={[styles.pill, { backgroundColor }]}
    >
      <Icon name={isEnding ? 'timer-alert-outline' : 'timer-outline'} size={16} tone={family} />
      <Text variant="label" tone={family} tabular maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {formatClockTime(seconds)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
});
