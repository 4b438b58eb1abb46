import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

/** Formats "1 student" or "2,000 students". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Formats "Mon, Jan 11, 5:00 PM" in the device's time zone. */
export function formatDateTime(time: Date | string): string {
  return format(time, 'EEE, MMM d, h:mm\u00a0a');
}

/** Formats a past day as "Today", "Yesterday", "Monday" or "Jan 4". */
export function formatPastDay(time: string): string {
  const dayCount = differenceInCalendarDays(new Date(), time);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return format(time, dayCount < daysInWeek ? 'EEEE' : 'MMM d');
}

/** Joins the parts of a detail line, leaving out the absent ones. */
export function joinDetails(parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
