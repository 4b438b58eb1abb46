import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { RowGroup, SectionLabel } from '@/src/components/ui';
import { useNow } from '@/src/hooks/useNow';

import type { AssignmentValues } from './assignmentForm';
import { DateTimeRow, StepperRow } from './FormRows';

const MAX_ATTEMPTS = 10;

type Props = { control: Control<AssignmentValues>; disabled: boolean };

export function ScheduleFields({ control, disabled }: Props): ReactElement {
  const now = useNow();
  const isPastDue = useWatch({ control, name: 'dueAt' }) < now;
  return (
    <>
      <SectionLabel>Schedule</SectionLabel>
      <RowGroup>
        <DateTimeRow control={control} name="opensAt" label="Opens" disabled={disabled} />
        <DateTimeRow
          control={control}
          name="dueAt"
          label="Due"
          hint={isPastDue ? 'This time has passed, so students can’t start.' : undefined}
          disabled={disabled}
        />
        <StepperRow
          control={control}
          name="maxAttempts"
          label="Attempts"
          hint="The best score counts."
          min={1}
          max={MAX_ATTEMPTS}
          disabled={disabled}
        />
      </RowGroup>
    </>
  );
}
