import type { BlockKind, QuestionType } from '@/src/data/api';
import type { IconName } from '@/src/theme';

type KindDescription = { name: string; icon: IconName; hint: string };

export const BLOCK_KINDS: BlockKind[] = ['text', 'sound', 'question', 'image', 'video', 'file'];

export const blockKinds: Record<BlockKind, KindDescription> = {
  text: { name: 'Text', icon: 'text', hint: 'Paragraphs and bullet points' },
  sound: { name: 'Sound', icon: 'waveform', hint: 'From the Library or your own' },
  question: {
    name: 'Question',
    icon: 'help-circle-outline',
    hint: 'Choices, or a sound to identify',
  },
  image: { name: 'Image', icon: 'image-outline', hint: 'A diagram, manikin sites or your own' },
  video: { name: 'Video', icon: 'play-box-outline', hint: 'An echo, a case video or your own' },
  file: { name: 'PDF', icon: 'file-document-outline', hint: 'A handout that students can open' },
};

export const questionTypeNames: Record<QuestionType, string> = {
  single_choice: 'One answer',
  multiple_choice: 'Several answers',
  identify_sound: 'Identify the sound',
};
