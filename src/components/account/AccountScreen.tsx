import type { ReactElement } from 'react';

import { UnsyncedResults } from '@/src/components/submissions/UnsyncedResults';
import { RowGroup, StackScreen } from '@/src/components/ui';
import { useCurrentUser } from '@/src/hooks/useCurrentUser';

import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';

export function AccountScreen(): ReactElement {
  const user = useCurrentUser();
  return (
    <StackScreen title="Account">
      {user && <ProfileCard user={user} />}
      <UnsyncedResults />
      <RowGroup>
        <SignOutRow />
      </RowGroup>
    </StackScreen>
  );
}
