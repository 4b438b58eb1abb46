import type { ReactElement } from 'react';

import { QuestionStep } from '@/src/components/shared/lesson/question/QuestionStep';
import { useRoundMedia } from '@/src/components/shared/practice/useRoundMedia';
import { Text } from '@/src/components/ui';
import type { PracticeItem } from '@/src/data/api';
import { listSteps, type PracticeSession } from '@/src/data/practice/practiceSession';
import { getServerTime } from '@/src/data/serverClockSlice';
import { enqueueSubmission } from '@/src/data/submissions/enqueueSubmission';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { useAppStore } from '@/src/hooks/useStore';

import { buildQuestion, describePatient } from './practiceQuestion';
import { SoundIntroduction } from './SoundIntroduction';

type Props = {
  title: string;
  session: PracticeSession;
  onChange: (session: PracticeSession) => void;
  onFinish: () => void;
};

export function RoundPlayer({ title, session, onChange, onFinish }: Props): ReactElement {
  const store = useAppStore();
  const catalog = useSoundCatalog();
  const { round, stepIndex, chosenSoundIds } = session;
  const steps = listSteps(round);
  const step = steps[stepIndex];
  const isLastStep = stepIndex === steps.length - 1;
  const frame = { title, stepIndex, stepCount: steps.length };
  useRoundMedia(round);

  function continueRound(): void {
    if (isLastStep) onFinish();
    else onChange({ ...session, stepIndex: stepIndex + 1 });
  }

  function recordAnswer({ id, soundId, clip }: PracticeItem, chosenSoundId: string): void {
    const answeredAt = getServerTime(store.getState()).toISOString();
    const identification = { id, soundId, clipSoundId: clip.soundId, chosenSoundId, answeredAt };
    store.dispatch(
      enqueueSubmission({
        endpoint: 'createPracticeAnswer',
        args: { identification },
        title: 'Practice answer',
        key: id,
      }),
    );
    onChange({ ...session, chosenSoundIds: { ...chosenSoundIds, [id]: chosenSoundId } });
  }

  if (step.kind === 'introduction') {
    return (
      <SoundIntroduction
        key={step.soundId}
        frame={frame}
        soundId={step.soundId}
        onContinue={continueRound}
      />
    );
  }

  const { item } = step;
  const chosenSoundId = chosenSoundIds[item.id];
  return (
    <QuestionStep
      key={item.id}
      frame={frame}
      question={buildQuestion(item, catalog)}
      selectedIndexes={chosenSoundId ? [item.choiceSoundIds.indexOf(chosenSoundId)] : undefined}
      onAnswer={([choiceIndex]) => recordAnswer(item, item.choiceSoundIds[choiceIndex])}
      continueLabel={isLastStep ? 'Finish' : 'Continue'}
      onContinue={continueRound}
    >
      <Text tone="secondary">{describePatient(item, catalog)}</Text>
    </QuestionStep>
  );
}
