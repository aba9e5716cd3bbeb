import type { Settings } from '../src/context.ts';

export const TEST_SETTINGS: Settings = {
  mode: 'demo',
  publicUrl: 'http://127.0.0.1:8080',
  mapStyleUrl: 'http://127.0.0.1:8080/style.json',
  rateLimits: false,
  mapOrigins: [],
  trustedProxies: [],
};
