import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type FamilyName, type IconName, radii, useTheme } from '@/src/theme';

import { Icon } from './Icon';

type Props = { icon: IconName; family?: FamilyName; size?: number; round?: boolean };

/** A decorative icon on its family's tint. */
export function IconTile({ icon, family = 'brand', size = 44, round }: Props): ReactElement {
  const backgroundColor = useTheme().families[family].tint;
  const borderRadius = round ? radii.pill : radii.control;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor, borderRadius }]}>
      <Icon name={icon} tone={family} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
