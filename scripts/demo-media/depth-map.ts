import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { boundsOf, cornersOf, distanceToEdgeMeters, toPoint } from '../../domain/src/geo.ts';
import { polygonsOf } from '../../domain/src/schemas/boundary.ts';
import type { OutlinedWater } from '../../server/src/demo/sample-waters.ts';

const FRAME = { x: 40, y: 120, width: 515, height: 590 };
const METERS_PER_DEGREE = 111_320;
/** From the shore outward. */
const BANDS = ['#dff0f7', '#b9ddee', '#8dc3e2', '#5fa2d0', '#3a7fba'];
const DEEPEST = '#245c9c';
const INK = '#16324f';

/** The shoreline as an SVG path that fills the frame. */
function project({ boundary, center }: OutlinedWater): { path: string; pointsPerMeter: number } {
  const [west, south, east, north] = boundsOf(cornersOf(boundary));
  const squeeze = Math.cos((center.lat * Math.PI) / 180);
  const scale =
    0.92 * Math.min(FRAME.width / ((east - west) * squeeze), FRAME.height / (north - south));
  const rings = polygonsOf(boundary)
    .flat()
    .map((ring) =>
      ring.map(toPoint).map(({ lat, lon }) => {
        const x = FRAME.x + FRAME.width / 2 + (lon - (west + east) / 2) * squeeze * scale;
        const y = FRAME.y + FRAME.height / 2 - (lat - (south + north) / 2) * scale;
        return `${x.toFixed(1)} ${y.toFixed(1)}`;
      }),
    );
  return {
    path: rings.map((ring) => `M${ring.join('L')}Z`).join(''),
    pointsPerMeter: scale / METERS_PER_DEGREE,
  };
}

/** The depths are invented: they grow evenly with the distance from land. */
export function depthMap(water: OutlinedWater): Promise<Buffer> {
  const title = `${water.name}: djupkarta (exempel)`;
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    info: { Title: title, CreationDate: new Date(0) },
  });
  const { path, pointsPerMeter } = project(water);
  const bandWidth = (distanceToEdgeMeters(water.boundary, water.center) * pointsPerMeter) / 6.5;

  pdf.fillColor(INK).font('Helvetica-Bold').fontSize(24).text(title, FRAME.x, 40);
  pdf
    .fillColor('#a3120f')
    .fontSize(12)
    .text('Påhittade djup. Får inte användas för navigering.', FRAME.x, 76);
  pdf.text('Sample with invented depths. Not for navigation.');
  pdf
    .rect(FRAME.x, FRAME.y, FRAME.width, FRAME.height)
    .lineWidth(0.5)
    .fillAndStroke('#f7f2e1', INK);

  // A shoreline stroked ever thinner, and clipped to the water, leaves one band for each depth.
  pdf.save().path(path).clip('even-odd').lineJoin('round').path(path).fill(DEEPEST);
  for (const [index, colour] of [...BANDS.entries()].toReversed()) {
    pdf
      .path(path)
      .lineWidth(2 * bandWidth * (index + 1))
      .stroke(colour);
  }
  pdf.restore().path(path).lineWidth(0.6).stroke(INK);

  const barKm = [20, 10, 5, 2].find((km) => km * 1000 * pointsPerMeter < 130) ?? 1;
  pdf
    .font('Helvetica')
    .fontSize(10)
    .rect(425, 730, barKm * 1000 * pointsPerMeter, 3)
    .fill(INK);
  pdf.text(`${barKm} km`, 425, 746);
  for (const [index, colour] of [...BANDS, DEEPEST].entries()) {
    const x = FRAME.x + index * 56;
    pdf.rect(x, 726, 56, 14).fill(colour);
    pdf.fillColor(INK).text(`${Math.round((water.maxDepthM * index) / 6)} m`, x, 746);
  }
  pdf.fontSize(8).text('Strandlinje / Shoreline: © OpenStreetMap contributors, ODbL', FRAME.x, 790);
  pdf.end();
  return buffer(pdf);
}
