import { File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';
import type { PickedFile } from './pick-files';

/** Opens the photo library, which needs no permission. A HEIC photo comes back as JPEG. */
export async function pickPictures({ multiple = false } = {}): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: multiple,
    // iOS converts when asked for this, and Android for any quality below 1.
    preferredAssetRepresentationMode: Representation.Compatible,
    quality: 0.9,
  });
  return (assets ?? []).map(({ fileName, uri }) => {
    const content = new File(uri);
    return { name: fileName ?? content.name, content };
  });
}
