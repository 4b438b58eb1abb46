import type { ReactElement } from 'react';

import { Banner } from '@/src/components/ui';
import { getErrorMessage } from '@/src/data/errorMessages';
import { hasErrorCode } from '@/src/data/requestError';

type Props = { error: unknown; onRetry: () => void };

const PERMANENT_ERROR_CODES = ['invitation_invalid', 'own_class', 'license_ended'];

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
  const isPermanent = PERMANENT_ERROR_CODES.some((code) => hasErrorCode(error, code));
  return (
    <Banner
      family="error"
      message={message}
      action={isPermanent ? undefined : { label: 'Retry', onPress: onRetry }}
    />
  );
}
