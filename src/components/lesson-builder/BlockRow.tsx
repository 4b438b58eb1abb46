import truncate from 'lodash/truncate';
import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { openBlockEditor } from '@/src/components/shared/authoring/navigation';
import { Icon, ListRow, ProgressBar, RowGroup, Text } from '@/src/components/ui';
import type { Block } from '@/src/data/api';
import { selectUpload } from '@/src/data/authoring/uploadsSlice';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { useAppSelector } from '@/src/hooks/useStore';
import { useVideoCatalog } from '@/src/hooks/useVideoCatalog';
import { joinDetails } from '@/src/services/formatText';
import { MIN_TOUCH_SIZE, spacing } from '@/src/theme';

import { blockKinds, questionTypeNames } from './blockKinds';
import { shortenFileName } from './shortenFileName';

type Props = {
  lessonId: string;
  block: Block;
  index: number;
  problem: string | undefined;
  onMove: (fromIndex: number, toIndex: number) => void;
};

const MAX_TITLE_LENGTH = 64;
const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

export function BlockRow({ lessonId, block, index, problem, onMove }: Props): ReactElement {
  const { soundsById } = useSoundCatalog();
  const { videos } = useVideoCatalog();
  const upload = useAppSelector((state) => selectUpload(state, { lessonId, blockId: block.id }));
  const { name, icon } = blockKinds[block.kind];
  const { question } = block;

  const sounds = (question?.clip ? [question.clip] : block.clips).flatMap(
    ({ soundId }) => soundsById[soundId] ?? [],
  );
  const source =
    uniq(sounds.map((sound) => sound.title)).join(' and ') ||
    videos.find(({ id }) => id === block.refId)?.title ||
    (block.anatomy && 'Diagram') ||
    (block.siteIds.length > 0 && 'Manikin sites') ||
    (block.media && 'Your upload');
  const text = (question?.prompt || block.heading || block.body).replace(/\*\*/g, '').trim();
  const placeholder = upload ? shortenFileName(upload.fileName) : 'Not filled in yet';
  const title = truncate(text.split('\n')[0] || source || placeholder, {
    length: MAX_TITLE_LENGTH,
    omission: '…',
    separator: ' ',
  });
  // A failed upload stops mattering once the block has another source.
  const errorMessage = upload && !source ? upload.errorMessage : problem;
  const isUploading = upload !== undefined && !upload.errorMessage;

  return (
    <RowGroup>
      <ListRow
        icon={errorMessage ? 'alert-circle-outline' : icon}
        family={errorMessage ? 'error' : (sounds.at(0)?.category ?? 'brand')}
        title={title}
        detail={joinDetails([
          `${index + 1}`,
          question ? questionTypeNames[question.type] : name,
          text !== '' && source,
        ])}
        onPress={() => openBlockEditor(lessonId, block.id)}
        trailingAction={
          <Sortable.Handle>
            <View
              accessible
              role="img"
              aria-label={`Drag to move block ${index + 1}`}
              accessibilityActions={MOVE_ACTIONS}
              onAccessibilityAction={({ nativeEvent }) =>
                onMove(index, index + (nativeEvent.actionName === 'moveUp' ? -1 : 1))
              }
              style={styles.handle}
            >
              <Icon name="drag-horizontal-variant" tone="secondary" />
            </View>
          </Sortable.Handle>
        }
      >
        {errorMessage ? (
          <Text variant="captionStrong" tone="error">
            {errorMessage}
          </Text>
        ) : (
          isUploading && (
            <ProgressBar label="Upload" fraction={upload.fraction} style={styles.progress} />
          )
        )}
      </ListRow>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  handle: { width: MIN_TOUCH_SIZE, height: 56, alignItems: 'center', justifyContent: 'center' },
  progress: { marginTop: spacing.xs },
});
