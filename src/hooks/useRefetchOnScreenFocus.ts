import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Refetches a query when its screen returns to view: a tab or a covered screen stays mounted. */
export function useRefetchOnScreenFocus(refetch: () => unknown): void {
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
}
