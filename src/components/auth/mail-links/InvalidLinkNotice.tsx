import type { ReactElement } from 'react';

import { Text } from '@/src/components/ui';

import { AuthLayout } from '../AuthLayout';
import { LeaveLinkButton } from './LeaveLinkButton';

/** `message` says how to get a new link. */
type Props = { message: string };

/** The screen of a mail link whose token the server rejects. */
export function InvalidLinkNotice({ message }: Props): ReactElement {
  return (
    <AuthLayout
      title="This link no longer works"
      icon={{ name: 'link-variant-off', family: 'warning' }}
    >
      <Text tone="secondary">{message}</Text>
      <LeaveLinkButton />
    </AuthLayout>
  );
}
