import type { Outcome } from '@/src/services/classResults';
import type { FamilyName, IconName } from '@/src/theme';

export const outcomeFamilies: Record<Outcome, FamilyName> = {
  not_started: 'neutral',
  missed: 'neutral',
  started: 'brand',
  expired: 'warning',
  completed: 'success',
  passed: 'success',
  below_pass_mark: 'error',
};

export const resultMarks = {
  belowPassMark: { icon: 'arrow-down', meaning: 'Below the pass mark' },
  arrivedLate: { icon: 'clock-outline', meaning: 'Arrived after the due date' },
  hasLateAnswers: { icon: 'flag', meaning: 'Late answers to review' },
} satisfies Record<string, { icon: IconName; meaning: string }>;
