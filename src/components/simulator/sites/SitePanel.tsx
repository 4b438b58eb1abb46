import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  PlayButton,
  SoundPickerSheet,
  usePlaybackErrorMessage,
} from '@/src/components/shared/audio';
import { Button, Divider, ListRow, Stepper, SwitchRow, RowGroup } from '@/src/components/ui';
import type { AuscultationSite, Category, Sound } from '@/src/data/api';
import { assignSound, DEFAULT_VOLUME, findSetting, SETUP_RANGES } from '@/src/data/simulator/setup';
import { getClip } from '@/src/data/sounds/clip';
import { useIsContentLocked } from '@/src/hooks/useIsContentLocked';
import { useIsKeyboardVisible } from '@/src/hooks/useIsKeyboardVisible';
import { usePlayback } from '@/src/hooks/usePlayback';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { spacing } from '@/src/theme';

import type { ScenarioEditor } from '../useScenarioEditor';

type Props = {
  editor: ScenarioEditor;
  site: AuscultationSite;
  category: Category;
  /** Every site of `category`, in both views. */
  systemSiteIds: string[];
  isUnsent: boolean;
};

const SYSTEM_ADJECTIVES: Record<Category, string> = {
  cardiac: 'heart',
  pulmonary: 'lung',
  bowel: 'bowel',
  bruit: 'bruit',
};

/** The selected site's sound, preview and volume. */
export function SitePanel({
  editor,
  site,
  category,
  systemSiteIds,
  isUnsent,
}: Props): ReactElement {
  const { sounds, soundsById } = useSoundCatalog();
  const isLocked = useIsContentLocked();
  const { status, toggle, stop } = usePlayback({ loop: true });
  const playbackErrorMessage = usePlaybackErrorMessage();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isSystemWide, setIsSystemWide] = useState(false);

  const setting = findSetting(editor.setup, site.id);
  const sound = setting && soundsById[setting.soundId];
  useEffect(() => stop, [stop, sound?.id]);

  function openPicker(): void {
    setIsSystemWide(false);
    setIsPickerOpen(true);
  }

  function chooseSound(choice: Sound | null): void {
    setIsPickerOpen(false);
    if (choice && isLocked(choice)) return router.push('/paywall');
    const volume = setting?.volume ?? DEFAULT_VOLUME;
    const siteIds = isSystemWide ? systemSiteIds : [site.id];
    editor.changeSetup(
      assignSound(editor.setup, siteIds, choice && { soundId: choice.id, volume }),
    );
  }

  function changeVolume(volume: number): void {
    if (setting) editor.changeSetup(assignSound(editor.setup, [site.id], { ...setting, volume }));
  }

  return (
    <>
      <ListRow
        title={sound?.title ?? (setting ? 'Unknown sound' : 'Choose a sound')}
        detail={
          status === 'error'
            ? playbackErrorMessage
            : `${site.shortName}${isUnsent ? ' · Unsent' : ''}`
        }
        leadingAction={
          <PlayButton
            status={status}
            title="preview"
            variant="secondary"
            family={category}
            disabled={!sound || isLocked(sound)}
            onPress={() => sound && toggle(getClip(sound))}
          />
        }
        trailingIcon="chevron-down"
        family="neutral"
        onPress={openPicker}
      />
      <Divider inset={spacing.lg} />
      <View style={styles.volume}>
        <Stepper
          label="Volume"
          family={category}
          value={setting?.volume ?? 0}
          disabled={!setting}
          onChange={changeVolume}
          {...SETUP_RANGES.volume}
        />
      </View>
      <SoundPickerSheet
        visible={isPickerOpen}
        title={site.shortName}
        sounds={sounds.filter(
          (candidate) => candidate.simulation && site.categories.includes(candidate.category),
        )}
        selectedId={sound?.id}
        onSelect={chooseSound}
        onClose={() => setIsPickerOpen(false)}
        header={
          <RowGroup>
            <SwitchRow
              title={`Use at all ${systemSiteIds.length} ${SYSTEM_ADJECTIVES[category]} sites`}
              value={isSystemWide}
              onChange={setIsSystemWide}
            />
          </RowGroup>
        }
        footer={
          !isKeyboardVisible && (
            <Button
              label="No sound"
              icon="volume-off"
              variant="secondary"
              compact
              onPress={() => chooseSound(null)}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  volume: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
