import { type ReactElement, useState } from 'react';

import { Button } from './Button';
import { RowGroup } from './RowGroup';

type Props = { children: ReactElement[] };

const PAGE_SIZE = 30;

/** A RowGroup for a list of any length inside a scroll view. It renders one more page on request. */
export function PagedRowGroup({ children: rows }: Props): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <RowGroup>
      {rows.slice(0, visibleCount)}
      {rows.length > visibleCount && (
        <Button
          label={`Show ${Math.min(PAGE_SIZE, rows.length - visibleCount)} more`}
          variant="plain"
          compact
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
