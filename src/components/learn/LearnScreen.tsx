import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { useEndedAttemptRemoval } from '@/src/components/shared/attempts/useEndedAttemptRemoval';
import { LoadFailure } from '@/src/components/shared/LoadFailure';
import { ChipRow, type Option, SkeletonRows, TabScreen } from '@/src/components/ui';
import { selectLatestResult } from '@/src/data/attempts/attemptsSlice';
import {
  type LearnFilter,
  learnFilterChanged,
  selectLearnFilter,
} from '@/src/data/lessons/learnFilterSlice';
import { LESSON_TYPES, lessonTypePluralNames } from '@/src/data/lessons/lessonTypes';
import { useLessonCatalog } from '@/src/hooks/useLessonCatalog';
import { useRefetchOnScreenFocus } from '@/src/hooks/useRefetchOnScreenFocus';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';

import { AssignedList } from './AssignedList';
import { DailyPracticeCard } from './DailyPracticeCard';
import { LatestResult } from './LatestResult';
import { LessonList } from './LessonList';
import { LastOpenLesson, RunningAssessments } from './ResumeCards';
import { VideoLibrary } from './VideoLibrary';

const SECTION_OPTIONS: Option<LearnFilter['section']>[] = [
  ...LESSON_TYPES.map((type) => ({ value: type, label: lessonTypePluralNames[type] })),
  { value: 'video', label: 'Videos' },
];

export function LearnScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { lessons, status, error, refetch } = useLessonCatalog();
  const result = useAppSelector(selectLatestResult);
  const { section } = useAppSelector(selectLearnFilter);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  useRefetchOnScreenFocus(refetch);
  useEndedAttemptRemoval(lessons);

  const resultId = result?.id;
  const revealedResultId = useRef(resultId);
  // On focus, because a screen that the player covers cannot scroll.
  useFocusEffect(
    useCallback(() => {
      if (resultId === undefined || resultId === revealedResultId.current) return;
      revealedResultId.current = resultId;
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }, [resultId]),
  );

  function refreshCatalog(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  function renderSection(): ReactElement {
    if (section === 'video') return <VideoLibrary />;
    if (status === 'loading') return <SkeletonRows rowCount={8} />;
    if (status === 'error') return <LoadFailure error={error} onRetry={refetch} />;
    return <LessonList type={section} lessons={lessons} />;
  }

  return (
    <TabScreen
      title="Learn"
      scrollRef={scrollRef}
      refresh={{ refreshing: isRefreshing, onRefresh: refreshCatalog }}
      sidebar={
        <>
          {result && <LatestResult result={result} />}
          <RunningAssessments lessons={lessons} />
          <AssignedList lessons={lessons} />
          <DailyPracticeCard />
          <LastOpenLesson lessons={lessons} />
        </>
      }
    >
      <ChipRow
        label="Section"
        options={SECTION_OPTIONS}
        value={section}
        onChange={(value) => dispatch(learnFilterChanged({ section: value }))}
      />
      {renderSection()}
    </TabScreen>
  );
}
