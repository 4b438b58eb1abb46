import { type PracticeRound, useGetPracticeRoundQuery } from '@/src/data/api';
import { selectNeedsNextRound, selectNextRound } from '@/src/data/practice/practiceSlice';
import { useAppSelector } from '@/src/hooks/useStore';

type NextRound = { round: PracticeRound | null; error: unknown; refetch: () => void };

/** Returns the stored next round, and has the server plan another when that one is outdated. */
export function useNextRound(): NextRound {
  const needsRound = useAppSelector(selectNeedsNextRound);
  const query = useGetPracticeRoundQuery(undefined, {
    skip: !needsRound,
    refetchOnMountOrArgChange: true,
  });
  return {
    round: useAppSelector(selectNextRound),
    error: query.isFetching ? undefined : query.error,
    refetch: () => {
      if (needsRound) void query.refetch();
    },
  };
}
