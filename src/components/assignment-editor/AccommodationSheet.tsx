import { type ReactElement, useState } from 'react';

import { GuardedSheet } from '@/src/components/shared/GuardedSheet';
import type { Accommodation, Assignment } from '@/src/data/api';

import { AccommodationForm } from './AccommodationForm';
import { type PickedStudent, StudentPicker } from './StudentPicker';

type Props = {
  assignment: Assignment;
  accommodations: Accommodation[];
  initialStudent?: PickedStudent;
  onClose: () => void;
};

/** Both steps share one sheet, because iOS cannot present a modal while it dismisses another. */
export function AccommodationSheet({
  assignment,
  accommodations,
  initialStudent,
  onClose,
}: Props): ReactElement {
  const [student, setStudent] = useState(initialStudent);
  const [isDirty, setIsDirty] = useState(false);
  return (
    <GuardedSheet
      title={student?.name ?? 'Choose a student'}
      scroll={student !== undefined}
      isDirty={isDirty}
      onClose={onClose}
    >
      {student ? (
        <AccommodationForm
          assignment={assignment}
          userId={student.userId}
          saved={accommodations.find(({ userId }) => userId === student.userId)}
          onDirtyChange={setIsDirty}
          onDone={onClose}
        />
      ) : (
        <StudentPicker classId={assignment.classId} onSelect={setStudent} />
      )}
    </GuardedSheet>
  );
}
