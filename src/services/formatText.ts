import { format } from 'date-fns/format';

/** Formats "1 student" or "2,000 students". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Formats "Mon, Jan 11, 5:00 PM" in the device's time zone. */
export function formatDateTime(time: Date | string): string {
  return format(time, 'EEE, MMM d, h:mm a');
}
