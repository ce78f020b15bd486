export interface TextFile {
  /** Without the extension. Characters that a file name cannot hold are replaced. */
  name: string;
  extension: 'txt' | 'json' | 'csv';
  text: string;
}

/** Hands text to the user. */
export interface Outbox {
  /** Opens the share sheet on a phone, and downloads in a browser. */
  sendFile(file: TextFile): Promise<void>;
  copy(text: string): Promise<void>;
  /** Deletes the app's own copy of the last file sent. */
  clear(): void;
}
