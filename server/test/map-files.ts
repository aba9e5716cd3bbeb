import { zipSync } from 'fflate';

type Ring = number[][];

/** A closed square from its south-west corner, clockwise as a shapefile wants a shore. */
export function square([x = 0, y = 0]: number[], side: number): Ring {
  return [
    [x, y],
    [x, y + side],
    [x + side, y + side],
    [x + side, y],
    [x, y],
  ];
}

export function geoJson(rings: Ring[], crs?: string) {
  return JSON.stringify({
    type: 'FeatureCollection',
    crs: crs && { type: 'name', properties: { name: crs } },
    features: [
      {
        type: 'Feature',
        properties: { OBJECTID: 1, NAMN: 'Älgsjön' },
        geometry: { type: 'Polygon', coordinates: rings },
      },
    ],
  });
}

export function kml([shore, ...islands]: Ring[], comma = ',') {
  const ring = (side: string, points: Ring) =>
    `<${side}><LinearRing><coordinates>${points.map((point) => [...point, 0].join(comma)).join('\n')}</coordinates></LinearRing></${side}>`;
  const holes = islands.map((island) => ring('innerBoundaryIs', island)).join('');
  return `<kml xmlns="http://www.opengis.net/kml/2.2"><Placemark><name>Älgsjön</name><Polygon>${ring('outerBoundaryIs', shore!)}${holes}</Polygon></Placemark></kml>`;
}

export function gpx(tracks: Ring[]) {
  const points = (track: Ring) => track.map(([lon, lat]) => `<trkpt lat="${lat}" lon="${lon}"/>`);
  const all = tracks.map(
    (track) => `<trk><name>Älgsjön</name><trkseg>${points(track).join('')}</trkseg></trk>`,
  );
  return `<?xml version="1.0"?><gpx xmlns="http://www.topografix.com/GPX/1/1">${all.join('')}</gpx>`;
}

/** A .shp with one polygon record. */
export function shp(rings: Ring[]) {
  const points = rings.flat();
  const pointsAt = 152 + rings.length * 4;
  const file = Buffer.alloc(pointsAt + points.length * 16);
  file.writeInt32BE(9994, 0);
  file.writeInt32LE(5, 32);
  file.writeInt32BE((file.length - 108) / 2, 104);
  file.writeInt32LE(5, 108);
  file.writeInt32LE(rings.length, 144);
  file.writeInt32LE(points.length, 148);
  rings.forEach((_, at) => file.writeInt32LE(rings.slice(0, at).flat().length, 152 + at * 4));
  points.flat().forEach((value, at) => file.writeDoubleLE(value, pointsAt + at * 8));
  return file;
}

/** A .prj as ArcGIS writes one. */
export function prj(datum: 'SWEREF99' | 'RT_1990', meridian: number, falseEasting: number) {
  const spheroid =
    datum === 'RT_1990'
      ? '"Bessel_1841",6377397.155,299.1528128'
      : '"GRS_1980",6378137,298.257222101';
  return `PROJCS["Zone",GEOGCS["GCS_${datum}",DATUM["D_${datum}",SPHEROID[${spheroid}]],PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",${falseEasting}],PARAMETER["False_Northing",0],PARAMETER["Central_Meridian",${meridian}],PARAMETER["Scale_Factor",1],PARAMETER["Latitude_Of_Origin",0],UNIT["Meter",1]]`;
}

export function zip(files: Record<string, string | Uint8Array>) {
  const entries = Object.entries(files).map(([path, content]) => [path, Buffer.from(content)]);
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}
