import type { ReactElement } from 'react';

import { Button } from '@/src/components/ui';

/** A phone opens a mail's link in its browser. This passes the link on to the installed app. */
export function OpenInAppButton(): ReactElement | null {
  if (!window.matchMedia('(pointer: coarse)').matches) return null;
  return (
    <Button
      label="Open in the Bellside app"
      icon="cellphone"
      variant="plain"
      onPress={() => location.assign(`bellside:/${location.pathname}${location.search}`)}
    />
  );
}
