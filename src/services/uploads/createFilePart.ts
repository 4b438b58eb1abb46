export type FileSource = { uri: string; name: string; type: string; file?: File };

/** React Native's FormData reads the file at `uri` natively, so its bytes never enter JavaScript. */
export function createFilePart({ uri, name, type }: FileSource): Blob {
  return { uri, name, type } as unknown as Blob;
}
