import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, ListRow, RowGroup, SectionLabel } from '@/src/components/ui';
import { selectSubmissions } from '@/src/data/submissions/submissionSelectors';
import { useAppSelector } from '@/src/hooks/useStore';
import { formatCount } from '@/src/services/formatText';
import { spacing } from '@/src/theme';

import { FailedSubmissionActions } from './FailedSubmissionActions';

/** Counts the account's pending results and lists the failed ones. Renders nothing when synced. */
export function UnsyncedResults(): ReactElement | null {
  const submissions = useAppSelector(selectSubmissions);
  if (submissions.length === 0) return null;

  const failedSubmissions = submissions.filter(({ failure }) => failure);
  const pendingCount = submissions.length - failedSubmissions.length;
  return (
    <>
      <SectionLabel>Not synced yet</SectionLabel>
      <RowGroup>
        {pendingCount > 0 && (
          <ListRow
            icon="cloud-sync-outline"
            family="neutral"
            title={formatCount(pendingCount, 'result')}
            detail="Saved on this device"
            trailing={<Badge label="Pending" />}
          />
        )}
        {failedSubmissions.map(({ id, title, failure }) => (
          <View key={id}>
            <ListRow icon="cloud-alert" family="error" title={title} detail={failure?.message} />
            <FailedSubmissionActions submissionId={id} title={title} style={styles.actions} />
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
