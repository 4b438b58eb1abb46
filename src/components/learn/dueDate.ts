import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

export function formatDueDate(dueAt: string, now: Date): string {
  const dayCount = differenceInCalendarDays(dueAt, now);
  if (dayCount === 0) return `Due today, ${format(dueAt, 'p')}`;
  if (dayCount === 1) return 'Due tomorrow';
  return `Due ${format(dueAt, dayCount < daysInWeek ? 'EEE' : 'MMM d')}`;
}

export function isDueSoon(dueAt: string, now: Date): boolean {
  return differenceInCalendarDays(dueAt, now) <= 1;
}
