/** A page can keep the screen on, but has no say over its brightness. */
export async function lightScreen(): Promise<() => Promise<void>> {
  const lock = await navigator.wakeLock.request();
  return () => lock.release();
}
