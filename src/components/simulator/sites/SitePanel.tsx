import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlayButton, usePlaybackErrorMessage } from '@/src/components/shared/audio';
import { Divider, ListRow, Stepper } from '@/src/components/ui';
import type { AuscultationSite, Category } from '@/src/data/api';
import { assignSound, findSetting, SETUP_RANGES } from '@/src/data/simulator/setup';
import { getClip } from '@/src/data/sounds/clip';
import { useIsContentLocked } from '@/src/hooks/useIsContentLocked';
import { usePlayback } from '@/src/hooks/usePlayback';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { spacing } from '@/src/theme';

import type { ScenarioEditor } from '../useScenarioEditor';

type Props = {
  editor: ScenarioEditor;
  site: AuscultationSite;
  category: Category;
  isUnsent: boolean;
  onOpenPicker: () => void;
};

/** The selected site's sound, preview and volume. */
export function SitePanel({ editor, site, category, isUnsent, onOpenPicker }: Props): ReactElement {
  const { soundsById } = useSoundCatalog();
  const isLocked = useIsContentLocked();
  const { status, toggle, stop } = usePlayback({ loop: true });
  const playbackErrorMessage = usePlaybackErrorMessage();

  const setting = findSetting(editor.setup, site.id);
  const sound = setting && soundsById[setting.soundId];
  useEffect(() => stop, [stop, sound?.id]);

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
        onPress={onOpenPicker}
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
    </>
  );
}

const styles = StyleSheet.create({
  volume: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
