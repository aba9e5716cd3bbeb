import type { Point } from '@fishing-permits/domain/schemas/fields';

/** A page cannot ask which apps are installed, so only systems that come with one are tried. */
function mapsAppUrl({ lat, lon }: Point): string | null {
  if (/Android/.test(navigator.userAgent)) return `geo:${lat},${lon}?q=${lat},${lon}`;
  if (/iPhone|iPad|Macintosh/.test(navigator.userAgent)) return `maps://?daddr=${lat},${lon}`;
  return null;
}

export async function openInMapsApp(point: Point): Promise<boolean> {
  const url = mapsAppUrl(point);
  if (url) window.location.assign(url);
  return url !== null;
}
