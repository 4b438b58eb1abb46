import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import { z } from 'zod';

const DEFAULT_OPEN_DAYS = 7;

export const assignmentSchema = z
  .object({
    classId: z.string().min(1, 'Choose a class.'),
    lessonId: z.string().min(1, 'Nothing is chosen yet.'),
    opensAt: z.date(),
    dueAt: z.date(),
    maxAttempts: z.number(),
  })
  .refine(({ opensAt, dueAt }) => dueAt > opensAt, {
    path: ['dueAt'],
    message: 'Choose a due time after the opening time.',
  });

export type AssignmentValues = z.infer<typeof assignmentSchema>;

/** Opens now, and is due at 11:59 PM in a week. */
export function getDefaultSchedule(
  now: Date,
): Pick<AssignmentValues, 'opensAt' | 'dueAt' | 'maxAttempts'> {
  return {
    opensAt: startOfMinute(now),
    dueAt: startOfMinute(endOfDay(addDays(now, DEFAULT_OPEN_DAYS))),
    maxAttempts: 1,
  };
}

export function serializeSchedule({ opensAt, dueAt, maxAttempts }: AssignmentValues): {
  opensAt: string;
  dueAt: string;
  maxAttempts: number;
} {
  return { opensAt: opensAt.toISOString(), dueAt: dueAt.toISOString(), maxAttempts };
}
