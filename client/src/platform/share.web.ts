import { setStringAsync } from 'expo-clipboard';

export async function shareLink(path: string, title: string): Promise<'offered' | 'copied'> {
  const url = new URL(path, window.location.href).href;
  try {
    await navigator.share({ url, title });
  } catch (error) {
    // Closing the sheet is an answer. Any other failure means that there was no sheet.
    if (error instanceof DOMException && error.name === 'AbortError') return 'offered';
    if (!(await setStringAsync(url))) throw error;
    return 'copied';
  }
  return 'offered';
}
