import type { ReactElement } from 'react';

import { SoundClipPlayer } from '@/src/components/shared/audio';
import { StepHeading } from '@/src/components/shared/lesson/StepHeading';
import { type StepFrame, StepScreen } from '@/src/components/shared/lesson/StepScreen';
import { Card, Text } from '@/src/components/ui';
import { useSound } from '@/src/hooks/useSoundCatalog';

type Props = { frame: StepFrame; soundId: string; onContinue: () => void };

/** Teaches a finding by itself, before practice asks about it. */
export function SoundIntroduction({ frame, soundId, onContinue }: Props): ReactElement {
  const sound = useSound(soundId);
  return (
    <StepScreen frame={frame} action={{ label: 'Continue', onPress: onContinue }}>
      <StepHeading>Learn this sound</StepHeading>
      <SoundClipPlayer reference={{ soundId }} waveform="labeled" />
      {sound && (
        <Card>
          <Text variant="overline" tone="secondary">
            Listen for
          </Text>
          <Text>{sound.listenFor}</Text>
          <Text tone="secondary">{sound.details.differentiation}</Text>
        </Card>
      )}
    </StepScreen>
  );
}
