import { type ReactElement, useState } from 'react';

import { describeStudent } from '@/src/components/shared/classes/describeStudent';
import { useCanInviteToClass } from '@/src/components/shared/classes/useCanInviteToClass';
import { reportOutcome } from '@/src/components/shared/reportOutcome';
import { Banner, IconButton, ListRow, RowGroup } from '@/src/components/ui';
import { type StudentProgress, useResendClassInvitationMutation } from '@/src/data/api';

import { StudentDetailsSheet } from './StudentDetailsSheet';

type Props = { classId: string; userId: string; student: StudentProgress; canEdit: boolean };

export function StudentProfile({ classId, userId, student, canEdit }: Props): ReactElement {
  const { email, invitationId } = student;
  const canInvite = useCanInviteToClass(classId);
  const [resendInvitation] = useResendClassInvitationMutation();
  const [isEditing, setIsEditing] = useState(false);
  const resendAction =
    invitationId && canInvite
      ? {
          label: 'Resend',
          onPress: () =>
            reportOutcome(
              resendInvitation({ classId, invitationId }).unwrap(),
              `Invitation sent to ${email}`,
            ),
        }
      : undefined;

  return (
    <>
      <RowGroup>
        <ListRow
          title={describeStudent(student) || 'No student ID or group'}
          detail={email}
          trailingAction={
            <IconButton
              icon="pencil-outline"
              label="Edit student ID and group"
              tone="brand"
              disabled={!canEdit}
              onPress={() => setIsEditing(true)}
            />
          }
        />
      </RowGroup>
      {student.status === 'unconfirmed' && (
        <Banner
          family="warning"
          title="Email not confirmed"
          message="Ask them to open the invitation in their email."
          action={resendAction}
        />
      )}
      {isEditing && (
        <StudentDetailsSheet
          classId={classId}
          userId={userId}
          student={student}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
