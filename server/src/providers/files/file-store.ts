import type { Readable } from 'node:stream';

interface StoredFile {
  content: Readable;
  sizeBytes: number;
}

/** Holds what sellers upload. A key is a flat file name, and its content never changes. */
export interface FileStore {
  /** A reader sees the whole file or none of it. */
  put(key: string, content: Uint8Array): Promise<void>;
  get(key: string): Promise<StoredFile | null>;
  /** Deleting what is not there succeeds. */
  delete(key: string): Promise<void>;
  /** Every key, for backups. */
  list(): AsyncIterable<string>;
}

export function isFileKey(key: string): boolean {
  return /^[\da-z][\da-z-]{0,79}\.[a-z]{3,4}$/.test(key);
}

/** Keeps a key, such as one from a backup, from naming anything outside the store. */
export function checkedKey(key: string): string {
  if (!isFileKey(key)) throw new Error(`Not a file key: ${key}`);
  return key;
}
