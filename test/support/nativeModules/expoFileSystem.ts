/** expo-file-system as its native source behaves, in memory. `files` maps a URI to its content. */
export const files = new Map<string, string>();
const directories = new Set<string>();

type PathSegment = string | { uri: string };

const join = (...segments: PathSegment[]) =>
  segments
    .map((segment) => (typeof segment === "string" ? segment : segment.uri).replace(/\/$/, ""))
    .filter(Boolean)
    .join("/");

const getParentUri = (uri: string) => uri.slice(0, uri.lastIndexOf("/"));

class Entry {
  readonly uri: string;

  constructor(...segments: PathSegment[]) {
    this.uri = join(...segments);
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf("/") + 1);
  }
}

export class Directory extends Entry {
  get exists() {
    return directories.has(this.uri);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    const parent = new Directory(getParentUri(this.uri));
    if (!this.exists && !parent.exists) {
      if (!intermediates) throw new Error(`${parent.uri} does not exist`);
      parent.create({ intermediates });
    }
    directories.add(this.uri);
  }

  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    const isChild = (uri: string) => getParentUri(uri) === this.uri;
    return [
      ...[...directories].filter(isChild).map((uri) => new Directory(uri)),
      ...[...files.keys()].filter(isChild).map((uri) => new File(uri)),
    ];
  }

  delete() {
    for (const entry of this.list()) entry.delete();
    directories.delete(this.uri);
  }
}

export const nativeUpload = jest.fn();

export class File extends Entry {
  static downloadFileAsync = jest.fn();

  get exists() {
    return files.has(this.uri);
  }

  get size() {
    return files.get(this.uri)?.length ?? 0;
  }

  get parentDirectory() {
    return new Directory(getParentUri(this.uri));
  }

  get contentUri() {
    return this.uri.replace("file://", "content://provider");
  }

  delete() {
    if (!files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  async base64() {
    return btoa(files.get(this.uri) ?? "");
  }

  async copy(destination: File, { overwrite = false } = {}) {
    await Promise.resolve();
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    if (!destination.parentDirectory.exists) throw new Error("The parent directory is missing");
    files.delete(destination.uri);
    const content = files.get(this.uri);
    if (content === undefined) throw new Error(`${this.uri} does not exist`);
    files.set(destination.uri, content);
  }

  async move(destination: File, options = {}) {
    await this.copy(destination, options);
    this.delete();
  }

  upload(url: string, options: unknown) {
    return nativeUpload(url, options);
  }
}

export const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };

export const Paths = {
  cache: new Directory("file:///cache"),
  document: new Directory("file:///documents"),
  availableDiskSpace: null as number | null,
  join,
};

export function resetFileSystem() {
  files.clear();
  directories.clear();
  directories.add(Paths.cache.uri).add(Paths.document.uri);
  nativeUpload.mockReset();
  File.downloadFileAsync.mockReset();
}
