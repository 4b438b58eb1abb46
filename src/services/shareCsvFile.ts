import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the share sheet with the file. The web downloads it instead. */
export async function shareCsvFile(fileName: string, content: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.write(content);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
