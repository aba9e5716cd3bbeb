/** Draws the articles' pictures, from the species': `node scripts/illustrations/draw-articles.ts`. */
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { type Scene, SCENES } from './scenes/scenes.ts';
import { place } from './scenes/tackle.ts';
import { paintSetting, SIZE } from './scenes/water.ts';
import { document, element } from './svg.ts';

const MEDIA = join(import.meta.dirname, '../../server/assets/media');

async function placeFish([name, at, width, degrees]: Scene['fish'][number]): Promise<string> {
  const png = await sharp(join(MEDIA, `species/${name}.webp`))
    .png()
    .toBuffer();
  const href = `data:image/png;base64,${png.toString('base64')}`;
  const box = { x: -width / 2, y: -width / 4, width, height: width / 2 };
  return place(element('image', { href, ...box }), at, degrees);
}

await mkdir(join(MEDIA, 'articles'), { recursive: true });
for (const [name, scene] of Object.entries(SCENES)) {
  const fish = await Promise.all(scene.fish.map(placeFish));
  const svg = document(
    [0, 0, SIZE.width, SIZE.height],
    paintSetting(scene),
    ...fish,
    ...scene.tackle,
  );
  await sharp(Buffer.from(svg), { density: 108 })
    .resize(1200)
    .webp({ quality: 78 })
    .toFile(join(MEDIA, `articles/${name}.webp`));
}
