import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The system's Chromium. Without one, Playwright uses the one that it downloaded. */
export function findChromium(): string | undefined {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => ['chromium', 'chromium-browser'].map((name) => join(directory, name)))
    .find((file) => existsSync(file));
}
