export interface FileDigest {
  sha256: string;
  byteSize: number;
}

export interface StoredFile {
  relativePath: string;
  byteSize: number;
}

/**
 * Files in the app's documents directory. Callers store only relative paths, because the
 * directory moves when the app is updated. A "URI" is a temporary file from the camera, the image
 * processor, the printer or a picker, or the result of `getUri`.
 */
export interface FileStore {
  /** Reads the file at `uri` in chunks. */
  getDigest(uri: string): Promise<FileDigest>;
  /** Moves a temporary file into the store. Creates directories and replaces an existing file. */
  moveIn(uri: string, relativePath: string): Promise<void>;
  /** Returns a URI to display, play or share, or null when the file does not exist. */
  getUri(relativePath: string): Promise<string | null>;
  /** Lists the files under a directory recursively. A missing directory has none. */
  listFiles(relativeDirectory: string): Promise<StoredFile[]>;
  /** Does nothing when the file does not exist. */
  deleteFile(relativePath: string): Promise<void>;
  /** Does nothing when the directory does not exist. */
  deleteDirectory(relativeDirectory: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Returns null when the system does not report it. */
  getAvailableBytes(): Promise<number | null>;
}
