/** expo-localization would also load each language's number formats, before the first frame. */
export function deviceLanguages(): string[] {
  return navigator.languages.map((tag) => tag.replace(/-.*/, '').toLowerCase());
}
