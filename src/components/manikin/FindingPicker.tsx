import { router } from 'expo-router';
import sortBy from 'lodash/sortBy';
import { type ReactElement, useState } from 'react';

import { SoundPickerSheet } from '@/src/components/shared/audio';
import { useIsShortLayout } from '@/src/components/shared/manikin/useIsShortLayout';
import { Button, SegmentedControl, Text } from '@/src/components/ui';
import type { Category, Sound } from '@/src/data/api';
import { useIsContentLocked } from '@/src/hooks/useIsContentLocked';

type Props = {
  sounds: Sound[];
  /** This body system's sounds are listed first. */
  category: Category;
  siteName: string;
  findingId: string | undefined;
  siteSoundId: string | undefined;
  onFindingSelect: (sound: Sound) => void;
  onSiteSoundSelect: (sound: Sound) => void;
  /** Undefined while the patient is healthy. */
  onReset: (() => void) | undefined;
};

type Scope = 'patient' | 'site' | 'real';

const SCOPE_OPTIONS: { value: Scope; label: string }[] = [
  { value: 'patient', label: 'Whole patient' },
  { value: 'site', label: 'This site' },
  { value: 'real', label: 'Real patients' },
];

function listSounds(sounds: Sound[], scope: Scope, category: Category): Sound[] {
  if (scope === 'real') {
    const recordings = sounds.filter((sound) => sound.recording && sound.siteIds.length > 0);
    return sortBy(recordings, (sound) => -sound.siteIds.length);
  }
  const candidates = scope === 'site' ? sounds : sounds.filter((sound) => sound.simulation);
  return sortBy(candidates, (sound) => sound.category !== category);
}

/** The button and the sheet that give the patient a finding, or one site a sound. */
export function FindingPicker({
  sounds,
  category,
  siteName,
  findingId,
  siteSoundId,
  onFindingSelect,
  onSiteSoundSelect,
  onReset,
}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [scope, setScope] = useState<Scope>('patient');
  const isLocked = useIsContentLocked();
  const isShort = useIsShortLayout();
  const hasRecordings = listSounds(sounds, 'real', category).length > 0;
  const explanations: Record<Scope, string> = {
    patient: 'Hear it grow, fade and radiate from site to site.',
    site: `${siteName} only. The other sites stay as they are.`,
    real: 'Recorded at the bedside, four-site patients first.',
  };

  function handleSelect(sound: Sound): void {
    if (isLocked(sound)) router.push('/paywall');
    else if (scope === 'site') onSiteSoundSelect(sound);
    else onFindingSelect(sound);
  }

  function handleReset(): void {
    setIsOpen(false);
    onReset?.();
  }

  return (
    <>
      <Button
        label="Finding"
        accessibilityLabel="Choose a finding"
        icon={isShort ? undefined : 'playlist-edit'}
        variant="secondary"
        family={category}
        compact
        onPress={() => setIsOpen(true)}
      />
      <SoundPickerSheet
        visible={isOpen}
        title="Choose a finding"
        header={
          <>
            <SegmentedControl
              label="Applies to"
              options={SCOPE_OPTIONS.filter(({ value }) => hasRecordings || value !== 'real')}
              value={scope}
              onChange={setScope}
            />
            <Text variant="caption" tone="secondary">
              {explanations[scope]}
            </Text>
          </>
        }
        footer={
          onReset && (
            <Button
              label="Reset to a healthy patient"
              variant="secondary"
              compact
              onPress={handleReset}
            />
          )
        }
        sounds={listSounds(sounds, scope, category)}
        selectedId={scope === 'site' ? siteSoundId : findingId}
        onSelect={handleSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
