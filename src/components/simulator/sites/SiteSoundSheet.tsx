import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { SoundPickerSheet } from '@/src/components/shared/audio';
import { Button, RowGroup, SwitchRow } from '@/src/components/ui';
import type { AuscultationSite, Category, Sound } from '@/src/data/api';
import { assignSound, DEFAULT_VOLUME, findSetting } from '@/src/data/simulator/setup';
import { useIsContentLocked } from '@/src/hooks/useIsContentLocked';
import { useIsKeyboardVisible } from '@/src/hooks/useIsKeyboardVisible';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';

import type { ScenarioEditor } from '../useScenarioEditor';

export type SiteSelection = {
  site: AuscultationSite;
  category: Category;
  /** Every site of `category`, in both views. */
  systemSiteIds: string[];
};

type Props = SiteSelection & { editor: ScenarioEditor; onClose: () => void };

const SYSTEM_ADJECTIVES: Record<Category, string> = {
  cardiac: 'heart',
  pulmonary: 'lung',
  bowel: 'bowel',
  bruit: 'bruit',
};

/** Assigns a sound to `site`, or to all of `systemSiteIds`. */
export function SiteSoundSheet({
  editor,
  site,
  category,
  systemSiteIds,
  onClose,
}: Props): ReactElement {
  const { sounds } = useSoundCatalog();
  const isLocked = useIsContentLocked();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isSystemWide, setIsSystemWide] = useState(false);
  const setting = findSetting(editor.setup, site.id);

  function chooseSound(choice: Sound | null): void {
    onClose();
    if (choice && isLocked(choice)) return router.push('/paywall');
    const volume = setting?.volume ?? DEFAULT_VOLUME;
    const siteIds = isSystemWide ? systemSiteIds : [site.id];
    editor.changeSetup(
      assignSound(editor.setup, siteIds, choice && { soundId: choice.id, volume }),
    );
  }

  return (
    <SoundPickerSheet
      visible
      title={site.shortName}
      sounds={sounds.filter(
        (candidate) => candidate.simulation && site.categories.includes(candidate.category),
      )}
      selectedId={setting?.soundId}
      onSelect={chooseSound}
      onClose={onClose}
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
  );
}
