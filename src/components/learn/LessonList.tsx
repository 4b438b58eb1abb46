import partition from 'lodash/partition';
import type { ReactElement } from 'react';

import {
  EmptyState,
  type Option,
  PagedRowGroup,
  SectionLabel,
  SegmentedControl,
  Text,
} from '@/src/components/ui';
import type { LessonSummary, LessonType } from '@/src/data/api';
import {
  type LearnFilter,
  learnFilterChanged,
  selectLearnFilter,
} from '@/src/data/lessons/learnFilterSlice';
import { lessonTypeIcons, lessonTypePluralNames } from '@/src/data/lessons/lessonTypes';
import { useIsContentLocked } from '@/src/hooks/useIsContentLocked';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';

import { LessonDownloadBar } from './LessonDownloadBar';
import { LessonRow } from './LessonRow';

type Props = { type: LessonType; lessons: LessonSummary[] };

const TRACK_OPTIONS: Option<LearnFilter['track']>[] = [
  { value: 'full', label: 'Full course' },
  { value: 'nursing', label: 'Nursing track' },
];

/** The items of one type: the curriculum in its order, then those that educators wrote. */
export function LessonList({ type, lessons }: Props): ReactElement {
  const isLocked = useIsContentLocked();
  const dispatch = useAppDispatch();
  const { track } = useAppSelector(selectLearnFilter);
  const typeLessons = lessons.filter((lesson) => lesson.type === type);
  if (typeLessons.length === 0) {
    return (
      <EmptyState
        icon={lessonTypeIcons[type]}
        title={`No ${lessonTypePluralNames[type].toLowerCase()} yet`}
        message="Choose another section, or check back later."
      />
    );
  }

  const shownLessons = typeLessons.filter(
    ({ curated, nursingTrack }) => track === 'full' || nursingTrack || !curated,
  );
  const [curatedLessons, classLessons] = partition(shownLessons, 'curated');
  const renderRows = (rows: LessonSummary[]): ReactElement => (
    <PagedRowGroup>
      {rows.map((lesson) => (
        <LessonRow key={lesson.id} lesson={lesson} isLocked={isLocked(lesson)} />
      ))}
    </PagedRowGroup>
  );

  return (
    <>
      <SegmentedControl
        label="Track"
        options={TRACK_OPTIONS}
        value={track}
        onChange={(value) => dispatch(learnFilterChanged({ track: value }))}
      />
      {type === 'assessment' ? (
        <Text variant="caption" tone="secondary">
          Timed and scored. You need to be online to start one.
        </Text>
      ) : (
        <LessonDownloadBar
          key={type}
          lessons={shownLessons.filter((lesson) => !isLocked(lesson))}
        />
      )}
      {curatedLessons.length > 0 && renderRows(curatedLessons)}
      {classLessons.length > 0 && (
        <>
          <SectionLabel>From your classes</SectionLabel>
          {renderRows(classLessons)}
        </>
      )}
    </>
  );
}
