import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

// Expo's own TextDecoder reads only UTF-8, and Excel also writes UTF-16 and Windows-1252.
Object.assign(globalThis, { TextDecoder });

/** Reads the picker's copy of the file, then deletes that copy, because it holds student data. */
export function readPickedFile({ uri }: DocumentPickerAsset): Promise<Uint8Array> {
  const cachedCopy = new File(uri);
  return cachedCopy.bytes().finally(() => cachedCopy.delete());
}
