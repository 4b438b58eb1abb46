import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, type Tone } from '@/src/components/ui';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { MIN_TOUCH_SIZE } from '@/src/theme';

import type { Downloads } from './downloads';

type Props = { title: string; downloads: Downloads; tone?: Tone };

export function DownloadControl({ title, downloads, tone = 'secondary' }: Props): ReactElement {
  const { downloadedCount, isDownloading, start } = downloads;
  const isOnline = useIsOnline();
  if (downloadedCount > 0) {
    return (
      <View style={styles.status}>
        <Icon name="download-circle" tone={tone} label={`${title} is downloaded`} />
      </View>
    );
  }
  return (
    <IconButton
      icon="tray-arrow-down"
      label={`Download ${title}`}
      tone={tone}
      loading={isDownloading}
      disabled={!isOnline}
      onPress={start}
    />
  );
}

const styles = StyleSheet.create({
  status: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
