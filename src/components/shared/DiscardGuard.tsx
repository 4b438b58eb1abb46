import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { confirmPageUnload, restoreAddress } from './browserExit';
import { DiscardDialog } from './DiscardDialog';

type Props = { isDirty: boolean };

/** While `isDirty`, asks before Close, Android Back or a swipe removes the screen. */
export function DiscardGuard({ isDirty }: Props): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));
  useEffect(() => (isDirty ? confirmPageUnload() : undefined), [isDirty]);

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  function keepEditing(): void {
    setBlockedAction(null);
    if (blockedAction) restoreAddress(blockedAction);
  }

  return (
    <DiscardDialog
      visible={blockedAction !== null}
      onConfirm={discardChanges}
      onCancel={keepEditing}
    />
  );
}
