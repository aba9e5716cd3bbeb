import { join } from 'node:path';

// This file lies in `server/src`, and its bundle in `server/dist`: the same depth.
export const PACKAGE_DIR = join(import.meta.dirname, '../..');
export const ASSETS_DIR = join(PACKAGE_DIR, 'server/assets');
export const WEB_APP_DIR = join(PACKAGE_DIR, 'client/dist');
