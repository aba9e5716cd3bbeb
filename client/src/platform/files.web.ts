import { requireKind, SIGNATURE_BYTES } from './file-kind';
import type { FileShelf, NamedFile, RemoteFile, Shelf } from './files.types';

/** Anything else, SVG and HTML above all, could run scripts as this site if a tab showed it. */
const SAFE_IN_A_TAB = /^(application\/pdf|image\/(png|jpeg|webp))$/;

/** Long enough for the browser to have begun to save the file. */
const SAVE_LINK_MS = 60_000;

function followLink(link: Partial<HTMLAnchorElement>): void {
  Object.assign(document.createElement('a'), link).click();
}

export function openShelf(shelf: Shelf): FileShelf {
  const cache = (): Promise<Cache> => caches.open(`shelf-${shelf}`);
  /** One address for each copy, which lasts until the copy is removed or the page closed. */
  const addresses = new Map<string, string>();

  async function localPath({ url, mimeType }: RemoteFile): Promise<string | null> {
    const copy = await (await cache()).match(url);
    if (!copy) return null;
    const address =
      addresses.get(url) ?? URL.createObjectURL(new Blob([await copy.blob()], { type: mimeType }));
    addresses.set(url, address);
    return address;
  }

  async function remove({ url }: { url: string }): Promise<void> {
    await (await cache()).delete(url);
    URL.revokeObjectURL(addresses.get(url) ?? '');
    addresses.delete(url);
  }

  return {
    async download(file, { headers, signal, onProgress }) {
      const { url } = file;
      const response = await fetch(url, { headers, signal });
      if (!response.ok || !response.body) throw new Error(`${url} answered ${response.status}`);
      let receivedBytes = 0;
      const counter = new TransformStream<Uint8Array, Uint8Array>({
        transform(chunk, controller) {
          receivedBytes += chunk.length;
          onProgress(receivedBytes);
          controller.enqueue(chunk);
        },
      });
      const content = await new Response(response.body.pipeThrough(counter)).blob();
      requireKind(file, new Uint8Array(await content.slice(0, SIGNATURE_BYTES).arrayBuffer()));
      await (await cache()).put(url, new Response(content));
    },
    has: async ({ url }) => (await (await cache()).keys(url)).length > 0,
    localPath,
    async open(file, title) {
      const href = await localPath(file);
      if (!href) throw new Error(`There is no copy of ${file.url}`);
      followLink(
        SAFE_IN_A_TAB.test(file.mimeType) ? { href, target: '_blank' } : { href, download: title },
      );
    },
    remove,
    async keepOnly(files) {
      const wanted = new Set(files.map(({ url }) => new URL(url).href));
      const copies = await (await cache()).keys();
      await Promise.all(copies.filter(({ url }) => !wanted.has(url)).map(remove));
    },
  };
}

export async function saveFile({
  fileName = 'download',
  mimeType,
  bytes,
}: NamedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  followLink({ href, download: fileName });
  setTimeout(() => URL.revokeObjectURL(href), SAVE_LINK_MS);
}
