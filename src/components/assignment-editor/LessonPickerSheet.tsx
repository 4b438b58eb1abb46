import { type ReactElement, useState } from 'react';

import { describeLessonSummary } from '@/src/components/shared/describeLessonSummary';
import { QueryContent } from '@/src/components/shared/QueryContent';
import { RowList } from '@/src/components/shared/RowList';
import { ChipRow, Icon, ListRow, SearchField, Sheet } from '@/src/components/ui';
import { type LessonSummary, useListLessonsQuery } from '@/src/data/api';
import {
  LESSON_TYPES,
  lessonTypeIcons,
  lessonTypePluralNames,
} from '@/src/data/lessons/lessonTypes';
import { categoryNames } from '@/src/theme';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'own', label: 'Mine' },
  ...LESSON_TYPES.map((value) => ({ value, label: lessonTypePluralNames[value] })),
] as const;

type Filter = (typeof FILTERS)[number]['value'];

function matchesFilter({ type, curated }: LessonSummary, filter: Filter): boolean {
  return filter === 'all' || filter === type || (filter === 'own' && !curated);
}

/** Includes the category's ID, because educators also search for "cardiac" and "pulmonary". */
function getSearchableText({ title, summary, type, category }: LessonSummary): string {
  return [
    title,
    summary,
    lessonTypePluralNames[type],
    category,
    category && categoryNames[category],
  ]
    .join(' ')
    .toLowerCase();
}

type Props = { selectedId: string; onSelect: (lessonId: string) => void; onClose: () => void };

export function LessonPickerSheet({ selectedId, onSelect, onClose }: Props): ReactElement {
  const query = useListLessonsQuery();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<Filter>('all');

  const searchTerm = searchText.trim().toLowerCase();
  const matches = (query.data ?? []).filter(
    (lesson) => matchesFilter(lesson, filter) && getSearchableText(lesson).includes(searchTerm),
  );

  const renderRow = (lesson: LessonSummary): ReactElement => (
    <ListRow
      icon={lessonTypeIcons[lesson.type]}
      family={lesson.category ?? 'brand'}
      title={lesson.title}
      detail={describeLessonSummary(lesson)}
      trailing={lesson.id === selectedId && <Icon name="check" tone="brand" label="Selected" />}
      hidesChevron
      onPress={() => {
        onSelect(lesson.id);
        onClose();
      }}
    />
  );

  return (
    <Sheet visible title="Choose what to assign" scroll={false} onClose={onClose}>
      <SearchField
        placeholder="Search by title or topic"
        value={searchText}
        onChangeText={setSearchText}
      />
      <ChipRow label="Type" options={FILTERS} value={filter} onChange={setFilter} />
      <QueryContent query={query}>
        {() => (
          <RowList
            key={filter + searchTerm}
            items={matches}
            renderRow={renderRow}
            emptyMessage="Try another word or type. Your own lessons appear here once you publish them."
          />
        )}
      </QueryContent>
    </Sheet>
  );
}
