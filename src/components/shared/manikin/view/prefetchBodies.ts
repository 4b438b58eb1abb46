/** A phone's build contains the artwork. */
export function prefetchBodies(): void {}
