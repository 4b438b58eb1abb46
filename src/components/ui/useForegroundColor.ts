import { type FamilyName, useTheme } from '@/src/theme';

export type Tone = 'primary' | 'secondary' | 'onSolid' | 'onSolidSecondary' | FamilyName;

/** Resolves `tone` to a text or icon color in the current scheme. */
export function useForegroundColor(tone: Tone): string {
  const { colors, families } = useTheme();
  switch (tone) {
    case 'primary':
      return colors.textPrimary;
    case 'secondary':
      return colors.textSecondary;
    case 'onSolid':
    case 'onSolidSecondary':
      return colors[tone];
    default:
      return families[tone].foreground;
  }
}
