export async function shareLink(url: string, title: string): Promise<boolean> {
  if (!('share' in navigator)) return false;
  try {
    await navigator.share({ url, title });
    return true;
  } catch (error) {
    // Closing the sheet is an answer. Any other refusal means that there was no sheet.
    return error instanceof DOMException && error.name === 'AbortError';
  }
}
