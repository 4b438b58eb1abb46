import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { DiscardDialog } from './DiscardDialog';

type Props = { isDirty: boolean };

/** While `isDirty`, asks before Close, Android Back or a swipe removes the screen. */
export function DiscardGuard({ isDirty }: Props): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <DiscardDialog
      visible={blockedAction !== null}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
