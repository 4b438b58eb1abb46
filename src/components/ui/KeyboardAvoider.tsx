import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';

import { useIsKeyboardVisible } from '@/src/hooks/useIsKeyboardVisible';

/** Pads its bottom by the part that the keyboard covers. It must start at the top of the window. */
export function KeyboardAvoider(props: ViewProps): ReactElement {
  const isKeyboardVisible = useIsKeyboardVisible();
  // Android's hide event reports a `screenY` without the system bars, which would remain as padding.
  const isEnabled = Platform.OS !== 'android' || isKeyboardVisible;
  return <KeyboardAvoidingView behavior="padding" enabled={isEnabled} {...props} />;
}
