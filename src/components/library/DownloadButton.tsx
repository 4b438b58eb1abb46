import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, type Tone } from '@/src/components/ui';
import type { Sound } from '@/src/data/api';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { MIN_TOUCH_SIZE } from '@/src/theme';

import { useSoundDownloads } from './useSoundDownloads';

type Props = { sound: Sound; tone?: Tone };

export function DownloadButton({ sound, tone = 'secondary' }: Props): ReactElement {
  const { downloadedCount, isDownloading, start } = useSoundDownloads([sound]);
  const isOnline = useIsOnline();
  if (downloadedCount > 0) {
    return (
      <View style={styles.status}>
        <Icon name="download-circle" tone={tone} label={`${sound.title} is downloaded`} />
      </View>
    );
  }
  return (
    <IconButton
      icon="tray-arrow-down"
      label={`Download ${sound.title}`}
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
