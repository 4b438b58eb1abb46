import type { ReactElement } from 'react';

import { Banner } from '@/src/components/ui';
import type { LessonType } from '@/src/data/api';

type Props = { lessonType: LessonType };

export function GradingNote({ lessonType }: Props): ReactElement {
  return lessonType === 'assessment' ? (
    <Banner
      icon="shield-check-outline"
      title="Suited to grades"
      message="An assessment is timed and never shows its answers. Students need a connection to start it."
    />
  ) : (
    <Banner
      family="neutral"
      title="For practice"
      message="Students see the answers as they go, even offline. For grades, assign an assessment."
    />
  );
}
