export function getPreference(key: string): string | null {
  return localStorage.getItem(key);
}

export function setPreference(key: string, value: string): void {
  localStorage.setItem(key, value);
}
