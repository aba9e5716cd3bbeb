import type { AreaSummary } from '@fishing-permits/domain/schemas/area';

/** "Krokom, Jämtland", which tells lakes of one name apart. Uppsala in Uppsala is said once. */
export function regionOf({ municipality, county }: AreaSummary): string {
  return county && county !== municipality ? `${municipality}, ${county}` : municipality;
}
