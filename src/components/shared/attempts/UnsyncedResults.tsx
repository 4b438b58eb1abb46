import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, ConfirmDialog, ListRow, RowGroup, SectionLabel } from '@/src/components/ui';
import type { Submission } from '@/src/data/submissions/submission';
import { selectSubmissions } from '@/src/data/submissions/submissionSelectors';
import { submissionRemoved, submissionRetried } from '@/src/data/submissions/submissionsSlice';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { formatCount } from '@/src/services/formatText';
import { spacing } from '@/src/theme';

/** Counts the account's pending results and lists the failed ones. Renders nothing when synced. */
export function UnsyncedResults(): ReactElement | null {
  const dispatch = useAppDispatch();
  const submissions = useAppSelector(selectSubmissions);
  const [discardTarget, setDiscardTarget] = useState<Submission>();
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
        {failedSubmissions.map((submission) => (
          <ListRow
            key={submission.id}
            icon="cloud-alert"
            family="error"
            title={submission.title}
            detail={submission.failure?.message}
          >
            <View style={styles.actions}>
              <Button
                label="Retry"
                accessibilityLabel={`Retry ${submission.title}`}
                variant="secondary"
                compact
                onPress={() => dispatch(submissionRetried(submission.id))}
              />
              <Button
                label="Discard"
                accessibilityLabel={`Discard ${submission.title}`}
                variant="plain"
                family="error"
                compact
                onPress={() => setDiscardTarget(submission)}
              />
            </View>
          </ListRow>
        ))}
      </RowGroup>
      {discardTarget && (
        <ConfirmDialog
          visible
          destructive
          title="Discard this result?"
          message={`“${discardTarget.title}” is saved only on this device. You can’t undo this.`}
          confirmLabel="Discard"
          onCancel={() => setDiscardTarget(undefined)}
          onConfirm={() => {
            dispatch(submissionRemoved(discardTarget.id));
            setDiscardTarget(undefined);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
});
