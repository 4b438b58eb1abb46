import type { Block } from '@/src/data/api';

export type BlockFieldProps = {
  lessonId: string;
  block: Block;
  onChange: (changes: Partial<Block>) => void;
};
