import type { ReactElement } from 'react';

import { Banner } from '@/src/components/ui';
import { useResendVerificationMailMutation } from '@/src/data/api';

import { reportOutcome } from './reportOutcome';

export function VerificationBanner(): ReactElement {
  const [resendVerificationMail] = useResendVerificationMailMutation();
  return (
    <Banner
      icon="email-outline"
      title="Confirm your email"
      message="Open the link we sent, so that invitations from your school reach you."
      action={{
        label: 'Resend',
        onPress: () => reportOutcome(resendVerificationMail().unwrap(), 'We sent you a new link'),
      }}
    />
  );
}
