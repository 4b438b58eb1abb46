import { type ReactElement, useState } from 'react';

import { openAssignmentEditor } from '@/src/components/shared/authoring/navigation';
import { Banner, ConfirmDialog, ListRow, RowGroup, Sheet } from '@/src/components/ui';
import { useRemoveOwnLessonMutation, useRestoreOwnLessonMutation } from '@/src/data/api';
import { discardLessonEdit } from '@/src/data/authoring/discardLessonEdit';
import { selectLessonEdit, UNSAVED_REVISION } from '@/src/data/authoring/lessonEditsSlice';
import { getErrorMessage } from '@/src/data/errorMessages';
import { hasErrorCode } from '@/src/data/requestError';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';

import type { LessonEntry } from './lessonEntries';
import { useLessonCopy } from './useLessonCopy';

type Props = { entry: LessonEntry; onClose: () => void };

export function LessonActionsSheet({ entry, onClose }: Props): ReactElement {
  const { id: lessonId, saved } = entry;
  const dispatch = useAppDispatch();
  const edit = useAppSelector((state) => selectLessonEdit(state, lessonId));
  const [isConfirming, setIsConfirming] = useState(false);
  const [removeLesson, removal] = useRemoveOwnLessonMutation();
  const [restoreLesson, restoration] = useRestoreOwnLessonMutation();
  const { copyLesson, isCopying, error: copyError } = useLessonCopy(onClose);
  const isAssignable = saved?.published && !saved.archived;
  const error = copyError ?? removal.error ?? restoration.error;
  const disabled = !useIsOnline() || isCopying || removal.isLoading || restoration.isLoading;

  async function toggleArchived(): Promise<void> {
    const result = await (saved?.archived ? restoreLesson : removeLesson)({ lessonId });
    if (!result.error) onClose();
  }

  async function deleteLesson(): Promise<void> {
    setIsConfirming(false);
    if (edit?.baseRevision !== UNSAVED_REVISION) {
      const result = await removeLesson({ lessonId });
      if (result.error && !hasErrorCode(result.error, 'not_found')) return;
    }
    dispatch(discardLessonEdit(lessonId));
    onClose();
  }

  return (
    <Sheet visible title={entry.title} onClose={onClose}>
      {error !== undefined && <Banner family="error" message={getErrorMessage(error)} />}
      <RowGroup>
        {saved?.archived && (
          <ListRow
            icon="archive-arrow-up-outline"
            title="Restore"
            hidesChevron
            detail="So that you can assign it again"
            disabled={disabled}
            onPress={() => void toggleArchived()}
          />
        )}
        {isAssignable && (
          <ListRow
            icon="calendar-plus"
            title="Assign to a class"
            disabled={disabled}
            onPress={() => {
              onClose();
              openAssignmentEditor(lessonId);
            }}
          />
        )}
        {saved && (
          <ListRow
            icon="content-copy"
            title="Make a copy"
            hidesChevron
            detail={edit && 'Without your unsaved changes'}
            disabled={disabled}
            onPress={() => copyLesson(lessonId)}
          />
        )}
        {isAssignable && (
          <ListRow
            icon="archive-outline"
            title="Archive"
            hidesChevron
            detail="Its assignments and results stay"
            disabled={disabled}
            onPress={() => void toggleArchived()}
          />
        )}
        {!saved?.published && (
          <ListRow
            icon="trash-can-outline"
            title="Delete draft"
            destructive
            disabled={disabled}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </RowGroup>
      <ConfirmDialog
        visible={isConfirming}
        title="Delete this draft?"
        message="You can’t get it back."
        confirmLabel="Delete"
        destructive
        onConfirm={() => void deleteLesson()}
        onCancel={() => setIsConfirming(false)}
      />
    </Sheet>
  );
}
