type Pausable = { pause(): void };

let focusOwner: Pausable | undefined;

/** Pauses the previous owner, so that one sound or video plays at a time. */
export function claimAudioFocus(owner: Pausable): void {
  if (focusOwner !== owner) focusOwner?.pause();
  focusOwner = owner;
}

/** Must be called before `owner` is released: a released native player throws on `pause`. */
export function releaseAudioFocus(owner: Pausable): void {
  if (focusOwner === owner) focusOwner = undefined;
}
