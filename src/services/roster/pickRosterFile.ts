import { getDocumentAsync } from 'expo-document-picker';

import { MAX_ROSTER_BYTES, OVERSIZED_ROSTER, type ParsedRoster, parseRoster } from '../parseRoster';
import { readPickedFile, releasePickedFile } from './readPickedFile';

export type RosterSource = { name: string; roster: ParsedRoster };

/** Resolves to null if the user cancels. Any type can be picked: platforms label CSV unreliably. */
export async function pickRosterFile(): Promise<RosterSource | null> {
  const { assets } = await getDocumentAsync({ base64: false, copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  const isOversized = (asset.size ?? 0) > MAX_ROSTER_BYTES;
  try {
    const roster = isOversized ? OVERSIZED_ROSTER : parseRoster(await readPickedFile(asset));
    return { name: asset.name, roster };
  } finally {
    releasePickedFile(asset);
  }
}
