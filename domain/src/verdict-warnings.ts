import { distanceToAreaMeters } from './geo.ts';
import type { Area } from './schemas/area.ts';
import type { Point } from './schemas/fields.ts';
import type { Verdict } from './schemas/inspection.ts';
import { swedishDay } from './swedish-time.ts';
import { isClosed } from './validity.ts';

/** The distance allows for a car park, a coarse outline and an inexact position. */
const FAR_METERS = 2000;

interface Surroundings {
  /** The license's area, if the device has it. */
  area: Pick<Area, 'boundary' | 'products'> | undefined;
  position: Point | null;
  now: Date;
}

/** The warnings to show beside a Valid verdict. A warning never changes the verdict. */
export function verdictWarnings(
  { result, license }: Verdict,
  { area, position, now }: Surroundings,
): ('closed_today' | 'far_from_area')[] {
  if (result !== 'valid' || !license) return [];
  const product = license.product ?? area?.products.find(({ id }) => id === license.productId);
  const isClosedToday = isClosed(product?.closedPeriods ?? [], swedishDay(now));
  const isFar = area && position && distanceToAreaMeters(area.boundary, position) > FAR_METERS;
  return [
    ...(isClosedToday ? (['closed_today'] as const) : []),
    ...(isFar ? (['far_from_area'] as const) : []),
  ];
}
