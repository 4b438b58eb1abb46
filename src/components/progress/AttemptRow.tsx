import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ScoreBadge } from '@/src/components/lesson';
import { openLesson } from '@/src/components/player/navigation';
import { ListRow } from '@/src/components/ui';
import type { Attempt } from '@/src/data/api';
import { lessonTypeNames } from '@/src/data/lessons/lessonTypes';

type Props = { attempt: Attempt };

const DAYS_PER_WEEK = 7;

export function formatDay(time: string): string {
  const dayCount = differenceInCalendarDays(new Date(), time);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return format(time, dayCount < DAYS_PER_WEEK ? 'EEEE' : 'MMM d');
}

export function AttemptRow({ attempt }: Props): ReactElement {
  const { id, lessonId, lessonTitle, lessonType, status, startedAt, submittedAt } = attempt;
  return (
    <ListRow
      title={lessonTitle}
      detail={`${lessonTypeNames[lessonType]} · ${formatDay(submittedAt ?? startedAt)}`}
      trailing={<ScoreBadge attempt={attempt} />}
      onPress={() =>
        status === 'in_progress' ? openLesson(lessonId) : router.push(`/attempts/${id}`)
      }
    />
  );
}
