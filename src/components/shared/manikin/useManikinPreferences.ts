import {
  type ManikinPreferences,
  manikinPreferencesChanged,
  selectManikinPreferences,
} from '@/src/data/manikinSlice';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';

export function useManikinPreferences(): [
  ManikinPreferences,
  (changes: Partial<ManikinPreferences>) => void,
] {
  const dispatch = useAppDispatch();
  return [
    useAppSelector(selectManikinPreferences),
    (changes) => void dispatch(manikinPreferencesChanged(changes)),
  ];
}
