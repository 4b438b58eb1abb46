import { router, useLocalSearchParams } from 'expo-router';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { type ReactElement, useState } from 'react';

import { SoundPickerSheet } from '@/src/components/shared/audio';
import { SoundGuard } from '@/src/components/shared/sounds/SoundGuard';
import { useLookAlikes } from '@/src/components/shared/sounds/useLookAlikes';
import {
  Button,
  Card,
  ChipRow,
  EmptyState,
  IconButton,
  SectionLabel,
  StackScreen,
  Text,
} from '@/src/components/ui';
import type { Sound } from '@/src/data/api';
import { getClip } from '@/src/data/sounds/clip';
import { useIsContentLocked } from '@/src/hooks/useIsContentLocked';
import { usePlayback } from '@/src/hooks/usePlayback';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';

import { ComparedSoundCard } from './ComparedSoundCard';

type Props = { sound: Sound };

function Comparison({ sound }: Props): ReactElement {
  const { sounds } = useSoundCatalog();
  const isLocked = useIsContentLocked();
  const lookAlikes = useLookAlikes(sound);
  const playback = usePlayback({ loop: true });
  const { otherSoundId = '' } = useLocalSearchParams<{ otherSoundId?: string }>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const candidates = sortBy(
    sounds.filter(({ id }) => id !== sound.id),
    isLocked,
    ({ category }) => category !== sound.category,
  );
  const otherSound =
    candidates.find(({ id }) => id === otherSoundId) ?? lookAlikes[0] ?? candidates[0];
  const nextSound = playback.clip?.soundId === sound.id ? otherSound : sound;
  const options = union(lookAlikes, [otherSound]).map(({ id, title }) => ({
    value: id,
    label: title,
  }));

  function chooseSound(soundId: string): void {
    if (playback.clip?.soundId !== sound.id) playback.stop();
    router.setParams({ otherSoundId: soundId });
  }

  return (
    <StackScreen
      title="Compare"
      action={
        <IconButton
          icon="magnify"
          label="Choose another sound"
          onPress={() => setIsPickerOpen(true)}
        />
      }
      footer={
        isLocked(otherSound) ? (
          <Button label="Unlock" onPress={() => router.push('/paywall')} />
        ) : (
          <Button
            label={playback.clip ? 'Switch sound' : 'Start listening'}
            icon={playback.clip ? 'swap-vertical' : 'play'}
            family={sound.category}
            onPress={() => playback.play(getClip(nextSound))}
          />
        )
      }
    >
      <ComparedSoundCard sound={sound} playback={playback} />
      <ChipRow
        label="Compare with"
        options={options}
        value={otherSound.id}
        onChange={chooseSound}
      />
      {isLocked(otherSound) ? (
        <Card>
          <EmptyState
            icon="lock-outline"
            family={otherSound.category}
            title={otherSound.title}
            message="This is a Premium sound. Unlock it, or choose another."
          />
        </Card>
      ) : (
        <ComparedSoundCard key={otherSound.id} sound={otherSound} playback={playback} />
      )}
      <SectionLabel>How to tell it apart</SectionLabel>
      <Card>
        <Text variant="bodyStrong">{sound.title}</Text>
        <Text>{sound.details.differentiation}</Text>
      </Card>
      <SoundPickerSheet
        visible={isPickerOpen}
        title="Compare with"
        sounds={candidates}
        selectedId={otherSound.id}
        onSelect={({ id }) => chooseSound(id)}
        onClose={() => setIsPickerOpen(false)}
      />
    </StackScreen>
  );
}

export function CompareScreen(): ReactElement {
  return <SoundGuard>{(sound) => <Comparison sound={sound} />}</SoundGuard>;
}
