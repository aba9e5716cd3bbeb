/** Draws the sample waters' illustrations and depth maps. Slugs as arguments redraw only those. */
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import {
  mediaOf,
  readOutlinedWaters,
  type SampleWater,
} from '../../server/src/demo/sample-waters.ts';
import { depthMap } from './depth-map.ts';
import { landscape, type Mood } from './landscape.ts';

const DEMO_DIR = join(import.meta.dirname, '../../server/assets/demo');
const MEDIA_DIR = join(DEMO_DIR, 'media');

const SOUTHERN_MOODS: Mood[] = [
  ['golden', 'summer'],
  ['morning', 'summer'],
  ['sunset', 'summer'],
  ['afternoon', 'autumn'],
  ['noon', 'summer'],
  ['dawn', 'autumn'],
  ['dusk', 'summer'],
  ['morning', 'autumn'],
  ['dawn', 'summer'],
  ['noon', 'winter'],
  ['golden', 'autumn'],
];
const NORTHERN_MOODS: Mood[] = [
  ['noon', 'autumn'],
  ['aurora', 'winter'],
  ['dawn', 'summer'],
  ['sunset', 'autumn'],
  ['morning', 'summer'],
  ['dawn', 'winter'],
  ['golden', 'autumn'],
];

/** Waters next to each other in the list, and one water's pictures, never share a mood. */
function moodOf({ scenery }: SampleWater, waterIndex: number, pictureIndex: number): Mood {
  const moods = scenery === 'mountain' ? NORTHERN_MOODS : SOUTHERN_MOODS;
  return moods[(waterIndex + pictureIndex * 4) % moods.length] ?? ['noon', 'summer'];
}

const slugs = process.argv.slice(2);
for (const [waterIndex, water] of (await readOutlinedWaters(DEMO_DIR)).entries()) {
  if (slugs.length > 0 && !slugs.includes(water.slug)) continue;
  const media = mediaOf(water);
  if (media.depthMap) await writeFile(join(MEDIA_DIR, media.depthMap), await depthMap(water));
  await Promise.all(
    media.pictures.map(async ({ large, small }, index) => {
      const svg = landscape(water.scenery, moodOf(water, waterIndex, index), large);
      const picture = await sharp(Buffer.from(svg)).png({ compressionLevel: 0 }).toBuffer();
      await sharp(picture).webp({ quality: 68 }).toFile(join(MEDIA_DIR, large));
      await sharp(picture).resize(640).webp({ quality: 66 }).toFile(join(MEDIA_DIR, small));
    }),
  );
}
