import sharp from 'sharp';
import {
  document,
  element,
  gradient,
  group,
  mix,
  ramp,
  seededRandom,
  shape,
  stroke,
} from '../svg.ts';
import type { Anatomy } from './anatomy.ts';
import { shapeBody } from './body.ts';
import { EFFECTS, INK, soft } from './effects.ts';
import {
  type Fin,
  medianFin,
  paintAdipose,
  paintFin,
  paintFinShadow,
  paintSpines,
  pairedFin,
  tailFin,
} from './fins.ts';
import { headShape, paintBarbels, paintCheek, paintEye, paintMouth } from './head.ts';
import { paintMarking } from './markings.ts';
import { paintGround, paintLateralLine, paintLight, paintScales } from './skin.ts';

const CANVAS = [-4, -43, 134, 80];
const EVERYTHING = 'M-15 -55h155v110h-155Z';
/** At 72 dots an inch, one unit would be one pixel. */
const DENSITY = 72 * 7.6;

function draw(fish: Anatomy): string {
  const body = shapeBody(fish);
  const random = seededRandom(Math.round(fish.head * 10 + fish.tail.height));
  const paint = (fin: Fin): string => paintFin(fin, fish.finColours, random);
  const pectoralRoot = body.at(fish.head + 0.3, fish.pectoral.level ?? 0.74);
  const pectoral = pairedFin(fish.pectoral, pectoralRoot, fish.pectoral.rounded ? 12 : 22);
  const pelvic = fish.pelvic && pairedFin(fish.pelvic, body.at(fish.pelvic.x, 0.95), 34);
  const definitions = element(
    'defs',
    {},
    EFFECTS,
    element('clipPath', { id: 'body' }, shape(body.outline, INK)),
    element(
      'mask',
      { id: 'trunk' },
      shape(EVERYTHING, '#ffffff'),
      shape(headShape(fish, body), '#000000', soft(0.3, 1)),
    ),
    gradient('linear', { id: 'fade', gradientUnits: 'userSpaceOnUse', x1: 98, x2: 103 }, [
      [0, '#ffffff'],
      [1, '#000000'],
    ]),
    element('mask', { id: 'intoTail' }, shape(EVERYTHING, 'url(#fade)')),
  );
  const flank = group(
    { 'clip-path': 'url(#body)' },
    paintGround(fish, body),
    ...(fish.markings ?? []).map((marking) => paintMarking(marking, body, random)),
    paintScales(fish, body, random),
    paintLateralLine(fish, body),
    paintCheek(fish, body),
    paintMouth(fish, body),
    paintLight(fish, body),
    paintFinShadow(pectoral),
    paintEye(fish, body),
  );
  const rim = stroke(body.outline, mix(ramp(fish.colours, 0.2), INK, 0.3), 0.16, { opacity: 0.8 });
  return document(
    CANVAS,
    definitions,
    paint(tailFin(fish, body)),
    ...fish.dorsals.map((fin) => paint(medianFin(fin, body, 'back'))),
    paint(medianFin(fish.anal, body, 'belly')),
    paintAdipose(fish, body),
    paintSpines(fish, body),
    group({ mask: 'url(#intoTail)' }, flank, rim),
    pelvic ? paint(pelvic) : '',
    group({ opacity: 0.8 }, paint(pectoral)),
    paintBarbels(fish),
  );
}

/** The fish as a PNG on a transparent ground, cropped to its fins. */
export async function paintFish(fish: Anatomy): Promise<Buffer> {
  const painting = await sharp(Buffer.from(draw(fish)), { density: DENSITY })
    .png()
    .toBuffer();
  return sharp(painting).trim().toBuffer();
}
