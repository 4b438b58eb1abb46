import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, Text } from '@/src/components/ui';
import { type IconName, radii, spacing, useTheme } from '@/src/theme';

import { VideoPoster } from './VideoPoster';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  posterUrl?: string | null;
  action?: { label: string; onPress: () => void };
};

const POSTER_BLUR_RADIUS = 12;

/** Takes the player's position when the video cannot be played. */
export function VideoNotice({ icon, title, message, posterUrl, action }: Props): ReactElement {
  const backgroundColor = useTheme().colors.videoBackground;
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      {posterUrl && (
        <View style={styles.poster}>
          <VideoPoster url={posterUrl} contentFit="cover" blurRadius={POSTER_BLUR_RADIUS} />
        </View>
      )}
      <Icon name={icon} size={32} tone="onSolid" />
      <Text variant="bodyStrong" tone="onSolid" align="center" role="alert">
        {title}
      </Text>
      <Text variant="caption" tone="onSolidSecondary" align="center">
        {message}
      </Text>
      {action && <Button {...action} variant="inverse" compact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 240,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  poster: { ...StyleSheet.absoluteFillObject, opacity: 0.3 },
  action: { minWidth: 120, marginTop: spacing.sm },
});
