import partition from 'lodash/partition';
import { type ReactElement, useState } from 'react';

import { EmptyState, RowGroup, SectionLabel, SwitchRow, Text } from '@/src/components/ui';
import type { LessonSummary, LessonType } from '@/src/data/api';
import { lessonTypeIcons, lessonTypePluralNames } from '@/src/data/lessons/lessonTypes';
import { useIsSoundLocked } from '@/src/hooks/useIsSoundLocked';

import { LessonDownloadBar } from './LessonDownloadBar';
import { LessonRow } from './LessonRow';

type Props = { type: LessonType; lessons: LessonSummary[] };

/** The items of one type: the curriculum in its order, then those that educators wrote. */
export function LessonList({ type, lessons }: Props): ReactElement {
  const isLocked = useIsSoundLocked();
  const [isNursingTrackOnly, setIsNursingTrackOnly] = useState(false);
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
    ({ curated, nursingTrack }) => !isNursingTrackOnly || nursingTrack || !curated,
  );
  const [curatedLessons, classLessons] = partition(shownLessons, 'curated');
  const renderRows = (rows: LessonSummary[]): ReactElement => (
    <RowGroup>
      {rows.map((lesson) => (
        <LessonRow key={lesson.id} lesson={lesson} isLocked={isLocked(lesson)} />
      ))}
    </RowGroup>
  );

  return (
    <>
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
      <RowGroup>
        <SwitchRow
          title="Nursing track only"
          detail="The essentials for bedside care"
          value={isNursingTrackOnly}
          onChange={setIsNursingTrackOnly}
        />
      </RowGroup>
    </>
  );
}
