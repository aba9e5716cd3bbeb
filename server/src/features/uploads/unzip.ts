import { Refusal } from '@fishing-permits/domain/api/refusal';
import { UPLOAD_LIMITS } from '@fishing-permits/domain/upload-limits';
import { unzipSync } from 'fflate';

/** What macOS adds beside each file. */
const RESOURCE_FORK = /(^|\/)(__MACOSX\/|\._)/;

export function isZip(content: Uint8Array): boolean {
  return /^PK[^\w]{2}/.test(String.fromCharCode(...content.subarray(0, 4)));
}

/**
 * The entries whose path matches `wanted`. It blocks, so call it in a worker. An entry never gets
 * more room than it declares, so one that lies about its size only comes out cut short.
 */
export function unzip(content: Uint8Array, wanted: RegExp): Map<string, Uint8Array> {
  let unpackedBytes = 0;
  try {
    const entries = unzipSync(content, {
      filter: ({ name, size, originalSize }) => {
        if (!wanted.test(name) || RESOURCE_FORK.test(name)) return false;
        unpackedBytes += Math.max(size, originalSize);
        if (unpackedBytes > UPLOAD_LIMITS.unpackedBytes) throw new Refusal('archive_too_large');
        return true;
      },
    });
    return new Map(Object.entries(entries));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('file_damaged');
  }
}
