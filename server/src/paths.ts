import { join } from 'node:path';

// This file lies in `server/src`, and its bundle in `server/dist`: the same depth.
const PACKAGE_DIR = join(import.meta.dirname, '../..');
export const ASSETS_DIR = join(PACKAGE_DIR, 'server/assets');
export const WEB_APP_DIR = join(PACKAGE_DIR, 'client/dist');

/** The file that starts `features/<feature>/<name>.worker.ts`, in the sources or in the bundle. */
export function workerPath(feature: string, name: string): string {
  return import.meta.filename.endsWith('.ts')
    ? join(import.meta.dirname, 'features', feature, `${name}.worker.ts`)
    : join(import.meta.dirname, `${name}.worker.js`);
}
