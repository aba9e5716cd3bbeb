/** Downloads that the user asked for, or pictures that the app keeps by itself. */
export type Shelf = 'downloads' | 'pictures';

export interface RemoteFile {
  /** Absolute. Its content never changes. */
  url: string;
  mimeType: string;
}

export interface DownloadOptions {
  headers?: Record<string, string>;
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

/** Copies of the server's files that stay on the device until they are removed. */
export interface FileShelf {
  /** Keeps the whole file or none of it. */
  download: (file: RemoteFile, options: DownloadOptions) => Promise<void>;
  has: (file: RemoteFile) => Promise<boolean>;
  /** An address of the copy that an image can show, or null without a copy. */
  localPath: (file: RemoteFile) => Promise<string | null>;
  /** Shows the copy in the system's viewer. Rejects without a copy. */
  open: (file: RemoteFile, title: string) => Promise<void>;
  remove: (file: RemoteFile) => Promise<void>;
  keepOnly: (files: readonly RemoteFile[]) => Promise<void>;
}

export interface NamedFile {
  /** With its extension. The server suggests one for each of its files. */
  fileName: string | undefined;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}
