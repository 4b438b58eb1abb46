type ColorScheme = 'light' | 'dark';

export type FamilyName =
  | 'brand'
  | 'cardiac'
  | 'pulmonary'
  | 'bowel'
  | 'bruit'
  | 'success'
  | 'warning'
  | 'error'
  | 'neutral';

type ColorFamily = {
  /** Fill under `onSolid` text. */
  solid: string;
  /** Darker fill for panels and controls on `solid`. */
  shade: string;
  /** Pale fill under `foreground` text. */
  tint: string;
  /** Text and icons on `tint`, `surface` or `page`. */
  foreground: string;
};

const lightColors = {
  page: '#F2F3F5',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  border: '#E4E7EB',
  controlBorder: '#858F9A',
  track: '#E4E7EB',
  textPrimary: '#14181C',
  textSecondary: '#59636E',
  onSolid: '#FFFFFF',
  onSolidSecondary: 'rgba(255, 255, 255, 0.9)',
  videoBackground: '#000000',
  highlight: '#FFD43B',
  highlightOutline: '#4A3500',
  scrim: 'rgba(8, 10, 12, 0.5)',
  shadow: 'rgba(8, 10, 12, 0.14)',
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  ...lightColors,
  page: '#101316',
  surface: '#1B1F23',
  surfaceRaised: '#414951',
  border: '#2C3238',
  controlBorder: '#6B7580',
  track: '#2C3238',
  textPrimary: '#F2F4F6',
  textSecondary: '#A3ADB8',
  scrim: 'rgba(0, 0, 0, 0.66)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

const lightFamilies: Record<FamilyName, ColorFamily> = {
  brand: { solid: '#0B6468', shade: '#07474A', tint: '#D9ECEC', foreground: '#0B6468' },
  cardiac: { solid: '#B0244C', shade: '#821636', tint: '#F7DEE4', foreground: '#B0244C' },
  pulmonary: { solid: '#1F5FB4', shade: '#154384', tint: '#DCE8F8', foreground: '#1F5FB4' },
  bowel: { solid: '#96520A', shade: '#6E3B05', tint: '#F6E6D0', foreground: '#96520A' },
  bruit: { solid: '#6443BA', shade: '#482D8E', tint: '#E7E0F8', foreground: '#6443BA' },
  success: { solid: '#17733E', shade: '#0F522B', tint: '#DDF1E4', foreground: '#17733E' },
  warning: { solid: '#96520A', shade: '#6E3B05', tint: '#F6E6D0', foreground: '#96520A' },
  error: { solid: '#C0271D', shade: '#8C1A13', tint: '#FBE2DF', foreground: '#C0271D' },
  neutral: { solid: '#59636E', shade: '#3C444C', tint: '#E9EBEF', foreground: '#59636E' },
};

const darkFamilies: Record<FamilyName, ColorFamily> = {
  brand: { ...lightFamilies.brand, tint: '#12302F', foreground: '#6FD0D0' },
  cardiac: { ...lightFamilies.cardiac, tint: '#3A1822', foreground: '#FF9DB4' },
  pulmonary: { ...lightFamilies.pulmonary, tint: '#15263F', foreground: '#93BEFA' },
  bowel: { ...lightFamilies.bowel, tint: '#35250F', foreground: '#F0BB72' },
  bruit: { ...lightFamilies.bruit, tint: '#271E42', foreground: '#BFA9F7' },
  success: { ...lightFamilies.success, tint: '#132E1D', foreground: '#6FD598' },
  warning: { ...lightFamilies.warning, tint: '#35250F', foreground: '#F0BB72' },
  error: { ...lightFamilies.error, tint: '#3B1714', foreground: '#FF9A90' },
  neutral: { ...lightFamilies.neutral, tint: '#2C3238', foreground: '#A3ADB8' },
};

export type Theme = {
  scheme: ColorScheme;
  colors: Colors;
  families: Record<FamilyName, ColorFamily>;
};

export const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: lightColors, families: lightFamilies },
  dark: { scheme: 'dark', colors: darkColors, families: darkFamilies },
};
