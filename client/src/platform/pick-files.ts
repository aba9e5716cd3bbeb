import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  /** As the reader knows it. A phone's own copy has a made-up name. */
  name: string;
  content: Blob;
}

/** Opens the system's file picker for these media types, or any. Gives nothing if the reader cancels. */
export async function pickFiles({ types = ['*/*'], multiple = false } = {}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: types, multiple });
  // Only a browser hands over the file itself.
  return (assets ?? []).map(({ name, file, uri }) => ({ name, content: file ?? new File(uri) }));
}
