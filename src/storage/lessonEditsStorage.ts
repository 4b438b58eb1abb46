import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';
import type { Storage } from 'redux-persist';
import { z } from 'zod';

import { createMergingStorage } from './mergingStorage';
import { createStateStorage } from './stateStorage';

const editsSchema = z.record(z.string(), z.unknown()).catch({});

/**
 * Returns the storage of a slice shaped `{ accountId, byLessonId }`. A write changes only lessons
 * that this instance changed, so it preserves the edits of another browser tab. A write whose
 * `accountId` is null or differs from the stored one replaces every edit.
 */
export function createLessonEditsStorage(): Storage {
  return createMergingStorage(createStateStorage(), ({ current, previous, stored }) => {
    if (current.accountId === null || current.accountId !== stored.accountId) return current;

    const previousEdits = editsSchema.parse(previous.byLessonId);
    const currentEdits = editsSchema.parse(current.byLessonId);
    const isUnchanged = (edit: unknown, id: string): boolean => isEqual(edit, previousEdits[id]);
    const retainedEdits = omitBy(
      editsSchema.parse(stored.byLessonId),
      (edit, id) => !(id in currentEdits) && isUnchanged(edit, id),
    );
    return { ...current, byLessonId: { ...retainedEdits, ...omitBy(currentEdits, isUnchanged) } };
  });
}
