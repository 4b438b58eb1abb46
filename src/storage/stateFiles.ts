import { File, Paths } from 'expo-file-system';

const getFile = (key: string): File => new File(Paths.document, `${key}.json`);
const getTemporaryFile = (key: string): File => new File(Paths.document, `${key}.tmp`);

/** Replaces the value of `key`. An interrupted write leaves the previous value or the new one. */
export async function writeStateFile(key: string, value: string): Promise<void> {
  const file = getFile(key);
  const temporaryFile = getTemporaryFile(key);
  temporaryFile.write(value);
  // `move` refuses an existing destination.
  if (file.exists) file.delete();
  temporaryFile.move(file);
}

export async function readStateFile(key: string): Promise<string | null> {
  const file = [getFile(key), getTemporaryFile(key)].find(({ exists }) => exists);
  return file?.text() ?? null;
}

export async function deleteStateFile(key: string): Promise<void> {
  for (const file of [getFile(key), getTemporaryFile(key)]) {
    if (file.exists) file.delete();
  }
}
