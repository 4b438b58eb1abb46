import { randomUUID } from 'expo-crypto';

import type { Block, BlockKind, LessonContent, LessonType } from '../api';

/** The server's limits. Inputs stop at them, so that a save is not refused for its size. */
export const LESSON_LIMITS = {
  title: 120,
  summary: 300,
  blockCount: 200,
  heading: 200,
  body: 10_000,
  caption: 500,
  clipCount: 2,
  clipLabel: 80,
  prompt: 2000,
  choiceCount: 8,
  choice: 300,
  explanation: 2000,
} as const;

export const BUILDABLE_TYPES: LessonType[] = ['lesson', 'quiz', 'assessment'];

const DEFAULT_PASS_MARK = 70;
const DEFAULT_DURATION_MIN = 10;

/** Only an assessment has a time limit. It starts at the estimated duration. */
export function setLessonType(content: LessonContent, type: LessonType): LessonContent {
  return { ...content, type, timeLimitMin: type === 'assessment' ? content.durationMin : null };
}

export function createLessonContent(type: LessonType): LessonContent {
  const content: LessonContent = {
    type,
    title: '',
    summary: '',
    category: null,
    durationMin: DEFAULT_DURATION_MIN,
    nursingTrack: false,
    passMark: DEFAULT_PASS_MARK,
    timeLimitMin: null,
    blocks: [],
  };
  return setLessonType(content, type);
}

export function createBlock(kind: BlockKind): Block {
  const block: Block = { id: randomUUID(), kind, heading: '', body: '', clips: [], siteIds: [] };
  if (kind !== 'question') return block;
  return {
    ...block,
    question: {
      type: 'single_choice',
      prompt: '',
      choices: ['', ''],
      choiceSoundIds: [],
      correctIndexes: [],
      explanation: '',
    },
  };
}

export function patchBlock(
  content: LessonContent,
  blockId: string,
  changes: Partial<Block>,
): LessonContent {
  const blocks = content.blocks.map((block) =>
    block.id === blockId ? { ...block, ...changes } : block,
  );
  return { ...content, blocks };
}

export function insertBlock(blocks: Block[], block: Block, index: number): Block[] {
  return [...blocks.slice(0, index), block, ...blocks.slice(index)];
}

export function moveBlock(blocks: Block[], fromIndex: number, toIndex: number): Block[] {
  const otherBlocks = blocks.filter((_, index) => index !== fromIndex);
  return insertBlock(otherBlocks, blocks[fromIndex], Math.max(toIndex, 0));
}
