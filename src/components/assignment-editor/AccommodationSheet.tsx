import { type ReactElement, useState } from 'react';

import { Sheet } from '@/src/components/ui';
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
  return (
    <Sheet
      visible
      title={student?.name ?? 'Choose a student'}
      scroll={student !== undefined}
      onClose={onClose}
    >
      {student ? (
        <AccommodationForm
          assignment={assignment}
          userId={student.userId}
          saved={accommodations.find(({ userId }) => userId === student.userId)}
          onDone={onClose}
        />
      ) : (
        <StudentPicker classId={assignment.classId} onSelect={setStudent} />
      )}
    </Sheet>
  );
}
