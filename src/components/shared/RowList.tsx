import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { EmptyState, RowGroupItem } from '@/src/components/ui';

type Props<Item> = {
  items: Item[];
  renderRow: (item: Item) => ReactElement;
  emptyTitle?: string;
  emptyMessage: string;
};

/** A virtualized RowGroup of search results. Key it by the search, so that each one starts at the top. */
export function RowList<Item>({
  items,
  renderRow,
  emptyTitle = 'Nothing found',
  emptyMessage,
}: Props<Item>): ReactElement {
  return (
    <FlashList
      data={items}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </RowGroupItem>
      )}
      ListEmptyComponent={
        <EmptyState icon="magnify" family="neutral" title={emptyTitle} message={emptyMessage} />
      }
    />
  );
}
