import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SoundDownloadButton } from '@/src/components/shared/downloads/SoundDownloadButton';
import { SoundGuard } from '@/src/components/shared/sounds/SoundGuard';
import { Column, IconButton, navigateBack, Text } from '@/src/components/ui';
import type { Sound } from '@/src/data/api';
import { MAX_CONTROL_FONT_SCALE, radii, spacing, useIsWideLayout, useTheme } from '@/src/theme';

import { SoundInformation } from './SoundInformation';
import { SoundPlayer } from './SoundPlayer';

type Props = { sound: Sound };

const WIDE_WAVEFORM_HEIGHT = 240;
/** The scroll offset at which the player’s own title has left the screen. */
const TITLE_SCROLL_OFFSET = 56;

function SoundDetail({ sound }: Props): ReactElement {
  const { colors, families } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isFocused = useIsFocused();
  const [isTitleScrolledOut, setIsTitleScrolledOut] = useState(false);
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
          {isTitleScrolledOut && (
            <Text
              variant="bodyStrong"
              tone="onSolid"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={styles.title}
            >
              {sound.title}
            </Text>
          )}
          <SoundDownloadButton sound={sound} tone="onSolid" />
        </View>
        <ScrollView
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) =>
            setIsTitleScrolledOut(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
          }
          contentContainerStyle={[styles.scrollContent, isWide && styles.centered]}
        >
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
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  centered: { justifyContent: 'center', paddingHorizontal: spacing.sm, paddingBottom: spacing.xxl },
  player: { paddingBottom: spacing.lg },
  sheet: { flexGrow: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
});
