import isEmpty from 'lodash/isEmpty';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { showToast } from '@/src/components/ui';
import { usePublishOwnLessonMutation } from '@/src/data/api';
import { discardLessonEdit } from '@/src/data/authoring/discardLessonEdit';
import { fetchOwnLesson, saveLesson } from '@/src/data/authoring/lessonEditing';
import { getErrorMessage } from '@/src/data/errorMessages';
import { toRequestError } from '@/src/data/requestError';
import { useAppDispatch } from '@/src/hooks/useStore';

import type { Draft } from './DraftGuard';
import { listCurrentProblems, type Problem, type ProblemReport } from './problems';

type Action = 'save' | 'publish';

export type DraftActions = {
  pendingAction: Action | undefined;
  /** The last save was refused because another device saved first. */
  hasConflict: boolean;
  /** Those of the last refused request, or else those of the saved draft. */
  problems: Problem[];
  saveDraft: () => void;
  publishDraft: () => void;
  overwriteDraft: () => void;
  discardChanges: () => void;
};

export function useDraftActions(draft: Draft): DraftActions {
  const { lessonId, content, saved } = draft;
  const dispatch = useAppDispatch();
  const [publishLesson] = usePublishOwnLessonMutation();
  const [pendingAction, setPendingAction] = useState<Action>();
  const [hasConflict, setHasConflict] = useState(false);
  const [refusal, setRefusal] = useState<ProblemReport>();

  function showError(error: unknown): void {
    const { code, fieldErrors } = toRequestError(error);
    if (code === 'draft_conflict' && draft.hasUnsavedChanges) return setHasConflict(true);
    if (!fieldErrors) return showToast(getErrorMessage(error), 'error');
    setRefusal({ content, problems: fieldErrors });
    AccessibilityInfo.announceForAccessibility(getErrorMessage(error));
  }

  function runAction(action: Action, request: () => Promise<unknown>): void {
    setPendingAction(action);
    setHasConflict(false);
    setRefusal(undefined);
    void request()
      .catch(showError)
      .finally(() => setPendingAction(undefined));
  }

  async function saveAndPublish(): Promise<void> {
    const latest = (await dispatch(saveLesson(lessonId))) ?? saved;
    if (!latest) return;
    if (!isEmpty(latest.problems)) {
      // The footer shows the problems, and a toast would cover them.
      return AccessibilityInfo.announceForAccessibility('Saved as a draft, not published.');
    }
    const publishLessonRequest = { revision: latest.revision };
    await publishLesson({ lessonId, publishLessonRequest }).unwrap();
    await dispatch(fetchOwnLesson(lessonId));
  }

  async function loadSavedContent(): Promise<void> {
    await dispatch(fetchOwnLesson(lessonId));
    dispatch(discardLessonEdit(lessonId));
  }

  return {
    pendingAction,
    hasConflict,
    problems: refusal ? listCurrentProblems(refusal, content) : draft.problems,
    saveDraft: () => runAction('save', () => dispatch(saveLesson(lessonId))),
    publishDraft: () => runAction('publish', saveAndPublish),
    overwriteDraft: () =>
      runAction('save', () => dispatch(saveLesson(lessonId, { overwrite: true }))),
    discardChanges: () => runAction('save', loadSavedContent),
  };
}
