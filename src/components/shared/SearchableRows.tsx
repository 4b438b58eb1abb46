import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';

import { EmptyState, RowGroupItem, SearchField } from '@/src/components/ui';

type Searchable = { id: string; title: string; summary: string };

type Props<Item> = { placeholder: string; items: Item[]; renderRow: (item: Item) => ReactElement };

/** A search field and the items whose title or summary matches, for a Sheet that does not scroll. */
export function SearchableRows<Item extends Searchable>({
  placeholder,
  items,
  renderRow,
}: Props<Item>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const term = searchText.trim().toLowerCase();
  const matches = items.filter(({ title, summary }) =>
    `${title} ${summary}`.toLowerCase().includes(term),
  );
  return (
    <>
      <SearchField placeholder={placeholder} value={searchText} onChangeText={setSearchText} />
      <FlashList
        key={term}
        data={matches}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
            {renderRow(item)}
          </RowGroupItem>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            family="neutral"
            title="Nothing found"
            message="Try another word."
          />
        }
      />
    </>
  );
}
