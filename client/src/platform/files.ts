import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { requireKind, SIGNATURE_BYTES } from './file-kind';
import type { FileShelf, NamedFile, RemoteFile, Shelf } from './files.types';

/** iOS picks a viewer by the extension, which for PDFs and pictures is the type's second half. */
function storedName({ url, mimeType }: RemoteFile): string {
  return `${url.replace(/\W+/g, '-').slice(-120)}.${mimeType.replace(/^.*\W/, '')}`;
}

export function openShelf(shelf: Shelf): FileShelf {
  // The system may empty the cache directory at any time, but never this one.
  const directory = (): Directory => new Directory(Paths.document, shelf);
  const copyOf = (file: RemoteFile): File => new File(directory(), storedName(file));

  return {
    async download(file, { headers, signal, onProgress }) {
      // Android leaves half a file behind when a download breaks, so it lands elsewhere first.
      const partial = new File(Paths.cache, `partial-${storedName(file)}`);
      await File.downloadFileAsync(file.url, partial, {
        idempotent: true,
        headers,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      const handle = partial.open(FileMode.ReadOnly);
      requireKind(file, await handle.readBytes(SIGNATURE_BYTES).finally(() => handle.close()));
      directory().create({ idempotent: true });
      await partial.move(copyOf(file), { overwrite: true });
    },
    has: async (file) => copyOf(file).exists,
    localPath: async (file) => (copyOf(file).exists ? copyOf(file).uri : null),
    async open(file, title) {
      const copy = copyOf(file);
      const { mimeType } = file;
      // An Android phone may have no PDF viewer, and can still pass the file on.
      if (await copy.canPreview({ mimeType })) await copy.preview({ mimeType, title });
      else await shareAsync(copy.uri, { mimeType, dialogTitle: title });
    },
    async remove(file) {
      if (copyOf(file).exists) copyOf(file).delete();
    },
    async keepOnly(files) {
      if (!directory().exists) return;
      const wanted = new Set(files.map(storedName));
      for (const copy of directory().list()) if (!wanted.has(copy.name)) copy.delete();
    },
  };
}

/** Hands a file to the user: the share sheet on a phone, a download in a browser. */
export async function saveFile({
  fileName = 'download',
  mimeType,
  bytes,
}: NamedFile): Promise<void> {
  // An export can hold holders' names, so only the latest stays behind.
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, fileName.replace(/[^\p{L}\p{N}._-]+/gu, '-'));
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
