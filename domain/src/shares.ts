/** How an amount is divided between the lines of an order: öre by the id of each line's license. */
export type Shares = Record<string, number>;

/** The key of the öre that belong to no line. */
export const NO_LINE = 'none';

export type Room = [licenseId: string, roomOre: number];

/** Fills each room in turn. What does not fit belongs to no line. */
export function spread(amountOre: number, rooms: Room[]): Shares {
  const shares: Shares = {};
  let leftOre = amountOre;
  for (const [key, roomOre] of [...rooms, [NO_LINE, Infinity] satisfies Room]) {
    const ore = Math.min(leftOre, roomOre);
    if (ore <= 0) continue;
    shares[key] = oreOf(shares, key) + ore;
    leftOre -= ore;
  }
  return shares;
}

export function oreOf(shares: Shares, key: string): number {
  return shares[key] ?? 0;
}

export function sumOfShares(shares: Shares): number {
  return Object.values(shares).reduce((sum, ore) => sum + ore, 0);
}

export function addShares(all: Shares[]): Shares {
  const sum: Shares = {};
  for (const [key, ore] of all.flatMap((shares) => Object.entries(shares)))
    sum[key] = oreOf(sum, key) + ore;
  return sum;
}

/** What `shares` holds beyond `other`, line by line. */
export function beyond(shares: Shares, other: Shares): Shares {
  const left = Object.entries(shares).map(([key, ore]): Room => [key, ore - oreOf(other, key)]);
  return Object.fromEntries(left.filter(([, ore]) => ore > 0));
}
