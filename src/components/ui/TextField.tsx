import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing, useTheme } from '@/src/theme';

import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';
import { Text } from './Text';

export type TextFieldProps = InputBoxProps & {
  label: string;
  hint?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
};

/** A labeled input. With `secureTextEntry` it has a button that reveals the text. */
export function TextField({
  label,
  hint,
  error,
  secureTextEntry,
  containerStyle,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, families } = useTheme();
  const [isRevealed, setIsRevealed] = useState(false);
  const message = error ?? hint;
  return (
    <View style={[styles.field, containerStyle]}>
      <Text variant="label">{label}</Text>
      <InputBox
        aria-label={label}
        aria-invalid={error !== undefined}
        isInvalid={Boolean(error)}
        accessibilityHint={message}
        secureTextEntry={secureTextEntry && !isRevealed}
        borderColor={error ? families.error.foreground : colors.controlBorder}
        trailing={
          secureTextEntry && (
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={isRevealed ? 'Hide password' : 'Show password'}
              tone="secondary"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
        {...inputProps}
      />
      {message ? (
        <Text
          variant="caption"
          tone={error ? 'error' : 'secondary'}
          role={error ? 'alert' : undefined}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
