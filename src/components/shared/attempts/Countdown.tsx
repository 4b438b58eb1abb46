import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { formatClockTime } from '@/src/components/shared/audio';
import { Icon, Text } from '@/src/components/ui';
import { MAX_CONTROL_FONT_SCALE } from '@/src/theme';

import { TimerPill } from './TimerPill';
import { useRemainingSeconds } from './useRemainingSeconds';

type Props = { deadlineMs: number };

const WARNING_THRESHOLD_SEC = 60;

export function Countdown({ deadlineMs }: Props): ReactElement {
  const seconds = useRemainingSeconds(deadlineMs);
  const isEnding = seconds <= WARNING_THRESHOLD_SEC;
  const family = isEnding ? 'error' : 'brand';

  useEffect(() => {
    if (isEnding) AccessibilityInfo.announceForAccessibility('Less than a minute left');
  }, [isEnding]);

  return (
    <TimerPill family={family} aria-label={`${formatClockTime(seconds)} left`}>
      <Icon name={isEnding ? 'timer-alert-outline' : 'timer-outline'} size={16} tone={family} />
      <Text variant="label" tone={family} tabular maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {formatClockTime(seconds)}
      </Text>
    </TimerPill>
  );
}
