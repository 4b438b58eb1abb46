import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState, PagedRowGroup, RowGroup, SectionLabel } from '@/src/components/ui';
import type { RosterImport, RosterRow } from '@/src/data/api';
import { formatCount } from '@/src/services/formatText';
import { spacing } from '@/src/theme';

import { RemovedStudentRow } from './RemovedStudentRow';

type Props = { classId: string; rows: RosterRow[]; result: RosterImport; skippedCount: number };

export function ImportSummary({ classId, rows, result, skippedCount }: Props): ReactElement {
  const [reinvitedCount, setReinvitedCount] = useState(0);
  const { existingCount, removedEmails } = result;
  const removedRows = rows.filter(({ email }) => removedEmails.includes(email));
  const invitedCount = result.invitedCount + reinvitedCount;
  const removedCount = removedRows.length - reinvitedCount;
  const sentences = [
    invitedCount > 0 && 'Each gets an email with a link to join.',
    existingCount > 0 &&
      `${formatCount(existingCount, 'student was', 'students were')} already on the roster and got no new email.`,
    removedCount > 0 &&
      `${formatCount(removedCount, 'removed student was', 'removed students were')} not invited.`,
    skippedCount > 0 && `${formatCount(skippedCount, 'row was', 'rows were')} skipped.`,
  ];
  return (
    <>
      <RowGroup>
        <EmptyState
          icon="check"
          family="success"
          title={
            invitedCount > 0
              ? `${formatCount(invitedCount, 'student')} invited`
              : 'Nobody new to invite'
          }
          message={sentences.filter(Boolean).join('\n')}
        />
      </RowGroup>
      {removedRows.length > 0 && (
        <>
          <SectionLabel style={styles.label}>Removed from this class</SectionLabel>
          <PagedRowGroup>
            {removedRows.map((row) => (
              <RemovedStudentRow
                key={row.email}
                classId={classId}
                row={row}
                onInvited={() => setReinvitedCount((count) => count + 1)}
              />
            ))}
          </PagedRowGroup>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.lg, marginBottom: spacing.md },
});
