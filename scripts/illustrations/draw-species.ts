/** Draws the species' pictures: `node scripts/illustrations/draw-species.ts [NAME...]`. */
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import type { Anatomy } from './fish/anatomy.ts';
import { paintFish } from './fish/paint-fish.ts';
import { deepCyprinids } from './species/deep-cyprinids.ts';
import { others } from './species/others.ts';
import { perches } from './species/perches.ts';
import { salmonids } from './species/salmonids.ts';
import { silverCyprinids } from './species/silver-cyprinids.ts';

const FOLDER = join(import.meta.dirname, '../../server/assets/media/species');
const WIDTHS = { '': 900, '-small': 240 };
const SPECIES: Record<string, Anatomy> = {
  ...perches,
  ...silverCyprinids,
  ...deepCyprinids,
  ...salmonids,
  ...others,
};

const wanted = process.argv.slice(2);
await mkdir(FOLDER, { recursive: true });
for (const [name, anatomy] of Object.entries(SPECIES)) {
  if (wanted.length > 0 && !wanted.includes(name)) continue;
  const painting = await paintFish(anatomy);
  for (const [suffix, width] of Object.entries(WIDTHS)) {
    await sharp(painting)
      .resize(width, width / 2, { fit: 'contain', background: '#00000000' })
      .webp({ quality: 78, alphaQuality: 80 })
      .toFile(join(FOLDER, `${name}${suffix}.webp`));
  }
}
