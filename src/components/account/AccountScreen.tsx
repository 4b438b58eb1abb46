import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { UnsyncedResults } from '@/src/components/shared/attempts/UnsyncedResults';
import { formatFileSize } from '@/src/components/shared/formatFileSize';
import { ListRow, RowGroup, SectionLabel, StackScreen } from '@/src/components/ui';
import { selectCachedMediaSize } from '@/src/data/media/mediaCacheSlice';
import { useCurrentUser } from '@/src/hooks/useCurrentUser';
import { useAppSelector } from '@/src/hooks/useStore';
import { spacing } from '@/src/theme';

import { AccessRows } from './AccessRows';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';
import { StaffInvitationBanners } from './StaffInvitationBanners';
import { VerificationBanner } from './VerificationBanner';

export function AccountScreen(): ReactElement | null {
  const user = useCurrentUser();
  const downloadedBytes = useAppSelector(selectCachedMediaSize);
  if (!user) return null;
  return (
    <StackScreen title="Account">
      <ProfileCard user={user} />
      {user.emailVerified ? <StaffInvitationBanners /> : <VerificationBanner />}
      <UnsyncedResults />

      <SectionLabel>Your access</SectionLabel>
      <AccessRows role={user.role} />

      <SectionLabel>Settings</SectionLabel>
      <RowGroup>
        <ListRow
          icon="pencil-outline"
          title="Edit name"
          onPress={() => router.push('/account/name')}
        />
        <ListRow
          icon="lock-outline"
          title={user.hasPassword ? 'Change password' : 'Set a password'}
          onPress={() => router.push('/account/password')}
        />
        <ListRow
          icon="download-outline"
          title="Downloads"
          detail={
            downloadedBytes > 0 ? `${formatFileSize(downloadedBytes)} on this device` : 'None yet'
          }
          onPress={() => router.push('/account/downloads')}
        />
        <ListRow
          icon="information-outline"
          title="About and credits"
          onPress={() => router.push('/account/about')}
        />
      </RowGroup>

      <RowGroup style={styles.exitActions}>
        <SignOutRow />
        <ListRow
          icon="delete-outline"
          title="Delete my data"
          destructive
          onPress={() => router.push('/account/delete')}
        />
      </RowGroup>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  exitActions: { marginTop: spacing.md },
});
