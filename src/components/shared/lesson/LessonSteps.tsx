import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '@/src/components/ui';
import type { Answer } from '@/src/data/api';
import { findSelection } from '@/src/data/attempts/answers';
import { findCasePatient, listSteps, type PlayableLesson } from '@/src/data/lessons/steps';

import { BlockView } from './blocks/BlockView';
import { CaseStep } from './case/CaseStep';
import { PatientScreen } from './case/PatientScreen';
import { QuestionStep } from './question/QuestionStep';
import { type StepFrame, StepScreen } from './StepScreen';

type Props = {
  /** Must have at least one step. */
  lesson: PlayableLesson;
  stepIndex: number;
  answers: Answer[];
  onStepChange: (stepIndex: number) => void;
  onAnswer: (blockId: string, selectedIndexes: number[]) => void;
  onFinish: () => void;
  onClose: () => void;
  notice?: ReactNode;
};

/** Shows the current step of a lesson, quiz or case. Its parent holds the position and the answers. */
export function LessonSteps({
  lesson,
  stepIndex,
  answers,
  onStepChange,
  onAnswer,
  onFinish,
  onClose,
  notice,
}: Props): ReactElement {
  const [isPatientShown, setIsPatientShown] = useState(false);
  const steps = listSteps(lesson);
  const step = steps[stepIndex];
  const patient = findCasePatient(lesson);
  const frame: StepFrame = {
    title: lesson.title,
    stepIndex,
    stepCount: steps.length,
    onClose,
    onPrevious: stepIndex > 0 ? () => onStepChange(stepIndex - 1) : undefined,
    notice,
  };
  const action =
    stepIndex === steps.length - 1
      ? { label: 'Finish', onPress: onFinish }
      : { label: 'Continue', onPress: () => onStepChange(stepIndex + 1) };

  if ('stage' in step) return <CaseStep key={stepIndex} {...step} frame={frame} action={action} />;
  if (patient && isPatientShown) {
    return (
      <PatientScreen patient={patient} frame={frame} onReturn={() => setIsPatientShown(false)} />
    );
  }

  const { block } = step;
  if (!block.question) {
    return (
      <StepScreen key={stepIndex} frame={frame} action={action}>
        <BlockView block={block} />
      </StepScreen>
    );
  }
  return (
    <QuestionStep
      key={stepIndex}
      frame={frame}
      question={block.question}
      selectedIndexes={findSelection(answers, block.id)}
      onAnswer={(selectedIndexes) => onAnswer(block.id, selectedIndexes)}
      continueLabel={action.label}
      onContinue={action.onPress}
    >
      <BlockView block={block} />
      {patient && (
        <Button
          label="Return to the patient"
          icon="stethoscope"
          variant="secondary"
          compact
          onPress={() => setIsPatientShown(true)}
        />
      )}
    </QuestionStep>
  );
}
