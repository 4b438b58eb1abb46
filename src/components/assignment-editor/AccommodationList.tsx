import { type ReactElement, useState } from 'react';

import { QueryContent } from '@/src/components/shared/QueryContent';
import { ListRow, RowGroup, SectionLabel, SkeletonRows } from '@/src/components/ui';
import { type Accommodation, type Assignment, useListAccommodationsQuery } from '@/src/data/api';
import { formatCount, formatDateTime, joinDetails } from '@/src/services/formatText';

import { AccommodationSheet } from './AccommodationSheet';
import type { PickedStudent } from './StudentPicker';

function describeAccommodation({ dueAt, extraTimeMin, extraAttempts }: Accommodation): string {
  return joinDetails([
    dueAt !== null && `Due ${formatDateTime(dueAt)}`,
    extraTimeMin > 0 && `${extraTimeMin} min extra`,
    extraAttempts > 0 && formatCount(extraAttempts, 'extra attempt'),
  ]);
}

type Props = { assignment: Assignment; disabled: boolean };

export function AccommodationList({ assignment, disabled }: Props): ReactElement {
  const query = useListAccommodationsQuery({
    classId: assignment.classId,
    assignmentId: assignment.id,
  });
  // A sheet without a student starts by asking for one.
  const [sheet, setSheet] = useState<{ student?: PickedStudent } | null>(null);

  return (
    <>
      <SectionLabel>Accommodations</SectionLabel>
      <QueryContent query={query} skeleton={<SkeletonRows rowCount={1} />}>
        {(accommodations) => (
          <>
            <RowGroup>
              {accommodations.map((accommodation) => (
                <ListRow
                  key={accommodation.userId}
                  icon="account-clock-outline"
                  family="neutral"
                  title={accommodation.studentName}
                  detail={describeAccommodation(accommodation)}
                  disabled={disabled}
                  onPress={() =>
                    setSheet({
                      student: { userId: accommodation.userId, name: accommodation.studentName },
                    })
                  }
                />
              ))}
              <ListRow
                icon="plus"
                title="Add for one student"
                detail="More time or another attempt"
                disabled={disabled}
                onPress={() => setSheet({})}
              />
            </RowGroup>
            {sheet && (
              <AccommodationSheet
                assignment={assignment}
                accommodations={accommodations}
                initialStudent={sheet.student}
                onClose={() => setSheet(null)}
              />
            )}
          </>
        )}
      </QueryContent>
    </>
  );
}
