import { type ReactElement, useState } from 'react';

import { lessonTypeHints } from '@/src/components/shared/authoring/lessonTypeHints';
import { openBuilder } from '@/src/components/shared/authoring/navigation';
import { describeLessonSummary } from '@/src/components/shared/describeLessonSummary';
import { QueryContent } from '@/src/components/shared/QueryContent';
import { SearchableRows } from '@/src/components/shared/SearchableRows';
import { Banner, ListRow, RowGroup, Sheet } from '@/src/components/ui';
import { type LessonSummary, type LessonType, useListLessonsQuery } from '@/src/data/api';
import { BUILDABLE_TYPES } from '@/src/data/authoring/lessonContent';
import { startLesson } from '@/src/data/authoring/lessonEditing';
import { getErrorMessage } from '@/src/data/errorMessages';
import { lessonTypeIcons, lessonTypeNames } from '@/src/data/lessons/lessonTypes';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useAppDispatch } from '@/src/hooks/useStore';

import { useLessonCopy } from './useLessonCopy';

type Props = { onClose: () => void };

export function NewLessonSheet({ onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [isChoosingSource, setIsChoosingSource] = useState(false);

  function startBlankLesson(type: LessonType): void {
    onClose();
    openBuilder(dispatch(startLesson(type)));
  }

  if (isChoosingSource) {
    return (
      <Sheet visible title="Start from a copy" scroll={false} onClose={onClose}>
        <CopySources onClose={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet visible title="What will you build?" onClose={onClose}>
      <RowGroup>
        {BUILDABLE_TYPES.map((type) => (
          <ListRow
            key={type}
            icon={lessonTypeIcons[type]}
            title={lessonTypeNames[type]}
            detail={lessonTypeHints[type]}
            onPress={() => startBlankLesson(type)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="content-copy"
          title="Start from a copy"
          detail="Adapt one of Bellside’s lessons or quizzes."
          onPress={() => setIsChoosingSource(true)}
        />
      </RowGroup>
    </Sheet>
  );
}

function isCopyable({ curated, type }: LessonSummary): boolean {
  return curated && (type === 'lesson' || type === 'quiz');
}

function CopySources({ onClose }: Props): ReactElement {
  const query = useListLessonsQuery();
  const isOnline = useIsOnline();
  const { copyLesson, isCopying, error } = useLessonCopy(onClose);
  return (
    <>
      {error !== undefined && <Banner family="error" message={getErrorMessage(error)} />}
      <QueryContent query={query}>
        {(lessons) => (
          <SearchableRows
            placeholder="Search lessons and quizzes"
            items={lessons.filter(isCopyable)}
            renderRow={(lesson) => (
              <ListRow
                icon={lessonTypeIcons[lesson.type]}
                family={lesson.category ?? 'brand'}
                title={lesson.title}
                detail={describeLessonSummary(lesson)}
                hidesChevron
                disabled={!isOnline || isCopying}
                onPress={() => copyLesson(lesson.id)}
              />
            )}
          />
        )}
      </QueryContent>
    </>
  );
}
