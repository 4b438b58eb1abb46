import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { AccessibilityInfo, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Question } from '@/src/data/api';
import { isCorrect } from '@/src/data/attempts/answers';
import { spacing } from '@/src/theme';

import { type StepFrame, StepScreen } from '../StepScreen';
import { getVerdict } from './QuestionFeedback';
import { QuestionView } from './QuestionView';

type Props = {
  frame: StepFrame;
  question: Question;
  /** Undefined until the question is answered. */
  selectedIndexes: number[] | undefined;
  onAnswer: (selectedIndexes: number[]) => void;
  continueLabel?: string;
  onContinue: () => void;
  /** Shown between the prompt and the choices. */
  children?: ReactNode;
};

/** The whole screen of a question with feedback. Give each question its own `key`. */
export function QuestionStep({
  frame,
  question,
  selectedIndexes,
  onAnswer,
  continueLabel = 'Continue',
  onContinue,
  children,
}: Props): ReactElement {
  const [draftIndexes, setDraftIndexes] = useState<number[]>([]);
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const isAnswered = selectedIndexes !== undefined;

  function checkAnswer(): void {
    const { Success, Error } = NotificationFeedbackType;
    void notificationAsync(isCorrect(question, draftIndexes) ? Success : Error);
    AccessibilityInfo.announceForAccessibility(getVerdict(question, draftIndexes));
    onAnswer(draftIndexes);
  }

  // Scrolls to the feedback's top, because a long explanation would push the verdict out of view.
  function revealFeedback({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({
      y: nativeEvent.layout.y - spacing.sm,
      animated: !isMotionReduced,
    });
  }

  return (
    <StepScreen
      frame={frame}
      scrollRef={scrollRef}
      action={
        isAnswered
          ? { label: continueLabel, onPress: onContinue }
          : { label: 'Check', onPress: checkAnswer, disabled: draftIndexes.length === 0 }
      }
    >
      <QuestionView
        question={question}
        selectedIndexes={selectedIndexes ?? draftIndexes}
        isAnswered={isAnswered}
        onChange={setDraftIndexes}
        onFeedbackLayout={draftIndexes.length > 0 ? revealFeedback : undefined}
      >
        {children}
      </QuestionView>
    </StepScreen>
  );
}
