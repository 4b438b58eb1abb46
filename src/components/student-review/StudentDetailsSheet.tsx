import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormSheet } from '@/src/components/shared/FormSheet';
import { FormTextField } from '@/src/components/ui';
import { type RosterEntry, useUpdateStudentMutation } from '@/src/data/api';
import { setFormErrors } from '@/src/data/errorMessages';

const MAX_LENGTH = 100;

type Props = { classId: string; userId: string; student: RosterEntry; onClose: () => void };

export function StudentDetailsSheet({ classId, userId, student, onClose }: Props): ReactElement {
  const [updateStudent] = useUpdateStudentMutation();
  const form = useForm({
    defaultValues: { studentId: student.studentId ?? '', groupName: student.groupName ?? '' },
  });

  const submitForm = form.handleSubmit(async ({ studentId, groupName }) => {
    const studentDetails = {
      studentId: studentId.trim() || null,
      groupName: groupName.trim() || null,
    };
    const { error } = await updateStudent({ classId, userId, studentDetails });
    if (error) setFormErrors(form, error);
    else onClose();
  });

  return (
    <FormSheet
      title={student.name}
      submitLabel="Save"
      control={form.control}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="studentId"
        label="Student ID"
        hint="Included in the grade export."
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_LENGTH}
      />
      <FormTextField
        control={form.control}
        name="groupName"
        label="Group"
        hint="The dashboard can be filtered by group."
        maxLength={MAX_LENGTH}
      />
    </FormSheet>
  );
}
