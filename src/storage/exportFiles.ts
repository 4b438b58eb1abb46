import { Directory, File, Paths } from 'expo-file-system';

const getExportDirectory = (): Directory => new Directory(Paths.cache, 'exports');

/** Returns the file's URI. It outlives the share sheet, because another app may read it later. */
export function writeExportFile(fileName: string, content: string): string {
  getExportDirectory().create({ idempotent: true });
  const file = new File(getExportDirectory(), fileName);
  file.write(content);
  return file.uri;
}

export function deleteExportFiles(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}
