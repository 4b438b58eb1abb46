const HEAD_LENGTH = 10;
const TAIL_LENGTH = 9;

/** Replaces the middle of a long name, which has no spaces to wrap at, and keeps its extension. */
export function shortenFileName(fileName: string): string {
  const characters = [...fileName];
  if (characters.length <= HEAD_LENGTH + TAIL_LENGTH + 1) return fileName;
  return [...characters.slice(0, HEAD_LENGTH), '…', ...characters.slice(-TAIL_LENGTH)].join('');
}
