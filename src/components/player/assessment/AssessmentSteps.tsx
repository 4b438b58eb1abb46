import { type ReactElement, useState } from 'react';

import { type StepFrame, StepScreen } from '@/src/components/shared/lesson/StepScreen';
import { ConfirmDialog, navigateBack } from '@/src/components/ui';
import type { AssessmentBlock } from '@/src/data/api';
import { findSelection } from '@/src/data/attempts/answers';
import { finishAttempt, recordAnswer } from '@/src/data/attempts/attemptActions';
import { stepChanged } from '@/src/data/attempts/attemptsSlice';
import type { OpenAttempt } from '@/src/data/attempts/openAttempt';
import { useAppDispatch } from '@/src/hooks/useStore';

import { AssessmentBlockView } from './AssessmentBlockView';
import { AssessmentOverview } from './AssessmentOverview';
import { useAssessmentMedia } from './useAssessmentMedia';

type Props = { attempt: OpenAttempt; blocks: AssessmentBlock[]; timer: ReactElement };

export function AssessmentSteps({ attempt, blocks, timer }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [isOverviewShown, setIsOverviewShown] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const { id: attemptId, stepIndex, answers } = attempt;
  const block = blocks[stepIndex];
  const selectedIndexes = findSelection(answers, block.id) ?? [];

  useAssessmentMedia(blocks, stepIndex);

  function showStep(index: number): void {
    dispatch(stepChanged({ attemptId, stepIndex: index }));
    setIsOverviewShown(false);
  }

  function leaveAssessment(): void {
    setIsLeaving(false);
    navigateBack();
  }

  const frame: StepFrame = {
    title: attempt.lessonTitle,
    stepIndex,
    stepCount: blocks.length,
    onClose: () => setIsLeaving(true),
    headerAction: timer,
  };
  const isSkipping = block.question !== undefined && selectedIndexes.length === 0;
  const action =
    stepIndex === blocks.length - 1
      ? { label: 'Review', onPress: () => setIsOverviewShown(true) }
      : { label: isSkipping ? 'Skip' : 'Next', onPress: () => showStep(stepIndex + 1) };

  return (
    <>
      {isOverviewShown ? (
        <AssessmentOverview
          frame={{ ...frame, onPrevious: () => setIsOverviewShown(false) }}
          blocks={blocks}
          answers={answers}
          onSelect={showStep}
          onSubmit={() => dispatch(finishAttempt(attemptId))}
        />
      ) : (
        <StepScreen
          key={stepIndex}
          frame={{
            ...frame,
            onPrevious: stepIndex > 0 ? () => showStep(stepIndex - 1) : undefined,
          }}
          action={{ ...action, variant: isSkipping ? 'secondary' : 'primary' }}
          onShowOverview={() => setIsOverviewShown(true)}
        >
          <AssessmentBlockView
            block={block}
            questionIds={blocks.filter(({ question }) => question).map(({ id }) => id)}
            selectedIndexes={selectedIndexes}
            onChange={(indexes) => dispatch(recordAnswer(attemptId, block.id, indexes))}
          />
        </StepScreen>
      )}
      <ConfirmDialog
        visible={isLeaving}
        title="Leave the assessment?"
        message="Your answers are saved, but the timer keeps running. You can come back until it runs out."
        confirmLabel="Leave"
        cancelLabel="Stay"
        onConfirm={leaveAssessment}
        onCancel={() => setIsLeaving(false)}
      />
    </>
  );
}
