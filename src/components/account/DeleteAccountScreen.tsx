import type { ReactElement } from 'react';

import { useConfirmation } from '@/src/components/shared/useConfirmation';
import { Banner, Button, ListRow, RowGroup, SectionLabel, StackScreen } from '@/src/components/ui';
import { useDeleteMeMutation, type User } from '@/src/data/api';
import { signedOut } from '@/src/data/session/signedOut';
import { accountSubmissionsDiscarded } from '@/src/data/submissions/submissionsSlice';
import { useCurrentUser } from '@/src/hooks/useCurrentUser';
import { useEntitlement } from '@/src/hooks/useEntitlement';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useAppDispatch } from '@/src/hooks/useStore';

import { listDeletionEffects } from './deletionEffects';

export function DeleteAccountScreen(): ReactElement | null {
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const hasSubscription = useEntitlement().entitlement?.subscription?.active ?? false;
  const [deleteMe] = useDeleteMeMutation();
  const { requestConfirmation, dialog } = useConfirmation();
  if (!user) return null;

  function confirmDeletion({ id, email }: User): void {
    requestConfirmation({
      title: 'Delete your account?',
      message: `${email} and its data will be erased for good.`,
      confirmLabel: 'Delete for good',
      successMessage: 'Your account has been deleted',
      runAction: async () => {
        await deleteMe().unwrap();
        dispatch(accountSubmissionsDiscarded(id));
        dispatch(signedOut());
      },
    });
  }

  const { erased, kept } = listDeletionEffects(user.role, hasSubscription);
  return (
    <StackScreen title="Delete my data" width="narrow">
      <Banner
        family="error"
        title="This can’t be undone"
        message="Your account closes at once. Your data is erased within 30 days, usually in minutes."
      />
      <SectionLabel>What is erased</SectionLabel>
      <RowGroup>
        {erased.map((effect) => (
          <ListRow key={effect.title} family="error" {...effect} />
        ))}
      </RowGroup>
      {kept.length > 0 && (
        <>
          <SectionLabel>What stays</SectionLabel>
          <RowGroup>
            {kept.map((effect) => (
              <ListRow key={effect.title} family="neutral" {...effect} />
            ))}
          </RowGroup>
        </>
      )}
      <Button
        label="Delete my account and data"
        family="error"
        disabled={!isOnline}
        onPress={() => confirmDeletion(user)}
      />
      {dialog}
    </StackScreen>
  );
}
