import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/src/components/ui';
import { type FamilyName, type IconName, radii, useTheme } from '@/src/theme';

export type MarkerAppearance = {
  family: FamilyName;
  /** `ring` is hollow, `dot` is filled, and `badge` is filled and larger. */
  shape: 'ring' | 'dot' | 'badge';
  hasHalo?: boolean;
  icon?: IconName;
  /** One or two characters. */
  text?: string;
};

/** The side of the square that a marker is centered in. */
export const MARKER_BOX_SIZE = 56;

const DIAMETERS = { ring: 22, dot: 24, badge: 38 };
const HALO_WIDTH = 8;

export function Marker({ family, shape, hasHalo, icon, text }: MarkerAppearance): ReactElement {
  const { colors, families } = useTheme();
  const backgroundColor = families[family].solid;
  const diameter = DIAMETERS[shape];
  const haloDiameter = diameter + 2 * HALO_WIDTH;
  return (
    <View style={styles.box}>
      {hasHalo && (
        <View
          style={[styles.halo, { width: haloDiameter, height: haloDiameter, backgroundColor }]}
        />
      )}
      <View
        style={[
          styles.disc,
          {
            width: diameter,
            height: diameter,
            backgroundColor,
            borderColor: colors.onSolid,
            boxShadow: `0 1px 4px ${colors.scrim}`,
          },
        ]}
      >
        {shape === 'ring' && <View style={[styles.hole, { backgroundColor: colors.onSolid }]} />}
        {icon && <Icon name={icon} size={Math.round(diameter * 0.56)} color={colors.onSolid} />}
        {text && (
          <Text variant="micro" allowFontScaling={false} style={{ color: colors.onSolid }}>
            {text}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { position: 'absolute', borderRadius: radii.pill, opacity: 0.32 },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  hole: { width: 10, height: 10, borderRadius: radii.pill },
});
