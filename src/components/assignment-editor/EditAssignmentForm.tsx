import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useCanEditClass } from '@/src/components/shared/classes/useCanEditClass';
import { reportOutcome } from '@/src/components/shared/reportOutcome';
import { useConfirmation } from '@/src/components/shared/useConfirmation';
import { Banner, ListRow, RowGroup, showToast } from '@/src/components/ui';
import { type Assignment, useUpdateAssignmentMutation } from '@/src/data/api';
import { setFormErrors } from '@/src/data/errorMessages';
import { lessonTypeIcons, lessonTypeNames } from '@/src/data/lessons/lessonTypes';
import { joinDetails } from '@/src/services/formatText';
import { spacing } from '@/src/theme';

import { AccommodationList } from './AccommodationList';
import { AssignmentEditorLayout } from './AssignmentEditorLayout';
import { assignmentSchema, serializeSchedule } from './assignmentForm';
import { GradingNote } from './GradingNote';
import { ScheduleFields } from './ScheduleFields';

type Props = { title: string; assignment: Assignment };

export function EditAssignmentForm({ title, assignment }: Props): ReactElement {
  const {
    id: assignmentId,
    classId,
    lessonId,
    lessonTitle,
    lessonType,
    timeLimitMin,
    passMark,
    maxAttempts,
    archived,
  } = assignment;
  const canEditClass = useCanEditClass(classId);
  const [updateAssignment] = useUpdateAssignmentMutation();
  const { requestConfirmation, dialog } = useConfirmation();
  const form = useForm({
    resolver: zodResolver(assignmentSchema),
    defaultValues: {
      classId,
      lessonId,
      maxAttempts,
      opensAt: new Date(assignment.opensAt),
      dueAt: new Date(assignment.dueAt),
    },
  });
  const canEdit = canEditClass && !archived;

  const submitForm = form.handleSubmit(async (values) => {
    const { error } = await updateAssignment({
      classId,
      assignmentId,
      updateAssignmentRequest: serializeSchedule(values),
    });
    if (error) setFormErrors(form, error);
    else showToast('Assignment saved');
  });

  const setArchived = (isArchived: boolean): Promise<unknown> =>
    updateAssignment({
      classId,
      assignmentId,
      updateAssignmentRequest: { archived: isArchived },
    }).unwrap();

  const restoreAssignment = (): Promise<void> =>
    reportOutcome(setArchived(false), 'Assignment restored');

  const confirmArchiving = (): void =>
    requestConfirmation({
      title: 'Archive this assignment?',
      message:
        'Students can no longer start it, and it leaves the dashboard and the export. Its attempts are kept, and you can restore it.',
      confirmLabel: 'Archive',
      successMessage: 'Assignment archived',
      runAction: () => setArchived(true),
    });

  return (
    <AssignmentEditorLayout
      title={title}
      control={form.control}
      submitLabel={archived ? 'Restore assignment' : 'Save'}
      disabled={!canEditClass}
      onSubmit={archived ? restoreAssignment : submitForm}
    >
      <RowGroup>
        <ListRow
          icon={lessonTypeIcons[lessonType]}
          title={lessonTitle}
          detail={joinDetails([
            lessonTypeNames[lessonType],
            timeLimitMin !== null && `${timeLimitMin} min`,
            lessonType !== 'lesson' && `Pass\u00a0mark\u00a0${passMark}%`,
          ])}
        />
      </RowGroup>
      {archived ? (
        <Banner
          family="warning"
          icon="archive-outline"
          title="Archived"
          message="Students can’t start it, and it isn’t on the dashboard."
        />
      ) : (
        <GradingNote lessonType={lessonType} />
      )}
      <ScheduleFields control={form.control} disabled={!canEdit} />
      <AccommodationList assignment={assignment} disabled={!canEdit} />
      {!archived && (
        <RowGroup style={styles.archiving}>
          <ListRow
            icon="archive-outline"
            title="Archive assignment"
            destructive
            disabled={!canEditClass}
            onPress={confirmArchiving}
          />
        </RowGroup>
      )}
      {dialog}
    </AssignmentEditorLayout>
  );
}

const styles = StyleSheet.create({
  archiving: { marginTop: spacing.md },
});
