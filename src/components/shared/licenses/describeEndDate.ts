import { format } from 'date-fns/format';

function formatDate(timestamp: string): string {
  return format(timestamp, 'MMM d, yyyy');
}

export function describeEndDate(endsAt: string, hasEnded: boolean): string {
  if (!hasEnded) return `Until ${formatDate(endsAt)}`;
  // The operator can end a license before its end date.
  return new Date(endsAt) > new Date() ? 'Ended early' : `Ended ${formatDate(endsAt)}`;
}
