import { uploadHeaders } from '@/data/upload-access';
import type { DownloadOptions, FileShelf, RemoteFile } from '@/platform/files.types';

const STALLED_MS = 10_000;

/** A download may take any time, but fails once nothing has arrived for ten seconds. */
export async function downloadUnlessStalled(
  shelf: FileShelf,
  file: RemoteFile,
  controller = new AbortController(),
  onProgress?: DownloadOptions['onProgress'],
): Promise<void> {
  const headers = await uploadHeaders(file.url);
  const startTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => controller.abort(), STALLED_MS);
  let timer = startTimer();
  try {
    await shelf.download(file, {
      headers,
      signal: controller.signal,
      onProgress(receivedBytes) {
        clearTimeout(timer);
        timer = startTimer();
        onProgress?.(receivedBytes);
      },
    });
  } finally {
    clearTimeout(timer);
  }
}
