import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  type MediaType,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
} from 'expo-image-picker';

import type { PickedFile } from '@/src/data/authoring/uploadFile';

import { createFilePart } from './createFilePart';

/** Android refuses a part without a type. The server reads the real type from the bytes. */
const UNKNOWN_MIME = 'application/octet-stream';

/** Resolves to null if the user cancels. */
export async function pickDocument(mime: string): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: mime, base64: false });
  if (!assets) return null;
  const [{ uri, name, size, mimeType, file }] = assets;
  const part = createFilePart({ uri, name, type: mimeType ?? UNKNOWN_MIME, file });
  return { name, sizeBytes: size, part };
}

/** Resolves to null if the user cancels. */
export async function pickFromPhotoLibrary(mediaType: MediaType): Promise<PickedFile | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: mediaType,
    // At full quality, Android returns a HEIC photo unconverted.
    quality: 0.9,
    // An iPhone stores HEIC and QuickTime; these options export JPEG and MP4.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    videoExportPreset: VideoExportPreset.H264_1280x720,
  });
  if (!assets) return null;
  const [{ uri, fileName, fileSize, mimeType, file }] = assets;
  const name = fileName ?? 'From your photos';
  const part = createFilePart({ uri, name, type: mimeType ?? UNKNOWN_MIME, file });
  return { name, sizeBytes: fileSize, part };
}
