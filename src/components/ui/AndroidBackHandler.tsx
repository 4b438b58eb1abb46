import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

type Props = { onBack: () => void };

/** While its screen has focus, Android Back calls `onBack` instead of removing the screen. */
export function AndroidBackHandler({ onBack }: Props): null {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
  return null;
}
