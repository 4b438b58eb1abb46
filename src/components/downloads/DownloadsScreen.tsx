import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatFileSize } from '@/src/components/shared/formatFileSize';
import { useConfirmation } from '@/src/components/shared/useConfirmation';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  ListRow,
  RowGroup,
  StackScreen,
  Text,
} from '@/src/components/ui';
import { removeCachedMedia } from '@/src/data/media/mediaCache';
import { selectCachedFiles, selectCachedMediaSize } from '@/src/data/media/mediaCacheSlice';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { formatCount } from '@/src/services/formatText';
import {
  categoryIcons,
  categoryNames,
  radii,
  spacing,
  useTheme,
  type FamilyName,
} from '@/src/theme';

import { groupDownloads, type DownloadGroup } from './groupDownloads';
import { useDownloadedLessonUrls } from './useDownloadedLessonUrls';

const GROUP_NAMES = { ...categoryNames, other: 'Lessons and cases' };
const GROUP_ICONS = { ...categoryIcons, other: 'school-outline' } as const;

function getFamily({ key }: DownloadGroup): FamilyName {
  return key === 'other' ? 'brand' : key;
}

function describeGroup({ soundCount, sizeBytes }: DownloadGroup): string {
  const size = formatFileSize(sizeBytes);
  return soundCount === 0 ? size : `${formatCount(soundCount, 'sound')} · ${size}`;
}

function describeRemoval(group?: DownloadGroup): string {
  const message = 'You’ll need a connection to play them again. Your progress isn’t affected.';
  return group?.key === 'other'
    ? `This also removes the Library sounds that these lessons use. ${message}`
    : message;
}

export function DownloadsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { families } = useTheme();
  const totalBytes = useAppSelector(selectCachedMediaSize);
  const files = useAppSelector(selectCachedFiles);
  const groups = groupDownloads(files, useSoundCatalog().sounds, useDownloadedLessonUrls());
  const { requestConfirmation, dialog } = useConfirmation();

  function confirmRemoval(group?: DownloadGroup): void {
    requestConfirmation({
      title: `Remove ${formatFileSize(group?.sizeBytes ?? totalBytes)} of downloads?`,
      message: describeRemoval(group),
      confirmLabel: 'Remove',
      successMessage: 'Downloads removed',
      runAction: () => dispatch(removeCachedMedia(group?.urls)),
    });
  }

  return (
    <StackScreen title="Downloads">
      {groups.length === 0 ? (
        <EmptyState
          icon="download-outline"
          title="No downloads yet"
          message="Sounds and lessons that you download are kept here, so that they work offline."
          action={{ label: 'Browse the Library', onPress: () => router.dismissTo('/') }}
        />
      ) : (
        <>
          <Card>
            <Text variant="title" tabular>
              {formatFileSize(totalBytes)}
            </Text>
            <View style={styles.bar}>
              {groups.map((group) => (
                <View
                  key={group.key}
                  style={[
                    styles.segment,
                    {
                      flex: group.sizeBytes,
                      backgroundColor: families[getFamily(group)].foreground,
                    },
                  ]}
                />
              ))}
            </View>
            <Text variant="caption" tone="secondary">
              Downloads stay until you remove them. Sounds saved from playing or for daily practice
              may be cleared to save space.
            </Text>
          </Card>
          <RowGroup>
            {groups.map((group) => (
              <ListRow
                key={group.key}
                icon={GROUP_ICONS[group.key]}
                family={getFamily(group)}
                title={GROUP_NAMES[group.key]}
                detail={describeGroup(group)}
                trailingAction={
                  <IconButton
                    icon="delete-outline"
                    label={`Remove downloads: ${GROUP_NAMES[group.key]}`}
                    tone="secondary"
                    onPress={() => confirmRemoval(group)}
                  />
                }
              />
            ))}
          </RowGroup>
          <Button
            label="Remove all downloads"
            variant="secondary"
            family="error"
            onPress={() => confirmRemoval()}
          />
        </>
      )}
      {dialog}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: spacing.md,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  segment: { minWidth: spacing.xs },
});
