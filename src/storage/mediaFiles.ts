import { Directory, File, Paths } from 'expo-file-system';

// The system may purge the cache directory, which would lose downloads. The document directory's
// absolute path changes when iOS updates the app, so callers store file names only.
const getMediaDirectory = (): Directory => new Directory(Paths.document, 'media');

/** Stores the response as `fileName` and returns its size in bytes. A failure stores nothing. */
export async function downloadMediaFile(
  fileName: string,
  url: string,
  headers: Record<string, string>,
): Promise<number> {
  // Android leaves a partial file when a download fails.
  const file = new File(Paths.cache, fileName);
  try {
    await File.downloadFileAsync(url, file, { headers });
    getMediaDirectory().create({ idempotent: true });
    file.move(getMediaDirectory());
    return file.size;
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
}

/** Returns a URI that players can open, or undefined if `fileName` does not exist. */
export async function getMediaFileUri(fileName: string): Promise<string | undefined> {
  const file = new File(getMediaDirectory(), fileName);
  return file.exists ? file.uri : undefined;
}

export function readMediaText(uri: string): Promise<string> {
  return new File(uri).text();
}

export async function deleteMediaFile(fileName: string): Promise<void> {
  const file = new File(getMediaDirectory(), fileName);
  if (file.exists) file.delete();
}

export async function deleteAllMediaFiles(): Promise<void> {
  const directory = getMediaDirectory();
  if (directory.exists) directory.delete();
}
