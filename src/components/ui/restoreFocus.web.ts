/** The elements in the document that have had focus, the most recent last. */
let focusHistory: HTMLElement[] = [];

document.addEventListener('focusin', ({ target }) => {
  if (!(target instanceof HTMLElement)) return;
  focusHistory = focusHistory.filter((element) => element.isConnected && element !== target);
  focusHistory.push(target);
});

/** After a screen or an overlay has taken focus with it, focuses the control that opened it. */
export function restoreFocus(): void {
  requestAnimationFrame(() => {
    if (document.activeElement !== document.body) return;
    focusHistory.findLast((element) => element.offsetParent)?.focus({ preventScroll: true });
  });
}
