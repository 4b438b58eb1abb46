import type { ReactElement } from 'react';

import type { BackdropProps } from './Backdrop';

/** A Pressable always has a `tabindex`, so the modal's focus trap would wrap around to it. */
export function Backdrop({ onPress }: BackdropProps): ReactElement {
  return <div onClick={onPress} style={{ position: 'absolute', inset: 0, zIndex: -1 }} />;
}
