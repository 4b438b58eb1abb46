import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { describeLessonSummary } from '@/src/components/shared/describeLessonSummary';
import { EducatorGuard } from '@/src/components/shared/EducatorGuard';
import { QueryContent } from '@/src/components/shared/QueryContent';
import { Banner, ListRow, RowGroup, SelectRow, showToast, SkeletonRows } from '@/src/components/ui';
import {
  useCreateAssignmentMutation,
  useListClassesQuery,
  useListLessonsQuery,
} from '@/src/data/api';
import { setFormErrors } from '@/src/data/errorMessages';
import { lessonTypeIcons } from '@/src/data/lessons/lessonTypes';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useNow } from '@/src/hooks/useNow';
import { formatCount } from '@/src/services/formatText';

import { AssignmentEditorLayout } from './AssignmentEditorLayout';
import { assignmentSchema, getDefaultSchedule, serializeSchedule } from './assignmentForm';
import { FieldMessage } from './FieldMessage';
import { GradingNote } from './GradingNote';
import { LessonPickerSheet } from './LessonPickerSheet';
import { ScheduleFields } from './ScheduleFields';

const TITLE = 'New assignment';

export function NewAssignmentScreen(): ReactElement {
  return (
    <EducatorGuard title={TITLE}>
      <NewAssignmentForm />
    </EducatorGuard>
  );
}

function NewAssignmentForm(): ReactElement {
  const { classId = '', lessonId = '' } = useLocalSearchParams<{
    classId?: string;
    lessonId?: string;
  }>();
  const isOnline = useIsOnline();
  const now = useNow();
  const classesQuery = useListClassesQuery();
  const { data: lessons } = useListLessonsQuery();
  const [createAssignment] = useCreateAssignmentMutation();
  const [isPicking, setIsPicking] = useState(false);

  const form = useForm({
    resolver: zodResolver(assignmentSchema),
    defaultValues: { classId, lessonId, ...getDefaultSchedule(now) },
  });
  const classControl = useController({ control: form.control, name: 'classId' });
  const lessonControl = useController({ control: form.control, name: 'lessonId' });
  const lesson = lessons?.find(({ id }) => id === lessonControl.field.value);
  const classOptions = (classesQuery.data ?? [])
    .filter(({ archived }) => !archived)
    .map(({ id, name, studentCount }) => ({
      value: id,
      label: name,
      detail: formatCount(studentCount, 'student'),
    }));

  const submitForm = form.handleSubmit(async (values) => {
    const createAssignmentRequest = { lessonId: values.lessonId, ...serializeSchedule(values) };
    const { error } = await createAssignment({ classId: values.classId, createAssignmentRequest });
    if (error) setFormErrors(form, error);
    else showToast('Assignment created');
  });

  return (
    <AssignmentEditorLayout
      title={TITLE}
      control={form.control}
      submitLabel="Assign"
      disabled={!isOnline}
      onSubmit={submitForm}
    >
      <QueryContent query={classesQuery} skeleton={<SkeletonRows rowCount={2} />}>
        {() => (
          <>
            {classOptions.length === 0 && (
              <Banner
                family="warning"
                message="You have no class yet. Create one on the Classes tab first."
              />
            )}
            <RowGroup>
              <ListRow
                icon={lesson ? lessonTypeIcons[lesson.type] : 'clipboard-text-outline'}
                family={lesson?.category ?? 'brand'}
                title={lesson?.title ?? 'Choose what to assign'}
                detail={
                  lesson ? describeLessonSummary(lesson) : 'A lesson, quiz, case or assessment'
                }
                onPress={() => setIsPicking(true)}
              >
                <FieldMessage error={lessonControl.fieldState.error?.message} />
              </ListRow>
              <SelectRow
                icon="account-group-outline"
                label="Class"
                options={classOptions}
                value={classControl.field.value}
                onChange={classControl.field.onChange}
                disabled={classOptions.length === 0}
              />
            </RowGroup>
            <FieldMessage error={classControl.fieldState.error?.message} />
          </>
        )}
      </QueryContent>
      {lesson && <GradingNote lessonType={lesson.type} />}
      <ScheduleFields control={form.control} disabled={!isOnline} />
      {isPicking && (
        <LessonPickerSheet
          selectedId={lessonControl.field.value}
          onSelect={lessonControl.field.onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </AssignmentEditorLayout>
  );
}
