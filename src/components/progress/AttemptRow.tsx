import type { ReactElement } from 'react';

import { ScoreBadge } from '@/src/components/shared/attempts/ScoreBadge';
import { openAttemptReview, openLesson } from '@/src/components/shared/lesson/navigation';
import { ListRow } from '@/src/components/ui';
import type { Attempt } from '@/src/data/api';
import { lessonTypeNames } from '@/src/data/lessons/lessonTypes';
import { formatPastDay } from '@/src/services/formatText';

type Props = { attempt: Attempt };

export function AttemptRow({ attempt }: Props): ReactElement {
  const { id, lessonId, lessonTitle, lessonType, status, startedAt, submittedAt } = attempt;
  return (
    <ListRow
      title={lessonTitle}
      detail={`${lessonTypeNames[lessonType]} · ${formatPastDay(submittedAt ?? startedAt)}`}
      trailing={<ScoreBadge attempt={attempt} />}
      onPress={() => (status === 'in_progress' ? openLesson(lessonId) : openAttemptReview(id))}
    />
  );
}
