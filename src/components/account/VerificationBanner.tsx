import type { ReactElement } from 'react';

import { reportOutcome } from '@/src/components/shared/reportOutcome';
import { Banner } from '@/src/components/ui';
import { useResendVerificationMailMutation } from '@/src/data/api';

export function VerificationBanner(): ReactElement {
  const [resendVerificationMail] = useResendVerificationMailMutation();
  return (
    <Banner
      icon="email-outline"
      title="Confirm your email"
      message="Open the link we sent to get invitations from your school."
      action={{
        label: 'Resend',
        onPress: () => reportOutcome(resendVerificationMail().unwrap(), 'We sent you a new link'),
      }}
    />
  );
}
