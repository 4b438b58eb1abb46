import { type FamilyName, useTheme } from '@/src/theme';

/** `inverse` and `shade` are for controls on a family's solid color. */
export type ControlVariant = 'primary' | 'secondary' | 'plain' | 'inverse' | 'shade';

type ControlColors = { backgroundColor: string; color: string };

export function useControlColors(variant: ControlVariant, familyName: FamilyName): ControlColors {
  const { colors, families } = useTheme();
  const family = families[familyName];
  // A gray label on a gray fill would look disabled.
  const tintedColor = familyName === 'neutral' ? colors.textPrimary : family.foreground;
  return {
    primary: { backgroundColor: family.solid, color: colors.onSolid },
    secondary: { backgroundColor: family.tint, color: tintedColor },
    plain: { backgroundColor: 'transparent', color: family.foreground },
    inverse: { backgroundColor: colors.onSolid, color: family.solid },
    shade: { backgroundColor: family.shade, color: colors.onSolid },
  }[variant];
}
