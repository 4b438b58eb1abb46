import type { AttemptResult } from '@/src/data/attempts/openAttempt';
import type { UnsyncedAttempt } from '@/src/data/attempts/unsyncedAttempts';
import type { FamilyName, IconName } from '@/src/theme';

export type Outcome = {
  verdict: string;
  message: string;
  family: FamilyName;
  /** Stands in for the score where there is none to show. */
  icon: IconName;
  score?: number;
  hasLateAnswers?: boolean;
};

export function describeUnsyncedResult({ failure }: UnsyncedAttempt, isOnline: boolean): Outcome {
  if (failure) {
    return {
      verdict: 'Not synced',
      message: `${failure.message} Your answers are still on this device.`,
      family: 'error',
      icon: 'cloud-alert',
    };
  }
  return {
    verdict: 'Pending',
    message: isOnline
      ? 'Sending your answers…'
      : 'Saved on this device. It will sync when you’re back online.',
    family: 'neutral',
    icon: 'cloud-sync-outline',
  };
}

export function describeResult(result: AttemptResult): Outcome {
  const { status, score, passMark, lessonType, hasLateAnswers } = result;
  if (status === 'in_progress') {
    return {
      verdict: 'In progress',
      message: 'Finish it to get your result.',
      family: 'brand',
      icon: 'progress-clock',
    };
  }
  if (status === 'expired') {
    return {
      verdict: 'Past the due date',
      message: 'Your answers are kept, and your educator can still accept them.',
      family: 'warning',
      icon: 'calendar-remove-outline',
    };
  }
  if (lessonType === 'lesson' || score === null) {
    const message = score === null ? 'Nice work.' : `You scored ${score} on its questions.`;
    return { verdict: 'Completed', message, family: 'success', icon: 'check-bold' };
  }
  return score >= passMark
    ? {
        verdict: 'Passed',
        message: `The pass mark is ${passMark}.`,
        family: 'success',
        icon: 'check-bold',
        score,
        hasLateAnswers,
      }
    : {
        verdict: 'Not passed',
        message: `The pass mark is ${passMark}.`,
        family: 'warning',
        icon: 'close-thick',
        score,
        hasLateAnswers,
      };
}
