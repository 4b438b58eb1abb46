import type { ReactElement } from 'react';

import { Banner } from '@/src/components/ui';
import {
  selectIsSpeakerHintDismissed,
  speakerHintDismissed,
} from '@/src/data/sounds/listeningSlice';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';

export function SpeakerHint(): ReactElement | null {
  const dispatch = useAppDispatch();
  if (useAppSelector(selectIsSpeakerHintDismissed)) return null;
  return (
    <Banner
      icon="headphones"
      title="Use headphones"
      message="Phone speakers lose low sounds, such as gallops and rumbles."
      onDismiss={() => dispatch(speakerHintDismissed())}
    />
  );
}
