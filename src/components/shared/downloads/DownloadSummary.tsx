import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ProgressBar, Text } from '@/src/components/ui';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { MIN_TOUCH_SIZE, spacing } from '@/src/theme';

import type { Downloads } from './downloads';

type Props = { downloads: Downloads };

export function DownloadSummary({ downloads }: Props): ReactElement | null {
  const { itemCount, downloadedCount, isDownloading, start, cancel } = downloads;
  const isOnline = useIsOnline();
  if (itemCount === 0) return null;
  return (
    <View style={styles.bar}>
      <Text variant="caption" tone="secondary" tabular style={styles.count}>
        {downloadedCount} of {itemCount} downloaded
      </Text>
      {isDownloading && (
        <>
          <ProgressBar
            label="Download"
            fraction={downloadedCount / itemCount}
            style={styles.progress}
          />
          <Button label="Stop" variant="plain" compact onPress={cancel} />
        </>
      )}
      {!isDownloading && downloadedCount < itemCount && (
        <Button
          label="Download all"
          icon="tray-arrow-down"
          variant="plain"
          compact
          disabled={!isOnline}
          style={styles.action}
          onPress={start}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  count: { flexShrink: 1 },
  action: { paddingHorizontal: 0 },
  progress: { flex: 1 },
});
