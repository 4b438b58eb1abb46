import type { ReactElement } from 'react';

import { ListRow, RowGroup } from '@/src/components/ui';

const RULES = [
  {
    icon: 'timer-outline',
    title: 'The timer keeps running',
    detail: 'Even if you leave the app. When it runs out, your answers are handed in.',
  },
  {
    icon: 'swap-horizontal',
    title: 'You can go back',
    detail: 'Skip questions and change answers until you hand in. Each one saves as you go.',
  },
  {
    icon: 'eye-off-outline',
    title: 'You get a score only',
    detail: 'The correct answers stay hidden, during and after.',
  },
  {
    icon: 'headphones',
    title: 'Use headphones',
    detail: 'Phone speakers lose the low sounds.',
  },
] as const;

export function AssessmentRules(): ReactElement {
  return (
    <RowGroup>
      {RULES.map((rule) => (
        <ListRow key={rule.title} {...rule} />
      ))}
    </RowGroup>
  );
}
