import type { ReactElement } from 'react';

import { DownloadControl } from '@/src/components/shared/downloads/DownloadControl';
import type { LessonSummary } from '@/src/data/api';

import { useLessonDownloads } from './useLessonDownloads';

type Props = { lesson: LessonSummary };

export function LessonDownloadButton({ lesson }: Props): ReactElement {
  return <DownloadControl title={lesson.title} downloads={useLessonDownloads([lesson])} />;
}
