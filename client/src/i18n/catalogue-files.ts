/** On the web each catalogue becomes a chunk of its own. A phone's bundle holds them all. */
export const catalogueFiles: (name: string) => Promise<{ default: Record<string, object> }> =
  require.context('../../../domain/locales', false, /\.json$/, 'lazy');
