import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  Banner,
  ListRow,
  RowGroup,
  SectionLabel,
  Skeleton,
  SkeletonRows,
  StackScreen,
} from '@/src/components/ui';
import { useGetLicenseOverviewQuery } from '@/src/data/api';
import { radii } from '@/src/theme';

import { EducatorSection } from './EducatorSection';
import { InvitationSection } from './InvitationSection';
import { IS_LICENSE_EDITABLE } from './isLicenseEditable';
import { LicenseCodeCard } from './LicenseCodeCard';
import { LicenseLoadError } from './LicenseLoadError';
import { LicenseSummary } from './LicenseSummary';
import { UnownedWorkSection } from './UnownedWorkSection';

export function LicenseScreen(): ReactElement {
  const {
    data: license,
    error,
    refetch,
  } = useGetLicenseOverviewQuery(undefined, { refetchOnMountOrArgChange: true });

  if (!license) {
    return (
      <StackScreen title="License">
        {error ? (
          <LicenseLoadError error={error} onRetry={refetch} />
        ) : (
          <>
            <Skeleton height={176} radius={radii.card} />
            <SkeletonRows rowCount={4} />
          </>
        )}
      </StackScreen>
    );
  }
  return (
    <StackScreen title="License">
      <LicenseSummary license={license} />
      {!IS_LICENSE_EDITABLE && (
        <Banner
          icon="monitor"
          message="To invite educators or manage seats, sign in to Bellside on the web."
        />
      )}
      <UnownedWorkSection work={license.unownedWork} educators={license.educators} />

      <SectionLabel>Learners</SectionLabel>
      <LicenseCodeCard code={license.code} />
      <RowGroup>
        <ListRow
          icon="account-group-outline"
          title="Learners with a seat"
          onPress={() => router.push('/license/learners')}
        />
      </RowGroup>

      <EducatorSection educators={license.educators} />
      <InvitationSection invitations={license.invitations} />
    </StackScreen>
  );
}
