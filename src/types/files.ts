/** The app's own files. Paths are relative to its documents folder, such as `photos/1.jpg`. */
export interface Files {
  /** Creates the folders on the way. */
  writeBase64(path: string, content: string): Promise<void>;
  /** A file that is already gone is no error. */
  remove(path: string): Promise<void>;
  /** An address that an image can load, or null when the file is missing. Never store it. */
  uriOf(path: string): Promise<string | null>;
}

/** The same files, as bytes. */
export interface FileStore extends Files {
  /** Creates the folders on the way. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Null when the file is missing. */
  read(path: string): Promise<Uint8Array | null>;
  /** The paths of a folder's files. A missing folder has none. */
  list(folder: string): Promise<string[]>;
}
