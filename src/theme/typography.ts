import { StyleSheet } from 'react-native';

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { regular, semibold, bold } = fontFamilies;

export const textStyles = StyleSheet.create({
  display: { fontFamily: bold, fontSize: 48, lineHeight: 56, letterSpacing: -1.2 },
  title: { fontFamily: bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
  titleSmall: { fontFamily: bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: bold, fontSize: 21, lineHeight: 27, letterSpacing: -0.3 },
  lead: { fontFamily: semibold, fontSize: 18, lineHeight: 25, letterSpacing: -0.2 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: semibold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  micro: { fontFamily: semibold, fontSize: 11, lineHeight: 14 },
});

export type TextVariant = keyof typeof textStyles;

/** The limit for text in bars and controls, which cannot scroll away or wrap freely. */
export const MAX_CONTROL_FONT_SCALE = 1.4;
