/** The files that the user has downloaded. Each stays for as long as its area offers it. */
import type { AreaFile } from '@fishing-permits/domain/schemas/area';
import { useEffect } from 'react';
import { concatMap } from 'rxjs';
import { mediaUrl } from '@/data/api';
import { areasSynced$, readAreas } from '@/data/catalogue';
import { deviceValue } from '@/data/device-value';
import { openShelf } from '@/platform/files';

export const shelf = openShelf('downloads');

/** It names each copy's area, so that only those few areas need be read. */
const downloads = deviceValue<AreaFile[]>('downloads', []);

export async function noteDownload(file: AreaFile): Promise<void> {
  const isThis = ({ id }: AreaFile): boolean => id === file.id;
  if (!downloads.current().some(isThis)) await downloads.update((files) => [...files, file]);
}

async function dropWithdrawn(): Promise<void> {
  const noted = await downloads.read();
  const areas = await readAreas([...new Set(noted.map(({ areaId }) => areaId))]);
  const offered = new Set(areas.flatMap(({ files }) => files.map(({ url }) => url)));
  for (const { id, url, mimeType } of noted.filter((file) => !offered.has(file.url))) {
    await shelf.remove({ url: mediaUrl(url), mimeType });
    await downloads.update((files) => files.filter((file) => file.id !== id));
  }
}

/** No screen leads to a file that its seller has removed, so the user could never free its space. */
export function useDropWithdrawnFiles(): void {
  useEffect(() => {
    // What fails is tried again after the next change, or the next start.
    const tidying = areasSynced$.pipe(concatMap(() => dropWithdrawn().catch(() => {}))).subscribe();
    return () => tidying.unsubscribe();
  }, []);
}
