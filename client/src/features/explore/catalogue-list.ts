import { type ListedArea, sortedBy } from '@fishing-permits/domain/catalogue-list';
import { foldText } from '@fishing-permits/domain/fold-text';
import { distanceMeters } from '@fishing-permits/domain/geo';
import type { Point } from '@fishing-permits/domain/schemas/fields';

export function nearestFirst(areas: ListedArea[], position: Point): ListedArea[] {
  return sortedBy(areas, ({ center }) => distanceMeters(position, center));
}

/** The matches in the order of `ordered`, except that areas named exactly `query` stay first. */
export function reorderMatches(
  matches: ListedArea[],
  ordered: ListedArea[],
  query: string,
): ListedArea[] {
  const name = foldText(query);
  const firstOther = matches.findIndex((area) => foldText(area.name) !== name);
  const split = firstOther < 0 ? matches.length : firstOther;
  return [matches.slice(0, split), matches.slice(split)].flatMap((part) => {
    const members = new Set(part);
    return ordered.filter((area) => members.has(area));
  });
}
