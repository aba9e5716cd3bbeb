/** The first picture of each area that the user holds a license for, kept where no cache evicts it. */
import type { AreaPhoto } from '@fishing-permits/domain/schemas/area';
import { useEffect, useState } from 'react';
import { mediaUrl } from '@/data/api';
import { readAreas } from '@/data/catalogue';
import { useLicenses } from '@/data/licenses';
import { useSyncStatus } from '@/data/sync-status';
import { openShelf } from '@/platform/files';
import type { RemoteFile } from '@/platform/files.types';
import { downloadUnlessStalled } from './download-file';

const shelf = openShelf('pictures');

function fileOf({ url }: AreaPhoto): RemoteFile {
  return { url: mediaUrl(url), mimeType: 'image/webp' };
}

async function keepPicturesOf(areaIds: string[]): Promise<void> {
  const files = (await readAreas(areaIds)).flatMap(({ photos }) => photos.slice(0, 1).map(fileOf));
  await shelf.keepOnly(files);
  await Promise.allSettled(
    files.map(async (file) => (await shelf.has(file)) || downloadUnlessStalled(shelf, file)),
  );
}

let turn: Promise<unknown> = Promise.resolve();

/** Mounted once, at the root. What fails is tried again after the next sync. */
export function KeepLicensePictures(): null {
  const licenses = useLicenses();
  const { lastSyncedAt } = useSyncStatus();
  useEffect(() => {
    if (!licenses) return;
    const areaIds = [...new Set(licenses.map(({ areaId }) => areaId))];
    turn = turn.then(() => keepPicturesOf(areaIds)).catch(() => {});
  }, [licenses, lastSyncedAt]);
  return null;
}

/** The kept copy of a picture if there is one, and otherwise its address. */
export function usePictureSource(photo: AreaPhoto): string {
  const { url, mimeType } = fileOf(photo);
  const [kept, setKept] = useState<{ url: string; path: string | null }>();
  useEffect(() => {
    shelf.localPath({ url, mimeType }).then(
      (path) => setKept({ url, path }),
      () => setKept(undefined),
    );
  }, [url, mimeType]);
  return (kept?.url === url && kept.path) || url;
}
