import { waveform } from './soundFixtures';

type PathPart = string | { uri: string };

/** The device's files, keyed by URI. `url` is the address that a file was downloaded from. */
export const fakeFiles = new Map<string, { content: string; url?: string }>();

/** Resolves to a response body. By default, every download succeeds. */
export const fakeDownload = jest.fn<Promise<string>, [url: string, headers?: object]>();

export function resetFakeFileSystem(): void {
  fakeFiles.clear();
  fakeDownload
    .mockReset()
    .mockImplementation(async (url) =>
      url.includes('.json') ? JSON.stringify(waveform) : 'media',
    );
}

function joinPath(parts: PathPart[]): string {
  return parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
}

const directoryUris = new Set<string>();

class Directory {
  readonly uri: string;

  constructor(...parts: PathPart[]) {
    this.uri = joinPath(parts);
  }

  get exists(): boolean {
    return directoryUris.has(this.uri);
  }

  create(): void {
    directoryUris.add(this.uri);
  }

  delete(): void {
    directoryUris.delete(this.uri);
    [...fakeFiles.keys()]
      .filter((uri) => uri.startsWith(this.uri))
      .forEach((uri) => fakeFiles.delete(uri));
  }
}

class File {
  uri: string;

  constructor(...parts: PathPart[]) {
    this.uri = joinPath(parts);
  }

  /** As on Android, a failed download leaves a partial file. */
  static async downloadFileAsync(
    url: string,
    file: File,
    options?: { headers?: object },
  ): Promise<File> {
    file.write('partial');
    fakeFiles.set(file.uri, { content: await fakeDownload(url, options?.headers), url });
    return file;
  }

  get exists(): boolean {
    return fakeFiles.has(this.uri);
  }

  get size(): number {
    return this.read().content.length;
  }

  async text(): Promise<string> {
    return this.read().content;
  }

  write(content: string): void {
    fakeFiles.set(this.uri, { content });
  }

  move(destination: Directory | File): void {
    const isDirectory = destination instanceof Directory;
    if (isDirectory && !destination.exists) throw new Error(`${destination.uri} does not exist.`);
    const uri = destination.uri + (isDirectory ? this.uri.slice(this.uri.lastIndexOf('/')) : '');
    if (fakeFiles.has(uri)) throw new Error(`File ${uri} already exists.`);
    const file = this.read();
    this.delete();
    this.uri = uri;
    fakeFiles.set(this.uri, file);
  }

  delete(): void {
    fakeFiles.delete(this.uri);
  }

  private read(): { content: string; url?: string } {
    const file = fakeFiles.get(this.uri);
    if (!file) throw new Error(`File ${this.uri} does not exist.`);
    return file;
  }
}

export const expoFileSystem = {
  Directory,
  File,
  Paths: { cache: new Directory('file:///cache'), document: new Directory('file:///document') },
};
