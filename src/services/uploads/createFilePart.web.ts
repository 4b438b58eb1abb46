import type { FileSource } from './createFilePart';

export function createFilePart({ file, name }: FileSource): Blob {
  if (!file) throw new Error(`The picker returned no File for "${name}".`);
  return file;
}
