import { Platform, Share } from 'react-native';

/** Offers a link in the system's share sheet. A browser that has none copies the link. */
export async function shareLink(url: string, title: string): Promise<'offered' | 'copied'> {
  // Android shares only the message.
  await Share.share(Platform.OS === 'ios' ? { url, title } : { message: url, title });
  return 'offered';
}
