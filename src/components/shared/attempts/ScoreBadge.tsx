import type { ReactElement } from 'react';

import { Badge } from '@/src/components/ui';
import type { Attempt } from '@/src/data/api';

type Props = { attempt: Pick<Attempt, 'status' | 'score' | 'passMark' | 'lessonType'> };

/** An attempt's outcome in a few words. */
export function ScoreBadge({ attempt }: Props): ReactElement {
  const { status, score, passMark, lessonType } = attempt;
  if (status === 'in_progress') return <Badge label="In progress" family="brand" />;
  if (status === 'expired') return <Badge label="Expired" family="warning" />;
  if (score === null || lessonType === 'lesson')
    return <Badge label="Completed" family="success" />;
  return score >= passMark ? (
    <Badge label={`${score} · Passed`} family="success" />
  ) : (
    <Badge label={`${score} · Not passed`} family="warning" />
  );
}
