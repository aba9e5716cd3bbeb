import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { beforeAll, describe, expect, test } from 'vitest';
import { startS3, weedProgram } from '../../../test/s3-server.ts';
import { createDiskStore } from './disk-store.ts';
import type { FileStore } from './file-store.ts';
import { openS3Store } from './s3-store.ts';

async function onDisk() {
  const dir = await mkdtemp(join(tmpdir(), 'fishing-permits-files-'));
  return { store: createDiskStore(dir), remove: () => rm(dir, { recursive: true }) };
}

async function onS3() {
  const { settings, remove } = await startS3();
  return { store: await openS3Store(settings), remove };
}

for (const open of [onDisk, onS3]) {
  describe.skipIf(open === onS3 && !weedProgram)(open.name, () => {
    let store: FileStore;
    const keys = async () => (await Array.fromAsync(store.list())).toSorted();

    beforeAll(async () => {
      const opened = await open();
      store = opened.store;
      return opened.remove;
    });

    test('a file comes back as it was put, is listed, and is gone once deleted', async () => {
      expect(await keys()).toEqual([]);
      const content = randomBytes(3_000_000);
      await store.put('map.pdf', content);
      await store.put('lake.webp', Buffer.from('first'));
      await store.put('lake.webp', Buffer.from('restored'));

      const file = await store.get('map.pdf');
      expect(file?.sizeBytes).toBe(content.length);
      expect((await buffer(file!.content)).equals(content)).toBe(true);
      expect(String(await buffer((await store.get('lake.webp'))!.content))).toBe('restored');
      expect(await keys()).toEqual(['lake.webp', 'map.pdf']);

      await store.delete('map.pdf');
      await store.delete('map.pdf');
      expect(await store.get('map.pdf')).toBeNull();
      expect(await keys()).toEqual(['lake.webp']);
    });

    test('a key cannot name anything outside the store', async () => {
      await expect(store.put('../keys.json', Buffer.from('x'))).rejects.toThrow('Not a file key');
      await expect(store.get('../keys.json')).rejects.toThrow('Not a file key');
      await expect(store.delete('../keys.json')).rejects.toThrow('Not a file key');
    });
  });
}
