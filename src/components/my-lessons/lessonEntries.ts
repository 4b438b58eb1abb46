import type { OwnLessonSummary } from '@/src/data/api';
import { isBlankEdit, type LessonEdit } from '@/src/data/authoring/lessonEditsSlice';

export type LessonEntry = Pick<OwnLessonSummary, 'id' | 'type' | 'title' | 'blockCount'> & {
  /** Undefined for a lesson that is only on this device. */
  saved: OwnLessonSummary | undefined;
  hasUnsavedChanges: boolean;
};

const getTitle = (title: string): string => title.trim() || 'Untitled';

/** Merges the device's unsaved work, which comes first, into the server's list. */
export function listLessonEntries(
  summaries: OwnLessonSummary[],
  edits: Record<string, LessonEdit>,
): LessonEntry[] {
  const editedEntries = Object.entries(edits)
    .filter(([, edit]) => !isBlankEdit(edit))
    .map(([id, { content }]) => ({
      id,
      type: content.type,
      title: getTitle(content.title),
      blockCount: content.blocks.length,
      saved: summaries.find((summary) => summary.id === id),
      hasUnsavedChanges: true,
    }));
  const savedEntries = summaries
    .filter(({ id }) => !editedEntries.some((entry) => entry.id === id))
    .map((saved) => ({ ...saved, title: getTitle(saved.title), saved, hasUnsavedChanges: false }));
  return [...editedEntries, ...savedEntries];
}
