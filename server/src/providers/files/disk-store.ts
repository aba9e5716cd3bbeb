import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { checkedKey, type FileStore, isFileKey } from './file-store.ts';

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

/** Files in `uploads` under the data folder, for a single machine. */
export function createDiskStore(dataDir: string): FileStore {
  const dir = join(dataDir, 'uploads');
  const pathOf = (key: string): string => join(dir, checkedKey(key));

  return {
    async put(key, content) {
      const partial = join(dir, `.${randomUUID()}`);
      await mkdir(dir, { recursive: true });
      try {
        await writeFile(partial, content, { flush: true });
        await rename(partial, pathOf(key));
      } finally {
        await rm(partial, { force: true });
      }
    },
    async get(key) {
      const file = await open(pathOf(key)).catch(nullIfMissing);
      return file && { sizeBytes: (await file.stat()).size, content: file.createReadStream() };
    },
    async delete(key) {
      await rm(pathOf(key), { force: true });
    },
    async *list() {
      const names = await readdir(dir).catch(nullIfMissing);
      yield* names?.filter(isFileKey) ?? [];
    },
  };
}
