import type { DocumentPickerAsset } from 'expo-document-picker';

export async function readPickedFile({ uri }: DocumentPickerAsset): Promise<Uint8Array> {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

export function releasePickedFile({ uri }: DocumentPickerAsset): void {
  URL.revokeObjectURL(uri);
}
