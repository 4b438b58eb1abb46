import { type ReactElement, useState } from 'react';

import { RosterRow } from '@/src/components/shared/classes/RosterRow';
import { searchRoster } from '@/src/components/shared/classes/searchRoster';
import { QueryContent } from '@/src/components/shared/QueryContent';
import { RowList } from '@/src/components/shared/RowList';
import { SearchField } from '@/src/components/ui';
import { useGetRosterQuery } from '@/src/data/api';

export type PickedStudent = { userId: string; name: string };

type Props = { classId: string; onSelect: (student: PickedStudent) => void };

/** A searchable list of the students who have joined. */
export function StudentPicker({ classId, onSelect }: Props): ReactElement {
  const query = useGetRosterQuery({ classId });
  const [searchText, setSearchText] = useState('');
  const matches = searchRoster(query.data ?? [], searchText).flatMap(({ userId, ...entry }) =>
    userId ? { ...entry, userId } : [],
  );

  return (
    <>
      <SearchField placeholder="Search students" value={searchText} onChangeText={setSearchText} />
      <QueryContent query={query}>
        {() => (
          <RowList
            key={searchText}
            items={matches}
            renderRow={(entry) => <RosterRow entry={entry} onPress={() => onSelect(entry)} />}
            emptyTitle="No student found"
            emptyMessage="Only students who have joined the class are listed."
          />
        )}
      </QueryContent>
    </>
  );
}
