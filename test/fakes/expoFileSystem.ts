/** An in-memory expo-file-system that throws wherever its iOS or Android implementation does. */

const contentsByUri = new Map<string, Buffer>();
const directoryUris = new Set<string>();

function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}

function assertWritable(uri: string, overwrite: boolean): void {
  if (!directoryUris.has(getParentUri(uri))) throw new Error(`No parent directory: ${uri}`);
  if (!overwrite && contentsByUri.has(uri)) throw new Error(`File already exists: ${uri}`);
}

abstract class Entry {
  readonly uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get name(): string {
    return this.uri.slice(getParentUri(this.uri).length + 1);
  }

  get exists(): boolean {
    return contentsByUri.has(this.uri) || directoryUris.has(this.uri);
  }

  delete(): void {
    if (!this.exists) throw new Error(`Path does not exist: ${this.uri}`);
    for (const collection of [contentsByUri, directoryUris]) {
      for (const uri of collection.keys()) {
        if (`${uri}/`.startsWith(`${this.uri}/`)) collection.delete(uri);
      }
    }
  }
}

export class File extends Entry {
  get size(): number {
    return this.readContents().length;
  }

  create({ overwrite = false } = {}): void {
    assertWritable(this.uri, overwrite);
    contentsByUri.set(this.uri, Buffer.alloc(0));
  }

  write(data: string | Uint8Array, options: { append?: boolean; encoding?: 'base64' } = {}): void {
    assertWritable(this.uri, true);
    const bytes = typeof data === 'string' ? Buffer.from(data, options.encoding) : data;
    const previousChunks = options.append && this.exists ? [this.readContents()] : [];
    contentsByUri.set(this.uri, Buffer.concat([...previousChunks, bytes]));
  }

  async move(destination: File, { overwrite = false } = {}): Promise<void> {
    assertWritable(destination.uri, overwrite);
    destination.write(this.readContents());
    this.delete();
  }

  bytes = async (): Promise<Uint8Array> => this.readContents();
  text = async (): Promise<string> => this.readContents().toString();
  base64 = async (): Promise<string> => this.readContents().toString('base64');

  private readContents(): Buffer {
    const contents = contentsByUri.get(this.uri);
    if (!contents) throw new Error(`File does not exist: ${this.uri}`);
    return contents;
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn();

  create({ intermediates = false, idempotent = false } = {}): void {
    if (this.exists && !idempotent) throw new Error(`Directory already exists: ${this.uri}`);
    if (!intermediates) assertWritable(this.uri, false);
    directoryUris.add(this.uri);
  }

  createFile(name: string): File {
    const file = new File(this, name);
    file.create();
    return file;
  }

  list(): File[] {
    return [...contentsByUri.keys()]
      .filter((uri) => getParentUri(uri) === this.uri)
      .map((uri) => new File(uri));
  }
}

export const Paths = {
  cache: new Directory('file:///cache'),
  document: new Directory('file:///documents'),
};

export function resetFileSystem(): void {
  contentsByUri.clear();
  directoryUris.clear();
  directoryUris.add(Paths.cache.uri).add(Paths.document.uri);
}

/** Creates a file and its parent directory, and returns `uri`. */
export function seedFile(uri: string, text: string): string {
  directoryUris.add(getParentUri(uri));
  new File(uri).write(text);
  return uri;
}

/** Returns the text of every file, by URI. */
export function readAllFiles(): Record<string, string> {
  return Object.fromEntries([...contentsByUri].map(([uri, bytes]) => [uri, bytes.toString()]));
}
