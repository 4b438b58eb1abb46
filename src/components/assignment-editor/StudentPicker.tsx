import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';

import { RosterRow } from '@/src/components/shared/classes/RosterRow';
import { searchRoster } from '@/src/components/shared/classes/searchRoster';
import { QueryContent } from '@/src/components/shared/QueryContent';
import { EmptyState, RowGroupItem, SearchField } from '@/src/components/ui';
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
          <FlashList
            key={searchText}
            data={matches}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={
              <EmptyState
                icon="account-search-outline"
                family="neutral"
                title="No student found"
                message="Only students who have joined the class are listed."
              />
            }
            renderItem={({ item, index }) => (
              <RowGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
                <RosterRow entry={item} onPress={() => onSelect(item)} />
              </RowGroupItem>
            )}
          />
        )}
      </QueryContent>
    </>
  );
}
