import { type ReactElement, useState } from 'react';

import { Banner, EmptyState, StackScreen } from '@/src/components/ui';
import type { Answer } from '@/src/data/api';
import { createAnswer } from '@/src/data/attempts/answers';
import type { PlayableLesson } from '@/src/data/lessons/steps';

import { LessonSteps } from './LessonSteps';

type Props = {
  content: PlayableLesson;
  onClose: () => void;
  /** Replaces the notice that is worded for the lesson's author. */
  message?: string;
};

/** A whole screen that plays `content` and saves nothing. */
export function LessonPreview({ content, onClose, message }: Props): ReactElement {
  const [stepIndex, setStepIndex] = useState(0);
  const [answers, setAnswers] = useState<Answer[]>([]);
  const title = content.title || 'Preview';

  if (content.blocks.length === 0) {
    return (
      <StackScreen title={title} modal onBack={onClose}>
        <EmptyState
          icon="eye-outline"
          title="Nothing to preview yet"
          message="Add a block, then preview it here."
          action={{ label: 'Keep editing', onPress: onClose }}
        />
      </StackScreen>
    );
  }

  const authorMessage =
    content.type === 'assessment'
      ? 'Preview. Students get a timer, and no answers or sound names.'
      : 'Preview. Your answers aren’t saved.';
  return (
    <LessonSteps
      lesson={{ ...content, title }}
      stepIndex={stepIndex}
      answers={answers}
      onStepChange={setStepIndex}
      onAnswer={(blockId, selectedIndexes) =>
        setAnswers([...answers, createAnswer(answers, blockId, selectedIndexes)])
      }
      onFinish={onClose}
      onClose={onClose}
      notice={<Banner icon="eye-outline" message={message ?? authorMessage} />}
    />
  );
}
