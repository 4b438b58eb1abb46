import type { Option } from '@/src/components/ui';
import type { Chestpiece } from '@/src/data/api';
import { chestpieceNames } from '@/src/data/sounds/soundNames';

export const CHESTPIECE_OPTIONS: Option<Chestpiece>[] = [
  { value: 'diaphragm', label: chestpieceNames.diaphragm },
  { value: 'bell', label: chestpieceNames.bell },
];
