import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryContent } from '@/src/components/shared/QueryContent';
import { StackScreen } from '@/src/components/ui';
import { type LessonContent, type OwnLesson, useGetOwnLessonQuery } from '@/src/data/api';
import { type ContentUpdate, editLesson } from '@/src/data/authoring/lessonEditing';
import { selectLessonEdit, UNSAVED_REVISION } from '@/src/data/authoring/lessonEditsSlice';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';

import { listCurrentProblems, type Problem } from './problems';

export type Draft = {
  lessonId: string;
  /** The unsaved content, or else the server's. */
  content: LessonContent;
  /** Undefined until the lesson has been saved and loaded. */
  saved: OwnLesson | undefined;
  /** The lesson has never been saved, so only this device has it. */
  isNew: boolean;
  hasUnsavedChanges: boolean;
  problems: Problem[];
  update: (update: ContentUpdate) => void;
};

type Props = { children: (draft: Draft) => ReactElement };

/** Renders `children` with the route's lesson, or a whole screen of its loading or error state. */
export function DraftGuard({ children }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { id: lessonId } = useLocalSearchParams<{ id: string }>();
  const edit = useAppSelector((state) => selectLessonEdit(state, lessonId));
  const isNew = edit?.baseRevision === UNSAVED_REVISION;
  const query = useGetOwnLessonQuery({ lessonId }, { skip: isNew });
  const saved = query.currentData;
  const content = edit?.content ?? saved?.content;

  if (!content) {
    return (
      <StackScreen title="Lesson Builder" modal>
        <QueryContent query={query} errorTitle="This lesson didn’t load">
          {() => null}
        </QueryContent>
      </StackScreen>
    );
  }
  return children({
    lessonId,
    content,
    saved,
    isNew,
    hasUnsavedChanges: edit !== undefined,
    problems: saved ? listCurrentProblems(saved, content) : [],
    update: (update) => dispatch(editLesson(lessonId, update)),
  });
}
