import type { ReactElement } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

type Props = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** Replaces the reduced opacity of the pressed state. */
  pressedStyle?: StyleProp<ViewStyle>;
};

type KeyEvent = GestureResponderEvent & { key: string };

/** react-native-web presses these on Enter only, but ARIA specifies Space. */
const SPACE_KEY_ROLES: Props['role'][] = ['checkbox', 'radio', 'switch', 'tab'];

/** A Pressable with the button role and the app's pressed and disabled appearance. */
export function Touchable({
  style,
  pressedStyle = styles.pressed,
  disabled,
  ...pressableProps
}: Props): ReactElement {
  // React Native's types omit `onKeyDown`, which react-native-web supports.
  const keyHandlers = {
    onKeyDown: (event: KeyEvent): void => {
      if (event.key !== ' ' || disabled || !SPACE_KEY_ROLES.includes(pressableProps.role)) return;
      event.preventDefault();
      pressableProps.onPress?.(event);
    },
  };
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [pressed && pressedStyle, disabled && styles.disabled, style]}
      {...keyHandlers}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
