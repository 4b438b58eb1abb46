import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { UnsyncedResults } from '@/src/components/shared/attempts/UnsyncedResults';
import { RoundScore } from '@/src/components/shared/RoundScore';
import {
  Button,
  Icon,
  ListRow,
  navigateBack,
  RowGroup,
  SectionLabel,
  StackScreen,
} from '@/src/components/ui';
import type { SoundCatalog } from '@/src/hooks/useSoundCatalog';

import type { Answer } from './round';

type Props = { answers: Answer[]; sitesById: SoundCatalog['sitesById']; onRestart: () => void };

function getAdvice(incorrectCount: number): string {
  return incorrectCount === 0
    ? 'Every site on the first tap.'
    : 'Open a sound that you missed to review it.';
}

export function RoundSummary({ answers, sitesById, onRestart }: Props): ReactElement {
  const correctCount = answers.filter(({ isCorrect }) => isCorrect).length;

  function describeAnswer({ sound, tap, isCorrect }: Answer): string | undefined {
    if (isCorrect) return tap.site?.shortName;
    const bestSiteName = sitesById[sound.siteIds[0]]?.shortName;
    return `Best site: ${bestSiteName}\nYour tap: ${tap.site?.shortName ?? 'No site'}`;
  }

  return (
    <StackScreen
      title="Placement"
      modal
      footer={
        <>
          <Button label="Practice again" onPress={onRestart} />
          <Button label="Done" variant="plain" compact onPress={navigateBack} />
        </>
      }
    >
      <RoundScore
        correctCount={correctCount}
        totalCount={answers.length}
        advice={getAdvice(answers.length - correctCount)}
      />
      <UnsyncedResults />
      <SectionLabel>This round</SectionLabel>
      <RowGroup>
        {answers.map((answer, index) => (
          <ListRow
            key={index}
            title={answer.sound.title}
            detail={describeAnswer(answer)}
            leading={
              answer.isCorrect ? (
                <Icon name="check-circle" tone="success" label="Correct" />
              ) : (
                <Icon name="close-circle" tone="error" label="Incorrect" />
              )
            }
            onPress={() => router.push(`/sounds/${answer.sound.id}`)}
          />
        ))}
      </RowGroup>
    </StackScreen>
  );
}
