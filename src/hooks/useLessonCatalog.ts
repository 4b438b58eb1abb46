import { useCallback } from 'react';

import {
  type LessonSummary,
  type StudentAssignment,
  useListLessonsQuery,
  useListMyAssignmentsQuery,
} from '@/src/data/api';
import { selectAssignments, selectLessons } from '@/src/data/lessons/lessonCatalogSlice';

import { type CatalogStatus, getCatalogStatus } from './catalogStatus';
import { useAppSelector } from './useStore';

type LessonCatalog = {
  lessons: LessonSummary[];
  /** Every assignment that has opened, the earliest due first. */
  assignments: StudentAssignment[];
  status: CatalogStatus;
  isFetching: boolean;
  error: unknown;
  /** Resolves when both requests have ended. The function never changes. */
  refetch: () => Promise<unknown>;
};

const EMPTY_LIST: never[] = [];

/** Returns the stored lessons and assignments, and refreshes them from the server. */
export function useLessonCatalog(): LessonCatalog {
  const lessonsQuery = useListLessonsQuery();
  const assignmentsQuery = useListMyAssignmentsQuery();
  const lessons = useAppSelector(selectLessons);
  const assignments = useAppSelector(selectAssignments);
  const error = lessonsQuery.error ?? assignmentsQuery.error;
  const isFetching = lessonsQuery.isFetching || assignmentsQuery.isFetching;
  const { refetch: refetchLessons } = lessonsQuery;
  const { refetch: refetchAssignments } = assignmentsQuery;
  const refetch = useCallback(
    () => Promise.all([refetchLessons(), refetchAssignments()]),
    [refetchLessons, refetchAssignments],
  );
  return {
    lessons: lessons ?? EMPTY_LIST,
    assignments: assignments ?? EMPTY_LIST,
    status: getCatalogStatus(lessons !== null && assignments !== null, [
      lessonsQuery,
      assignmentsQuery,
    ]),
    isFetching,
    error,
    refetch,
  };
}
