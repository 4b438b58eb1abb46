import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, ListRow, Text } from '@/src/components/ui';
import type { Class } from '@/src/data/api';
import { formatCount, joinDetails } from '@/src/services/formatText';
import { spacing } from '@/src/theme';

type Props = { classInfo: Class };

export function ClassRow({ classInfo }: Props): ReactElement {
  const { id, name, archived, licenseEnded, studentCount, openAssignmentCount, nextDueAt } =
    classInfo;
  return (
    <ListRow
      icon={archived ? 'archive-outline' : 'account-group-outline'}
      family={archived ? 'neutral' : 'brand'}
      title={name}
      detail={joinDetails([
        formatCount(studentCount, 'student'),
        !archived && openAssignmentCount > 0 && formatCount(openAssignmentCount, 'open assignment'),
      ])}
      onPress={() => router.push(`/classes/${id}`)}
    >
      {!archived && licenseEnded && (
        <View style={styles.badge}>
          <Badge label="License ended" family="error" />
        </View>
      )}
      {!archived && !licenseEnded && nextDueAt && (
        <Text variant="caption" tone="secondary">
          Next due {format(nextDueAt, 'EEE, MMM d')}
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badge: { marginTop: spacing.xs },
});
