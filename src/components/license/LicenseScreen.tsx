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
import { type LicenseOverview, useGetLicenseOverviewQuery } from '@/src/data/api';
import { radii } from '@/src/theme';

import { EducatorSection } from './EducatorSection';
import { InvitationSection } from './InvitationSection';
import { IS_LICENSE_EDITABLE } from './isLicenseEditable';
import { LicenseCodeCard } from './LicenseCodeCard';
import { LicenseQueryContent } from './LicenseQueryContent';
import { LicenseSummary } from './LicenseSummary';
import { UnownedWorkSection } from './UnownedWorkSection';

export function LicenseScreen(): ReactElement {
  const query = useGetLicenseOverviewQuery(undefined, { refetchOnMountOrArgChange: true });
  const skeleton = (
    <>
      <Skeleton height={176} radius={radii.card} />
      <SkeletonRows rowCount={4} />
    </>
  );
  return (
    <StackScreen title="License">
      <LicenseQueryContent query={query} skeleton={skeleton} errorTitle="The license didn’t load">
        {(license) => <LicenseDetails license={license} />}
      </LicenseQueryContent>
    </StackScreen>
  );
}

function LicenseDetails({ license }: { license: LicenseOverview }): ReactElement {
  return (
    <>
      <LicenseSummary license={license} />
      {!IS_LICENSE_EDITABLE && (
        <Banner
          icon="monitor"
          message="To invite educators or manage seats, sign in to Bellside on the web."
        />
      )}
      <UnownedWorkSection work={license.unownedWork} educators={license.educators} />

      <SectionLabel>Learners</SectionLabel>
      {license.state !== 'expired' && <LicenseCodeCard code={license.code} />}
      <RowGroup>
        <ListRow
          icon="account-group-outline"
          title="Learners with a seat"
          onPress={() => router.push('/license/learners')}
        />
      </RowGroup>

      <EducatorSection educators={license.educators} />
      <InvitationSection invitations={license.invitations} />
    </>
  );
}
