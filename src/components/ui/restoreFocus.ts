/** A phone restores focus itself. See the `.web.ts` sibling. */
export function restoreFocus(): void {}
