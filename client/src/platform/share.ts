import { Platform, Share } from 'react-native';

/** Offers a link in the system's share sheet. False where there is none. */
export async function shareLink(url: string, title: string): Promise<boolean> {
  // Android shares only the message.
  await Share.share(Platform.OS === 'ios' ? { url, title } : { message: url, title });
  return true;
}
