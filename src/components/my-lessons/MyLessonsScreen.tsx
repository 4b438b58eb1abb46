import partition from 'lodash/partition';
import { type ReactElement, useState } from 'react';

import { EducatorGuard } from '@/src/components/shared/EducatorGuard';
import { QueryContent } from '@/src/components/shared/QueryContent';
import { Button, EmptyState, PagedRowGroup, SectionLabel, StackScreen } from '@/src/components/ui';
import { useListOwnLessonsQuery } from '@/src/data/api';
import { selectLessonEdits } from '@/src/data/authoring/lessonEditsSlice';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useAppSelector } from '@/src/hooks/useStore';

import { LessonActionsSheet } from './LessonActionsSheet';
import { type LessonEntry, listLessonEntries } from './lessonEntries';
import { LessonEntryRow } from './LessonEntryRow';
import { NewLessonSheet } from './NewLessonSheet';

const TITLE = 'My lessons';

export function MyLessonsScreen(): ReactElement {
  return (
    <EducatorGuard title={TITLE}>
      <OwnLessons />
    </EducatorGuard>
  );
}

function OwnLessons(): ReactElement {
  const query = useListOwnLessonsQuery();
  const edits = useAppSelector(selectLessonEdits);
  const isOnline = useIsOnline();
  const [isCreating, setIsCreating] = useState(false);
  const [selectedEntry, setSelectedEntry] = useState<LessonEntry>();
  const entries = listLessonEntries(query.data ?? [], edits);
  const [archivedEntries, currentEntries] = partition(entries, ({ saved }) => saved?.archived);

  const renderRows = (rowEntries: LessonEntry[]): ReactElement => (
    <PagedRowGroup>
      {rowEntries.map((entry) => (
        <LessonEntryRow key={entry.id} entry={entry} onMore={() => setSelectedEntry(entry)} />
      ))}
    </PagedRowGroup>
  );

  return (
    <StackScreen
      title={TITLE}
      footer={
        <Button
          label="New lesson"
          icon="plus"
          disabled={!isOnline}
          onPress={() => setIsCreating(true)}
        />
      }
    >
      {currentEntries.length > 0 && renderRows(currentEntries)}
      <QueryContent query={query} errorTitle="Your lessons didn’t load">
        {() =>
          currentEntries.length === 0 && (
            <EmptyState
              icon="book-edit-outline"
              title="Build your own lesson"
              message="Combine Library sounds with your own files and questions, or start from a copy of a Bellside lesson."
            />
          )
        }
      </QueryContent>
      {archivedEntries.length > 0 && (
        <>
          <SectionLabel>Archived</SectionLabel>
          {renderRows(archivedEntries)}
        </>
      )}
      {isCreating && <NewLessonSheet onClose={() => setIsCreating(false)} />}
      {selectedEntry && (
        <LessonActionsSheet entry={selectedEntry} onClose={() => setSelectedEntry(undefined)} />
      )}
    </StackScreen>
  );
}
