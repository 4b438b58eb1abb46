import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

// Expo's own TextDecoder reads only UTF-8, and Excel also writes UTF-16 and Windows-1252.
Object.assign(globalThis, { TextDecoder });

export function readPickedFile({ uri }: DocumentPickerAsset): Promise<Uint8Array> {
  return new File(uri).bytes();
}

/** Deletes the picker's cached copy of the file, which holds student data. */
export function releasePickedFile({ uri }: DocumentPickerAsset): void {
  new File(uri).delete();
}
