import { useState, type ReactElement } from 'react';

import { ConfirmDialog, ListRow } from '@/src/components/ui';
import { isBlankEdit, selectLessonEdits } from '@/src/data/authoring/lessonEditsSlice';
import { signOut } from '@/src/data/session/signOut';
import { selectSubmissions } from '@/src/data/submissions/submissionSelectors';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';

const DOWNLOADS_NOTICE = 'Your downloads will be removed from this device.';
const EDITS_NOTICE = 'Unsaved changes to your lessons will be lost.';
const UNSYNCED_NOTICE = 'Results that haven’t synced will be sent when you next sign in here.';

export function SignOutRow(): ReactElement {
  const dispatch = useAppDispatch();
  const hasUnsyncedResults = useAppSelector(selectSubmissions).length > 0;
  const edits = Object.values(useAppSelector(selectLessonEdits));
  const notices = [
    DOWNLOADS_NOTICE,
    !edits.every(isBlankEdit) && EDITS_NOTICE,
    hasUnsyncedResults && UNSYNCED_NOTICE,
  ];
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="logout"
        family="neutral"
        title="Sign out"
        hidesChevron
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title="Sign out of Bellside?"
        message={notices.filter(Boolean).join(' ')}
        confirmLabel="Sign out"
        onConfirm={() => dispatch(signOut())}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
