import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { describeLessonSummary } from '@/src/components/shared/describeLessonSummary';
import { ListRow, OptionSheet, RowGroup, showToast } from '@/src/components/ui';
import { type Class, useCreateAssignmentMutation, useListLessonsQuery } from '@/src/data/api';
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

/** `classes` holds at least one class, and none that is archived. */
type Props = { title: string; classes: Class[] };

export function NewAssignmentForm({ title, classes }: Props): ReactElement {
  const { classId, lessonId = '' } = useLocalSearchParams<{
    classId?: string;
    lessonId?: string;
  }>();
  const isOnline = useIsOnline();
  const now = useNow();
  const { data: lessons } = useListLessonsQuery();
  const [createAssignment] = useCreateAssignmentMutation();
  const [openSheet, setOpenSheet] = useState<'lesson' | 'class' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const form = useForm({
    resolver: zodResolver(assignmentSchema),
    defaultValues: {
      classId: classId ?? (classes.length === 1 ? classes[0].id : ''),
      lessonId,
      ...getDefaultSchedule(now),
    },
  });
  const classControl = useController({ control: form.control, name: 'classId' });
  const lessonControl = useController({ control: form.control, name: 'lessonId' });
  const lesson = lessons?.find(({ id }) => id === lessonControl.field.value);
  const selectedClass = classes.find(({ id }) => id === classControl.field.value);
  const classOptions = classes.map(({ id, name, studentCount }) => ({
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
      title={title}
      control={form.control}
      submitLabel="Assign"
      disabled={!isOnline}
      onSubmit={submitForm}
    >
      <RowGroup>
        <ListRow
          icon={lesson ? lessonTypeIcons[lesson.type] : 'clipboard-text-outline'}
          family={lesson?.category ?? 'brand'}
          title={lesson?.title ?? 'Choose what to assign'}
          detail={lesson ? describeLessonSummary(lesson) : 'A lesson, quiz, case or assessment'}
          onPress={() => setOpenSheet('lesson')}
        >
          <FieldMessage error={lessonControl.fieldState.error?.message} />
        </ListRow>
        <ListRow
          icon="account-group-outline"
          title={selectedClass?.name ?? 'Choose who gets it'}
          detail={
            selectedClass
              ? formatCount(selectedClass.studentCount, 'student')
              : 'One of your classes'
          }
          onPress={() => setOpenSheet('class')}
        >
          <FieldMessage error={classControl.fieldState.error?.message} />
        </ListRow>
      </RowGroup>
      {lesson && <GradingNote lessonType={lesson.type} />}
      <ScheduleFields control={form.control} disabled={!isOnline} />
      <OptionSheet
        visible={openSheet === 'class'}
        label="Class"
        options={classOptions}
        value={classControl.field.value}
        onChange={classControl.field.onChange}
        onClose={closeSheet}
      />
      {openSheet === 'lesson' && (
        <LessonPickerSheet
          selectedId={lessonControl.field.value}
          onSelect={lessonControl.field.onChange}
          onClose={closeSheet}
        />
      )}
    </AssignmentEditorLayout>
  );
}
