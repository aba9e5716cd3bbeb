import Storage from 'expo-sqlite/kv-store';

/** Small choices that must be known before the first frame. Nothing secret belongs here. */
export function getPreference(key: string): string | null {
  return Storage.getItemSync(key);
}

export function setPreference(key: string, value: string): void {
  Storage.setItemSync(key, value);
}
