/** Empty on the web, where the server that serves the app also serves the API. */
export const SERVER_ADDRESS = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');

/** The full address of a picture or file. Records hold a path on our server, or a whole URL. */
export function mediaUrl(path: string): string {
  return path.startsWith('/') ? SERVER_ADDRESS + path : path;
}
