import type { ReactElement } from 'react';

import { LessonPreview } from '@/src/components/shared/lesson/LessonPreview';
import { navigateBack } from '@/src/components/ui';

import { DraftGuard } from './DraftGuard';

export function DraftPreviewScreen(): ReactElement {
  return (
    <DraftGuard>
      {({ content }) => <LessonPreview content={content} onClose={navigateBack} />}
    </DraftGuard>
  );
}
