import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { DailyPracticeCard } from '@/src/components/practice/DailyPracticeCard';
import { ChipRow, ErrorState, SkeletonRows, TabScreen } from '@/src/components/ui';
import { VideoLibrary } from '@/src/components/video';
import type { LessonType } from '@/src/data/api';
import { selectLatestResult } from '@/src/data/attempts/attemptsSlice';
import { getErrorMessage } from '@/src/data/errorMessages';
import { LESSON_TYPES, lessonTypePluralNames } from '@/src/data/lessons/lessonTypes';
import { useLessonCatalog } from '@/src/hooks/useLessonCatalog';
import { useRefetchOnScreenFocus } from '@/src/hooks/useRefetchOnScreenFocus';
import { useAppSelector } from '@/src/hooks/useStore';

import { AssignedList } from './AssignedList';
import { LatestResult } from './LatestResult';
import { LessonList } from './LessonList';
import { ResumeCards } from './ResumeCards';

type Section = LessonType | 'video';

const SECTION_OPTIONS: { value: Section; label: string }[] = [
  ...LESSON_TYPES.map((type) => ({ value: type, label: lessonTypePluralNames[type] })),
  { value: 'video', label: 'Videos' },
];

export function LearnScreen(): ReactElement {
  const { lessons, status, error, refetch } = useLessonCatalog();
  const result = useAppSelector(selectLatestResult);
  const [section, setSection] = useState<Section>('lesson');
  const [isRefreshing, setIsRefreshing] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  useRefetchOnScreenFocus(refetch);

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

  function refresh(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  function renderSection(): ReactElement {
    if (section === 'video') return <VideoLibrary />;
    if (status === 'loading') return <SkeletonRows rowCount={8} />;
    if (status === 'error')
      return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
    return <LessonList type={section} lessons={lessons} />;
  }

  return (
    <TabScreen
      title="Learn"
      scrollRef={scrollRef}
      refresh={{ refreshing: isRefreshing, onRefresh: refresh }}
    >
      {result && <LatestResult result={result} />}
      <AssignedList lessons={lessons} />
      <DailyPracticeCard />
      <ResumeCards lessons={lessons} />
      <ChipRow label="Section" options={SECTION_OPTIONS} value={section} onChange={setSection} />
      {renderSection()}
    </TabScreen>
  );
}
