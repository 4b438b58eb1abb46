import { randomUUID } from 'expo-crypto';
import { type ReactElement, useRef, useState } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';

import { useManikinPreferences } from '@/src/components/shared/manikin/useManikinPreferences';
import { StepCounter } from '@/src/components/shared/StepCounter';
import { ProgressBar, ScrollEndAnchor, StackScreen } from '@/src/components/ui';
import type { ManikinSex, Sound } from '@/src/data/api';
import { getServerTime } from '@/src/data/serverClockSlice';
import type { AppThunk } from '@/src/data/store';
import { enqueueSubmission } from '@/src/data/submissions/enqueueSubmission';
import type { SoundCatalog } from '@/src/hooks/useSoundCatalog';
import { useAppDispatch } from '@/src/hooks/useStore';
import { spacing } from '@/src/theme';

import { PlacementQuestion } from './PlacementQuestion';
import { type Answer, createRound } from './round';
import { RoundSummary } from './RoundSummary';

type Props = {
  /** The sounds to draw from; at least one. */
  sounds: Sound[];
  firstSoundId: string | undefined;
  catalog: SoundCatalog;
};

function recordPlacement({ sound, tap }: Answer, manikinSex: ManikinSex): AppThunk {
  return (dispatch, getState) => {
    const placementRequest = {
      id: randomUUID(),
      soundId: sound.id,
      manikinSex,
      siteId: tap.site?.id ?? null,
      answeredAt: getServerTime(getState()).toISOString(),
    };
    dispatch(
      enqueueSubmission({
        endpoint: 'createPlacement',
        args: { placementRequest },
        title: `Placement: ${sound.title}`,
      }),
    );
  };
}

/** Each answer is queued at once, so leaving a round loses nothing. */
export function PlacementRound({ sounds, firstSoundId, catalog }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [{ sex }] = useManikinPreferences();
  const [round, setRound] = useState(() => createRound(sounds, firstSoundId));
  const [answers, setAnswers] = useState<Answer[]>([]);
  const scrollRef = useRef<ScrollView>(null);
  const [index, setIndex] = useState(0);

  function handleAnswer(answer: Answer): void {
    setAnswers([...answers, answer]);
    dispatch(recordPlacement(answer, sex));
  }

  function restartRound(): void {
    setRound(createRound(sounds));
    setAnswers([]);
    setIndex(0);
  }

  if (index === round.length)
    return (
      <RoundSummary answers={answers} sitesById={catalog.sitesById} onRestart={restartRound} />
    );
  return (
    <StackScreen
      title="Placement"
      modal
      width="wide"
      scrollRef={scrollRef}
      contentStyle={styles.content}
      action={<StepCounter stepIndex={index} stepCount={round.length} />}
      subheader={<ProgressBar label="Round progress" fraction={answers.length / round.length} />}
    >
      <PlacementQuestion
        sound={round[index]}
        allSites={catalog.sites}
        answer={answers.at(index)}
        isLast={index === round.length - 1}
        onAnswer={handleAnswer}
        onNext={() => {
          setIndex(index + 1);
          scrollRef.current?.scrollTo({ y: 0, animated: false });
        }}
      />
      {index < answers.length && <ScrollEndAnchor scrollRef={scrollRef} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
