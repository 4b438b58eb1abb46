import type { ComponentProps, ReactElement } from 'react';

import { QueryContent } from '@/src/components/shared/QueryContent';
import { EmptyState } from '@/src/components/ui';
import { hasErrorCode } from '@/src/data/requestError';

/** `QueryContent` for a query that only an admin may run. */
export function LicenseQueryContent<Data>(
  props: ComponentProps<typeof QueryContent<Data>>,
): ReactElement {
  if (!hasErrorCode(props.query.error, 'forbidden')) return <QueryContent {...props} />;
  return (
    <EmptyState
      icon="lock-outline"
      title="For institution admins"
      message="Ask your institution’s admin about its license. Your own seat is shown in Account."
    />
  );
}
