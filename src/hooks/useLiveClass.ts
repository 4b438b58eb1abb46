import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { selectToken } from '@/src/data/session/sessionSlice';
import { watchClass } from '@/src/services/classWatcher';

import { useIsOnline } from './useIsOnline';
import { useAppSelector } from './useStore';

/** Keeps a query about the class current while its screen is focused. Pass the query's `refetch`. */
export function useLiveClass(classId: string, refetch: () => Promise<unknown>): void {
  const token = useAppSelector(selectToken);
  const isOnline = useIsOnline();
  useFocusEffect(
    useCallback(() => {
      if (token && isOnline) return watchClass({ classId, token, refresh: refetch });
    }, [classId, token, isOnline, refetch]),
  );
}
