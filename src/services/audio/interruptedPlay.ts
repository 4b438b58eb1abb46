/** Only a browser rejects an interrupted `play()`. See the `.web.ts` sibling. */
export function ignoreInterruptedPlay(): void {}
