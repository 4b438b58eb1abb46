import type { ReactElement } from 'react';

import { EmptyState, RowGroup } from '@/src/components/ui';
import type { RosterImport } from '@/src/data/api';
import { formatCount } from '@/src/services/formatText';

type Props = { result: RosterImport; skippedCount: number };

export function ImportSummary({
  result: { invitedCount, existingCount },
  skippedCount,
}: Props): ReactElement {
  const sentences = [
    invitedCount > 0 && 'Each gets an email with a link to join.',
    existingCount > 0 &&
      `${formatCount(existingCount, 'student was', 'students were')} already on the roster and got no new email.`,
    skippedCount > 0 && `${formatCount(skippedCount, 'row was', 'rows were')} skipped.`,
  ];
  return (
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
  );
}
