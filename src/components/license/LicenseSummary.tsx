import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeEndDate } from '@/src/components/shared/licenses/describeEndDate';
import { LicenseStateBadge } from '@/src/components/shared/licenses/LicenseStateBadge';
import { Banner, Card, ProgressBar, Text } from '@/src/components/ui';
import type { License } from '@/src/data/api';
import { MAX_CONTROL_FONT_SCALE, spacing, textStyles } from '@/src/theme';

type Props = { license: License };

export function LicenseSummary({ license }: Props): ReactElement {
  const { institutionName, state, endsAt, seats, usedSeats } = license;
  const hasEnded = state === 'expired';
  const isFull = usedSeats >= seats;
  return (
    <>
      <Card>
        <Text variant="heading" role="heading" aria-level={2}>
          {institutionName}
        </Text>
        <View style={styles.state}>
          {!hasEnded && <LicenseStateBadge state={state} />}
          <Text variant="caption" tone="secondary">
            {describeEndDate(endsAt, hasEnded)}
          </Text>
        </View>
        <Text tone="secondary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.seats}>
          <Text variant="title" tabular>
            {usedSeats.toLocaleString()}
          </Text>
          {` of ${seats.toLocaleString()} seats used`}
        </Text>
        <ProgressBar
          label="Seats used"
          fraction={usedSeats / seats}
          family={hasEnded ? 'neutral' : isFull ? 'warning' : 'brand'}
        />
      </Card>
      {hasEnded && (
        <Banner
          family="error"
          title="This license has ended"
          message="Premium content and joining have stopped until it’s renewed. Educators can still read and export results."
        />
      )}
      {isFull && !hasEnded && (
        <Banner
          family="warning"
          title="Every seat is taken"
          message="Nobody new can join. To free seats, remove learners who have left, or ask educators to archive finished classes."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  state: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // The line holds a title-sized number.
  seats: { marginTop: spacing.sm, lineHeight: textStyles.title.lineHeight },
});
