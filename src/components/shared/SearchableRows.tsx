import { type ReactElement, useState } from 'react';

import { SearchField } from '@/src/components/ui';

import { RowList } from './RowList';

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
      <RowList key={term} items={matches} renderRow={renderRow} emptyMessage="Try another word." />
    </>
  );
}
