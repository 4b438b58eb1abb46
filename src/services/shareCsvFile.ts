import { shareAsync } from 'expo-sharing';

import { writeExportFile } from '@/src/storage/exportFiles';

/**
 * Opens the share sheet with the file. The web downloads it instead. On iOS the promise never
 * settles if the user picks an app and then cancels, so no screen state may wait for it.
 */
export async function shareCsvFile(fileName: string, content: string): Promise<void> {
  await shareAsync(writeExportFile(fileName, content), {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
}
