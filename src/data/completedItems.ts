import union from 'lodash/union';

import type { ProgressItem } from './api';
import type { AppThunk } from './store';
import { enqueueSubmission } from './submissions/enqueueSubmission';

export function enqueueCompletion(progressItem: ProgressItem, title: string): AppThunk {
  const key = `${progressItem.itemType}:${progressItem.itemId}`;
  return enqueueSubmission({ endpoint: 'completeItem', args: { progressItem }, title, key });
}

/** Adds the server's items of `itemType` to `storedIds`, which also has those still in the queue. */
export function mergeCompletedIds(
  storedIds: string[],
  items: ProgressItem[],
  itemType: ProgressItem['itemType'],
): string[] {
  const serverIds = items.filter((item) => item.itemType === itemType).map(({ itemId }) => itemId);
  return union(storedIds, serverIds);
}
