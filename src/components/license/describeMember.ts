import type { SeatHolder } from '@/src/data/api';

export function describeMember({ email, classCount }: SeatHolder): string {
  if (classCount === 0) return email;
  return `${email} · ${classCount}\u00a0${classCount === 1 ? 'class' : 'classes'}`;
}
