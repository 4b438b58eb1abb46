import type { ComponentProps, ReactElement } from 'react';

import { IconButton } from '@/src/components/ui';
import type { PlaybackStatus } from '@/src/services/audio/PlaybackController';

type Props = Omit<ComponentProps<typeof IconButton>, 'icon' | 'label' | 'loading'> & {
  status: PlaybackStatus;
  /** Follows "Play" or "Pause" in the accessible name. */
  title?: string;
};

export function PlayButton({
  status,
  title = '',
  variant = 'primary',
  ...buttonProps
}: Props): ReactElement {
  const isActive = status === 'playing' || status === 'loading';
  return (
    <IconButton
      icon={isActive ? 'pause' : 'play'}
      label={`${isActive ? 'Pause' : 'Play'} ${title}`.trim()}
      loading={status === 'loading'}
      variant={variant}
      {...buttonProps}
    />
  );
}
