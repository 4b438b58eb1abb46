import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DownloadButton } from '@/src/components/library/DownloadButton';
import { Column, IconButton, navigateBack } from '@/src/components/ui';
import type { Sound } from '@/src/data/api';
import { radii, spacing, useIsWideLayout, useTheme } from '@/src/theme';

import { SoundGuard } from './SoundGuard';
import { SoundInformation } from './SoundInformation';
import { SoundPlayer } from './SoundPlayer';

type Props = { sound: Sound };

const WIDE_WAVEFORM_HEIGHT = 240;

function SoundDetail({ sound }: Props): ReactElement {
  const { colors, families } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isFocused = useIsFocused();
  const information = (
    <Column style={{ paddingTop: spacing.lg, paddingBottom: insets.bottom + spacing.xl }}>
      <SoundInformation sound={sound} />
    </Column>
  );

  // The player keeps its position in the tree, so that a rotation does not interrupt playback.
  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: families[sound.category].solid,
          paddingTop: insets.top,
          paddingLeft: insets.left,
        },
      ]}
    >
      {isFocused && <StatusBar style="light" />}
      <View style={styles.pane}>
        <View style={styles.header}>
          <IconButton icon="chevron-left" label="Back" tone="onSolid" onPress={navigateBack} />
          <DownloadButton sound={sound} tone="onSolid" />
        </View>
        <ScrollView contentContainerStyle={[styles.scrollContent, isWide && styles.centered]}>
          <Column style={styles.player}>
            <SoundPlayer sound={sound} waveformHeight={isWide ? WIDE_WAVEFORM_HEIGHT : undefined} />
          </Column>
          {!isWide && (
            <View style={[styles.sheet, { backgroundColor: colors.page }]}>{information}</View>
          )}
        </ScrollView>
      </View>
      {isWide && (
        <ScrollView
          style={[styles.pane, { backgroundColor: colors.page, paddingRight: insets.right }]}
        >
          {information}
        </ScrollView>
      )}
    </View>
  );
}

export function SoundDetailScreen(): ReactElement {
  return <SoundGuard>{(sound) => <SoundDetail key={sound.id} sound={sound} />}</SoundGuard>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  scrollContent: { flexGrow: 1 },
  centered: { justifyContent: 'center', paddingHorizontal: spacing.sm, paddingBottom: spacing.xxl },
  player: { paddingBottom: spacing.lg },
  sheet: { flexGrow: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
});
