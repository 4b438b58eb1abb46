import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Card, IconButton, IconTile, Text } from '@/src/components/ui';
import { spacing, useIsLargeText } from '@/src/theme';

import type { Outcome } from './describeResult';
import { ScoreRing } from './ScoreRing';

type Props = {
  /** Shown above the verdict. */
  caption: string;
  outcome: Outcome;
  onDismiss?: () => void;
  /** Buttons. */
  children?: ReactNode;
};

export function ResultCard({ caption, outcome, onDismiss, children }: Props): ReactElement {
  const { verdict, message, family, icon, score, hasLateAnswers } = outcome;
  const isLargeText = useIsLargeText();
  return (
    <Card role="status" aria-label="Your result" aria-live="polite" style={styles.card}>
      <View style={isLargeText ? styles.column : styles.row}>
        {score === undefined ? (
          <IconTile icon={icon} family={family} size={64} round />
        ) : (
          <ScoreRing score={score} family={family} size={88} />
        )}
        <View style={[styles.text, !isLargeText && styles.fill]}>
          <Text
            variant="captionStrong"
            tone="secondary"
            numberOfLines={3}
            style={onDismiss && styles.caption}
          >
            {caption}
          </Text>
          <Text variant="heading" tone={family === 'neutral' ? 'primary' : family}>
            {verdict}
          </Text>
          <Text variant="caption" tone="secondary">
            {message}
          </Text>
        </View>
      </View>
      {hasLateAnswers && (
        <Banner
          family="warning"
          icon="flag"
          message="Some answers arrived after the attempt had ended, and aren’t in this score. For an assignment, your educator can accept them."
        />
      )}
      {children}
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss result"
          tone="secondary"
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  column: { gap: spacing.md },
  fill: { flex: 1 },
  text: { gap: spacing.xs / 2 },
  caption: { marginRight: spacing.xl },
  dismiss: { position: 'absolute', top: 0, right: 0 },
});
