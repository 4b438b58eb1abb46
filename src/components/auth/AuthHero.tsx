import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark, Text } from '@/src/components/ui';
import { spacing, useIsWideLayout } from '@/src/theme';

import { HeartbeatIllustration } from './HeartbeatIllustration';

export type HeroSize = 'small' | 'medium' | 'full';

type Props = { size: HeroSize };

/** The brand panel above or beside a signed-out form. */
export function AuthHero({ size }: Props): ReactElement {
  const isWide = useIsWideLayout();
  return (
    <View style={[styles.hero, isWide && styles.wideHero]}>
      <View style={styles.wordmark}>
        <BrandMark size={52} />
        <Text variant="heading" tone="onSolid">
          Bellside
        </Text>
      </View>
      {size === 'full' && (
        <Text variant={isWide ? 'display' : 'title'} tone="onSolid">
          Know what{'\n'}you’re hearing.
        </Text>
      )}
      {isWide && (
        <Text tone="onSolidSecondary">
          Train your ear on heart, lung, bowel and vascular sounds, simulated and from real
          patients.
        </Text>
      )}
      {size !== 'small' && <HeartbeatIllustration />}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.md },
  wideHero: { gap: spacing.xl },
  // The mark's own margin is invisible on the brand color.
  wordmark: { flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.sm },
});
