import type { ReactElement } from 'react';

import { Banner } from '@/src/components/ui';
import { getErrorMessage } from '@/src/data/errorMessages';
import { hasErrorCode } from '@/src/data/requestError';

type Props = { error: unknown; onRetry: () => void };

export function JoinErrorBanner({ error, onRetry }: Props): ReactElement {
  const message = getErrorMessage(error);
  if (hasErrorCode(error, 'class_not_found')) {
    return (
      <Banner
        family="error"
        title={message}
        message="Check the code for a typo. If it’s right, ask your educator to open joining or to invite you by email."
      />
    );
  }
  const isPermanent = hasErrorCode(error, 'invitation_invalid') || hasErrorCode(error, 'own_class');
  return (
    <Banner
      family="error"
      message={message}
      action={isPermanent ? undefined : { label: 'Retry', onPress: onRetry }}
    />
  );
}
