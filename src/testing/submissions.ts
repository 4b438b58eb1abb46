import type { AppStore } from '@/src/data/store';
import { enqueueSubmission } from '@/src/data/submissions/enqueueSubmission';

export const RESULT_ROUTE = 'PUT /progress';

/** Queues a result that `itemId` identifies in its title and in its request body. */
export function enqueueResult(store: AppStore, itemId: string, key?: string): void {
  const args = { progressItem: { itemId, itemType: 'sound' as const } };
  store.dispatch(enqueueSubmission({ endpoint: 'completeItem', args, title: itemId, key }));
}
