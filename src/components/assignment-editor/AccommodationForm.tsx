import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { max } from 'date-fns/max';
import { startOfMinute } from 'date-fns/startOfMinute';
import { type ReactElement, useEffect } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';

import { Banner, Button, RowGroup, showToast, SwitchRow } from '@/src/components/ui';
import {
  type Accommodation,
  type Assignment,
  useRemoveAccommodationMutation,
  useSetAccommodationMutation,
} from '@/src/data/api';
import { setFormErrors } from '@/src/data/errorMessages';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useNow } from '@/src/hooks/useNow';
import { formatDateTime } from '@/src/services/formatText';

import { DateTimeRow, StepperRow } from './FormRows';

const DEFAULT_EXTENSION_DAYS = 2;
const EXTRA_TIME_RANGE = { min: 0, max: 600, step: 5 };
const EXTRA_ATTEMPTS_RANGE = { min: 0, max: 10 };

type Props = {
  assignment: Assignment;
  userId: string;
  saved?: Accommodation;
  onDirtyChange: (isDirty: boolean) => void;
  onDone: () => void;
};

export function AccommodationForm({
  assignment,
  userId,
  saved,
  onDirtyChange,
  onDone,
}: Props): ReactElement {
  const isOnline = useIsOnline();
  const now = useNow();
  const [setAccommodation] = useSetAccommodationMutation();
  const [removeAccommodation] = useRemoveAccommodationMutation();
  const form = useForm({
    defaultValues: {
      hasLaterDueTime: Boolean(saved?.dueAt),
      dueAt: startOfMinute(
        saved?.dueAt ?? addDays(max([assignment.dueAt, endOfDay(now)]), DEFAULT_EXTENSION_DAYS),
      ),
      extraTimeMin: saved?.extraTimeMin ?? 0,
      extraAttempts: saved?.extraAttempts ?? 0,
    },
  });
  const { control } = form;
  const { errors, isDirty, isSubmitting } = useFormState({ control });
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);
  const { field: laterDueTime } = useController({ control, name: 'hasLaterDueTime' });
  const path = { classId: assignment.classId, assignmentId: assignment.id, userId };

  function getAttemptsHint(): string | undefined {
    if (new Date(assignment.dueAt) >= now) return undefined;
    if (!laterDueTime.value) return 'The assignment has closed, so set a later due date too.';
    if (assignment.lessonType !== 'assessment') return undefined;
    return 'An expired assessment has used an attempt.';
  }

  async function finishRequest(
    request: Promise<{ error?: unknown }>,
    message: string,
  ): Promise<void> {
    const { error } = await request;
    if (error) return setFormErrors(form, error);
    showToast(message);
    onDone();
  }

  const removeSaved = (): Promise<void> =>
    finishRequest(removeAccommodation(path), 'Accommodation removed');

  const submitForm = form.handleSubmit(({ hasLaterDueTime, dueAt, ...extras }) => {
    if (!hasLaterDueTime && extras.extraTimeMin === 0 && extras.extraAttempts === 0) {
      return saved ? removeSaved() : onDone();
    }
    const accommodationRequest = { dueAt: hasLaterDueTime ? dueAt.toISOString() : null, ...extras };
    return finishRequest(
      setAccommodation({ ...path, accommodationRequest }),
      'Accommodation saved',
    );
  });

  return (
    <>
      <RowGroup>
        <SwitchRow
          title="Later due date"
          detail={`For the class: ${formatDateTime(assignment.dueAt)}`}
          value={laterDueTime.value}
          onChange={laterDueTime.onChange}
        />
        {laterDueTime.value && <DateTimeRow control={control} name="dueAt" label="Due" />}
        {assignment.timeLimitMin !== null && (
          <StepperRow
            control={control}
            name="extraTimeMin"
            label="Extra minutes"
            hint={`Added to the ${assignment.timeLimitMin}-minute limit and to the due time.`}
            {...EXTRA_TIME_RANGE}
          />
        )}
        <StepperRow
          control={control}
          name="extraAttempts"
          label="Extra attempts"
          hint={getAttemptsHint()}
          {...EXTRA_ATTEMPTS_RANGE}
        />
      </RowGroup>
      {errors.root?.message && <Banner family="error" message={errors.root.message} />}
      <Button
        label="Save accommodation"
        loading={isSubmitting}
        disabled={!isOnline}
        onPress={submitForm}
      />
      {saved && (
        <Button
          label="Remove accommodation"
          variant="plain"
          family="error"
          disabled={!isOnline}
          onPress={removeSaved}
        />
      )}
    </>
  );
}
