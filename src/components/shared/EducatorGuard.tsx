import type { ReactElement } from 'react';

import { EmptyState, StackScreen } from '@/src/components/ui';
import { selectIsEducator } from '@/src/data/session/sessionSlice';
import { useAppSelector } from '@/src/hooks/useStore';

type Props = { title: string; children: ReactElement };

/** Renders `children` for an educator, and otherwise a locked screen titled `title`. */
export function EducatorGuard({ title, children }: Props): ReactElement {
  if (useAppSelector(selectIsEducator)) return children;
  return (
    <StackScreen title={title}>
      <EmptyState
        icon="lock-outline"
        title="For educators"
        message="Ask your school’s Bellside admin to invite you as an educator."
      />
    </StackScreen>
  );
}
