import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { reportOutcome } from '@/src/components/shared/reportOutcome';
import { Banner, Button, ListRow, RowGroup, SwitchRow } from '@/src/components/ui';
import { type Class, useRestoreClassMutation, useSetClassJoiningMutation } from '@/src/data/api';
import { useIsOnline } from '@/src/hooks/useIsOnline';

import { JoinCard } from './JoinCard';

type Props = { classInfo: Class };

export function ClassOverview({ classInfo }: Props): ReactElement {
  const { id: classId, archived, licenseEnded, joinOpen } = classInfo;
  const isOnline = useIsOnline();
  const [setJoining, joining] = useSetClassJoiningMutation();
  const [restoreClass, restoring] = useRestoreClassMutation();
  const canJoin = !archived && !licenseEnded;

  return (
    <>
      {licenseEnded && (
        <Banner
          family="error"
          title="Your license has ended"
          message="Students can’t join or open licensed content until your admin renews it. You can still read and export results."
        />
      )}
      {archived && (
        <Banner
          family="neutral"
          icon="archive-outline"
          title="This class is archived"
          message="It holds no seats and takes no new work. You can still read and export results."
        />
      )}
      {archived && !licenseEnded && (
        <Button
          label="Restore class"
          variant="secondary"
          disabled={!isOnline}
          loading={restoring.isLoading}
          onPress={() => reportOutcome(restoreClass({ classId }).unwrap(), 'Class restored')}
        />
      )}
      {canJoin && <JoinCard classInfo={classInfo} />}
      <RowGroup>
        {canJoin && (
          <SwitchRow
            icon={joinOpen ? 'lock-open-variant-outline' : 'lock-outline'}
            title="Open for joining"
            detail={joinOpen ? 'Anyone with the code' : 'Only by invitation'}
            value={joinOpen}
            disabled={!isOnline || joining.isLoading}
            onChange={(value) =>
              reportOutcome(
                setJoining({ classId, joiningRequest: { joinOpen: value } }).unwrap(),
                value ? 'Joining is open' : 'Joining is closed',
              )
            }
          />
        )}
        <ListRow
          icon="chart-box-outline"
          title="Progress dashboard"
          detail="Results and grades"
          onPress={() => router.push(`/classes/${classId}/progress`)}
        />
      </RowGroup>
    </>
  );
}
