import type { ReactElement } from 'react';

import { DownloadSummary } from '@/src/components/shared/downloads/DownloadSummary';
import type { LessonSummary } from '@/src/data/api';

import { useLessonDownloads } from './useLessonDownloads';

type Props = { lessons: LessonSummary[] };

export function LessonDownloadBar({ lessons }: Props): ReactElement {
  return <DownloadSummary downloads={useLessonDownloads(lessons)} />;
}
