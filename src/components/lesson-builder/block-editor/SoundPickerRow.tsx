import { type ReactElement, useState } from 'react';

import { SoundPickerSheet } from '@/src/components/shared/audio';
import { ListRow } from '@/src/components/ui';
import type { Sound } from '@/src/data/api';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import type { IconName } from '@/src/theme';

type Props = {
  title: string;
  detail?: string;
  icon?: IconName;
  excludedIds?: string[];
  onSelect: (sound: Sound) => void;
};

/** A row that opens the Library's picker. */
export function SoundPickerRow({
  title,
  detail,
  icon = 'waveform',
  excludedIds = [],
  onSelect,
}: Props): ReactElement {
  const { sounds, status, refetch } = useSoundCatalog();
  const [isOpen, setIsOpen] = useState(false);
  const hasFailed = status === 'error';
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        detail={hasFailed ? 'The Library didn’t load. Tap to retry.' : detail}
        disabled={status === 'loading'}
        onPress={hasFailed ? refetch : () => setIsOpen(true)}
      />
      <SoundPickerSheet
        visible={isOpen}
        title="Choose a sound"
        sounds={sounds.filter(({ id }) => !excludedIds.includes(id))}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
