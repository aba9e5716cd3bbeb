import type { RemoteFile } from './files.types';

/** How each kind of file that the server stores begins. */
const SIGNATURES: Record<string, string> = {
  'application/pdf': '%PDF',
  'image/jpeg': '\xff\xd8\xff',
  'image/png': '\x89PNG',
  'image/webp': 'RIFF',
};

export const SIGNATURE_BYTES = 4;

/** A campsite's network may answer any address with its own sign-in page, and status 200. */
export function requireKind({ url, mimeType }: RemoteFile, firstBytes: Uint8Array): void {
  if (!String.fromCharCode(...firstBytes).startsWith(SIGNATURES[mimeType] ?? '')) {
    throw new Error(`${url} did not answer with ${mimeType}`);
  }
}
