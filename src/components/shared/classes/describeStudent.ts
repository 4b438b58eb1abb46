import type { RosterEntry } from '@/src/data/api';
import { joinDetails } from '@/src/services/formatText';

export function describeStudent({
  studentId,
  groupName,
}: Partial<Pick<RosterEntry, 'studentId' | 'groupName'>>): string {
  return joinDetails([studentId ?? undefined, groupName ?? undefined]);
}
