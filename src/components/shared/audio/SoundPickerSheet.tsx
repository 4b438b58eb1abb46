import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';

import { EmptyState, Icon, ListRow, RowGroupItem, SearchField, Sheet } from '@/src/components/ui';
import type { Sound } from '@/src/data/api';
import { getClip } from '@/src/data/sounds/clip';
import { sourceNames } from '@/src/data/sounds/soundNames';
import { useIsContentLocked } from '@/src/hooks/useIsContentLocked';
import { usePlayback } from '@/src/hooks/usePlayback';
import { useSoundSearch } from '@/src/hooks/useSoundSearch';
import { joinDetails } from '@/src/services/formatText';

import { PlayButton } from './PlayButton';
import { usePlaybackErrorMessage } from './usePlaybackErrorMessage';

type ListProps = {
  sounds: Sound[];
  selectedId?: string;
  /** Also receives locked sounds, so that the caller can open the Paywall. */
  onSelect: (sound: Sound) => void;
};

type Props = ListProps & {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Shown above the search field. */
  header?: ReactNode;
  footer?: ReactNode;
};

function SoundPickerList({ sounds, selectedId, onSelect }: ListProps): ReactElement {
  const [query, setQuery] = useState('');
  const matches = useSoundSearch(sounds, query);
  const isLocked = useIsContentLocked();
  const { clip, status, toggle } = usePlayback();
  const errorMessage = usePlaybackErrorMessage();

  function renderRow({ item: sound, index }: { item: Sound; index: number }): ReactElement {
    const rowStatus = clip?.soundId === sound.id ? status : 'idle';
    return (
      <RowGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
        <ListRow
          title={sound.title}
          detail={
            rowStatus === 'error'
              ? errorMessage
              : joinDetails([sound.group, sourceNames[sound.source]])
          }
          leadingAction={
            <PlayButton
              status={rowStatus}
              title={sound.title}
              variant="secondary"
              family={sound.category}
              disabled={isLocked(sound)}
              onPress={() => toggle(getClip(sound))}
            />
          }
          trailing={
            isLocked(sound) ? (
              <Icon name="lock-outline" tone="secondary" label="Locked" />
            ) : (
              sound.id === selectedId && <Icon name="check" tone="brand" label="Selected" />
            )
          }
          hidesChevron
          onPress={() => onSelect(sound)}
        />
      </RowGroupItem>
    );
  }

  return (
    <>
      <SearchField placeholder="Search sounds" value={query} onChangeText={setQuery} />
      <FlashList
        key={query}
        data={matches}
        renderItem={renderRow}
        keyExtractor={(sound) => sound.id}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No sounds found"
            message="Try another name for the finding."
          />
        }
      />
    </>
  );
}

/** A searchable list of `sounds`, each with a preview. Closes when one is chosen. */
export function SoundPickerSheet({
  visible,
  title,
  onClose,
  onSelect,
  header,
  footer,
  ...listProps
}: Props): ReactElement {
  return (
    <Sheet visible={visible} title={title} onClose={onClose} scroll={false} footer={footer}>
      {header}
      <SoundPickerList
        {...listProps}
        onSelect={(sound) => {
          onClose();
          onSelect(sound);
        }}
      />
    </Sheet>
  );
}
