import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { PlayButton, usePlaybackErrorMessage } from '@/src/components/shared/audio';
import { Button, Icon, Text } from '@/src/components/ui';
import type { AuscultationSite } from '@/src/data/api';
import { getClip } from '@/src/data/sounds/clip';
import type { Playback } from '@/src/hooks/usePlayback';
import { spacing } from '@/src/theme';

import { getFeedback } from './feedback';
import type { Answer } from './round';

type Props = {
  answer: Answer;
  bestSite: AuscultationSite;
  playback: Playback;
  isLast: boolean;
  onNext: () => void;
};

export function FeedbackPanel({ answer, bestSite, playback, isLast, onNext }: Props): ReactElement {
  const { title, message } = getFeedback(answer, bestSite);
  const tone = answer.isCorrect ? 'success' : 'error';
  const errorMessage = usePlaybackErrorMessage();
  // iOS has no live regions.
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`${title}. ${message}`),
    [title, message],
  );

  return (
    <>
      <View role="alert" style={styles.text}>
        <View style={styles.row}>
          <Icon name={answer.isCorrect ? 'check-circle' : 'close-circle'} tone={tone} />
          <Text variant="heading" tone={tone} style={styles.fill}>
            {title}
          </Text>
        </View>
        <Text>{message}</Text>
        {playback.status === 'error' && (
          <Text variant="caption" tone="secondary">
            {errorMessage}
          </Text>
        )}
      </View>
      <View style={styles.row}>
        <PlayButton
          status={playback.status}
          title={answer.sound.title}
          variant="secondary"
          size={52}
          onPress={() => playback.toggle(getClip(answer.sound, { siteId: bestSite.id }))}
        />
        <Button label={isLast ? 'See results' : 'Next'} onPress={onNext} style={styles.fill} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
