import type { Option } from '@/src/components/ui';
import type { Category, Chestpiece } from '@/src/data/api';
import { chestpieceNames } from '@/src/data/sounds/soundNames';
import { CATEGORIES, categoryNames } from '@/src/theme';

export const CHESTPIECE_OPTIONS: Option<Chestpiece>[] = [
  { value: 'diaphragm', label: chestpieceNames.diaphragm },
  { value: 'bell', label: chestpieceNames.bell },
];

export const CATEGORY_OPTIONS: Option<Category>[] = CATEGORIES.map((value) => ({
  value,
  label: categoryNames[value],
}));
