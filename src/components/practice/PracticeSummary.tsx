import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';

import { UnsyncedResults } from '@/src/components/shared/attempts/UnsyncedResults';
import { RoundScore } from '@/src/components/shared/RoundScore';
import {
  Badge,
  Button,
  ListRow,
  navigateBack,
  RowGroup,
  SectionLabel,
  StackScreen,
} from '@/src/components/ui';
import type { PracticeItem } from '@/src/data/api';
import type { PracticeSession } from '@/src/data/practice/practiceSession';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { categoryIcons } from '@/src/theme';

type Props = { title: string; session: PracticeSession };

export function PracticeSummary({
  title,
  session: { round, chosenSoundIds },
}: Props): ReactElement {
  const { soundsById } = useSoundCatalog();
  const countCorrect = (items: PracticeItem[]): number =>
    items.filter(({ id, soundId }) => chosenSoundIds[id] === soundId).length;
  const correctCount = countCorrect(round.items);

  function renderFinding([soundId, items]: [string, PracticeItem[]]): ReactElement | null {
    const sound = soundsById[soundId];
    if (!sound) return null;
    const isPerfect = countCorrect(items) === items.length;
    return (
      <ListRow
        key={soundId}
        icon={categoryIcons[sound.category]}
        family={sound.category}
        title={sound.title}
        detail={isPerfect ? 'All correct' : 'Review tomorrow'}
        trailing={
          <Badge
            label={`${countCorrect(items)} of ${items.length}`}
            family={isPerfect ? 'success' : 'warning'}
          />
        }
      />
    );
  }

  return (
    <StackScreen title={title} modal footer={<Button label="Done" onPress={navigateBack} />}>
      <RoundScore
        correctCount={correctCount}
        totalCount={round.items.length}
        advice={
          correctCount === round.items.length
            ? 'A sound you keep getting right comes back less and less often.'
            : 'The sounds you missed come back tomorrow, in new patients.'
        }
      />
      <UnsyncedResults />
      <SectionLabel>This round</SectionLabel>
      <RowGroup>{Object.entries(groupBy(round.items, 'soundId')).map(renderFinding)}</RowGroup>
    </StackScreen>
  );
}
