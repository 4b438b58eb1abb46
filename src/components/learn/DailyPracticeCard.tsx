import { isToday } from 'date-fns/isToday';
import range from 'lodash/range';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WaveformBars } from '@/src/components/shared/audio';
import { useNextRound } from '@/src/components/shared/practice/useNextRound';
import {
  useDiscardedClipRemoval,
  useNextRoundMedia,
} from '@/src/components/shared/practice/useRoundMedia';
import { categoryArtwork } from '@/src/components/shared/sounds/categoryArtwork';
import { Card, Icon, Text, useLayoutWidth } from '@/src/components/ui';
import type { PracticeRound } from '@/src/data/api';
import { listSteps, type PracticeSession } from '@/src/data/practice/practiceSession';
import { selectLastPracticeTime, selectPracticeSession } from '@/src/data/practice/practiceSlice';
import { useAppSelector } from '@/src/hooks/useStore';
import { formatCount } from '@/src/services/formatText';
import { radii, spacing, useTheme } from '@/src/theme';

/** The width at which the artwork repeats. */
const ARTWORK_PERIOD = 170;
const ARTWORK_HEIGHT = 32;
const PLAY_SIZE = 52;

function describePractice(
  session: PracticeSession | null,
  round: PracticeRound | null,
  isDoneToday: boolean,
): string {
  if (session)
    return `Continue at step ${session.stepIndex + 1} of ${listSteps(session.round).length}`;
  if (round?.dueCount) return `${formatCount(round.dueCount, 'sound')} to review · about 5 min`;
  if (isDoneToday) return round ? 'Done for today · another round is ready' : 'Done for today';
  const newCount = round?.newSoundIds.length;
  if (newCount) return `${formatCount(newCount, 'new sound')} · about 5 min`;
  return 'New patients · about 5 min';
}

export function DailyPracticeCard(): ReactElement {
  const { colors, families } = useTheme();
  const [width, handleLayout] = useLayoutWidth();
  const { round } = useNextRound();
  const session = useAppSelector(selectPracticeSession);
  const lastPracticeTime = useAppSelector(selectLastPracticeTime);
  const detail = describePractice(
    session,
    round,
    lastPracticeTime !== null && isToday(lastPracticeTime),
  );
  useNextRoundMedia();
  useDiscardedClipRemoval();

  return (
    <Card
      family="brand"
      solid
      aria-label={`Daily practice, ${detail}`}
      onPress={() => router.push('/practice')}
    >
      <View style={styles.header}>
        <View style={styles.text}>
          <Text variant="heading" tone="onSolid">
            Daily practice
          </Text>
          <Text variant="caption" tone="onSolidSecondary">
            {detail}
          </Text>
        </View>
        <View style={[styles.play, { backgroundColor: colors.onSolid }]}>
          <Icon name="play" size={30} color={families.brand.solid} />
        </View>
      </View>
      <View onLayout={handleLayout} style={styles.artwork}>
        <WaveformBars
          levels={range(Math.round(width / ARTWORK_PERIOD)).flatMap(() => categoryArtwork.cardiac)}
          width={width}
          height={ARTWORK_HEIGHT}
          color={colors.onSolid}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs / 2 },
  play: {
    width: PLAY_SIZE,
    height: PLAY_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  artwork: { height: ARTWORK_HEIGHT, opacity: 0.6 },
});
