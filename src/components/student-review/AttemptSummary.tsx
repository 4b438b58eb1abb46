import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScoreBadge } from '@/src/components/shared/attempts/ScoreBadge';
import { Card, Text } from '@/src/components/ui';
import { type ClassAttempt, useGetRosterQuery } from '@/src/data/api';
import { formatDateTime } from '@/src/services/formatText';
import { spacing } from '@/src/theme';

type Props = { classId: string; attempt: ClassAttempt };

export function AttemptSummary({ classId, attempt }: Props): ReactElement {
  const student = useGetRosterQuery({ classId }).data?.find(
    ({ userId }) => userId === attempt.userId,
  );
  const times = {
    Started: attempt.startedAt,
    'Handed in': attempt.submittedAt,
    Due: attempt.dueAt,
    'Arrived late': attempt.arrivedLate ? attempt.receivedAt : null,
  };
  return (
    <Card>
      <View style={styles.line}>
        <Text variant="heading">{student?.name ?? 'Student'}</Text>
        <ScoreBadge attempt={attempt} />
      </View>
      {Object.entries(times).map(
        ([label, time]) =>
          time && (
            <View key={label} accessible style={styles.line}>
              <Text variant="caption" tone="secondary">
                {label}
              </Text>
              <Text variant="caption" tabular>
                {formatDateTime(time)}
              </Text>
            </View>
          ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
