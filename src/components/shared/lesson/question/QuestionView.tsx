import type { ReactElement, ReactNode } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { SoundClipPlayer } from '@/src/components/shared/audio';
import type { Question } from '@/src/data/api';

import { StepHeading } from '../StepHeading';
import { ChoiceList } from './ChoiceList';
import { QuestionFeedback } from './QuestionFeedback';

type Props = {
  question: Question;
  selectedIndexes: number[];
  /** Locks the choices, and reveals the answer key, the waveform and the feedback. */
  isAnswered: boolean;
  onChange?: (selectedIndexes: number[]) => void;
  onFeedbackLayout?: (event: LayoutChangeEvent) => void;
  /** Shown between the prompt and the choices. */
  children?: ReactNode;
};

/** A question that has its answer key, as siblings for a column with a gap. */
export function QuestionView({
  question,
  selectedIndexes,
  isAnswered,
  onChange,
  onFeedbackLayout,
  children,
}: Props): ReactElement {
  return (
    <>
      <StepHeading>{question.prompt}</StepHeading>
      {children}
      {question.clip && (
        <SoundClipPlayer
          reference={question.clip}
          anonymous
          waveform={isAnswered ? 'compact' : 'hidden'}
        />
      )}
      <ChoiceList
        question={question}
        selectedIndexes={selectedIndexes}
        correctIndexes={isAnswered ? question.correctIndexes : undefined}
        onChange={onChange}
      />
      {isAnswered && (
        <View onLayout={onFeedbackLayout}>
          <QuestionFeedback question={question} selectedIndexes={selectedIndexes} />
        </View>
      )}
    </>
  );
}
