import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { radii, spacing, textStyles, useTheme } from '@/src/theme';

export type InputBoxProps = TextInputProps & { ref?: Ref<TextInput> };

type Props = InputBoxProps & {
  borderColor: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** The framed input of TextField and SearchField. The frame is the focus indicator. */
export function InputBox({
  borderColor,
  isInvalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: Props): ReactElement {
  const { scheme, colors, families } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = families[isInvalid ? 'error' : 'brand'].foreground;
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.surface, borderColor },
        isFocused && { borderColor: focusColor, boxShadow: `0 0 0 1px ${focusColor}` },
        inputProps.editable === false && styles.readOnly,
      ]}
    >
      {leading}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={scheme}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.textPrimary },
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  readOnly: { opacity: 0.6 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: spacing.md,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
});
