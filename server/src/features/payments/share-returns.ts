/** Which lines of an order each refund, repayment and dispute belongs to. */
import { totalPaidOre } from '@fishing-permits/domain/money';
import {
  addShares,
  beyond,
  NO_LINE,
  oreOf,
  type Room,
  type Shares,
  spread,
} from '@fishing-permits/domain/shares';
import type { Line } from './payment-row.ts';
import {
  acceptedOre,
  isAccepted,
  lostDisputesOre,
  sharesOf,
  type StoredReturn,
} from './returns.ts';

/** A return as it stands, with the lines that its sender or an admin has named. A new one has no shares. */
export type NamedReturn = StoredReturn & { licenseIds: string[] };

/** Where the part of `made` that belongs to no line may go. Nowhere while an admin must choose. */
function roomsFor(made: NamedReturn, lines: Line[], all: NamedReturn[]): Room[] {
  const standing = all.filter(({ status }) => status !== 'undone');
  const alike = sharesOf(
    standing.filter(({ kind }) => (kind === 'dispute') === (made.kind === 'dispute')),
  );
  const left = lines.map(({ id, pricePaidOre }): Room => [id, pricePaidOre - oreOf(alike, id)]);
  const named = [...new Set(made.licenseIds)].flatMap((id) => left.filter(([key]) => key === id));

  const priced = lines.filter(({ pricePaidOre }) => pricePaidOre > 0);
  const paidOre = totalPaidOre(priced);
  const isAllGone = acceptedOre(all) >= paidOre || lostDisputesOre(all) > 0;
  if (made.kind !== 'dispute' && priced.length > 1 && !isAllGone) return named;

  // Öre that are neither refunded nor disputed go first, since the same öre can be both.
  const taken = sharesOf(standing);
  const free = beyond(
    Object.fromEntries(priced.map((line) => [line.id, line.pricePaidOre])),
    taken,
  );
  const rooms = [
    ...left.map(([id]): Room => [id, oreOf(free, id)]),
    ...left.map(([id, ore]): Room => [id, ore - oreOf(free, id)]),
  ];
  return [
    ...rooms.filter(([id]) => made.licenseIds.includes(id)),
    ...rooms.filter(([id]) => !made.licenseIds.includes(id)),
    ...priced.map(({ id }): Room => [id, Infinity]),
  ];
}

/**
 * Gives each of `returns` its shares, and says what the buyer is then owed for each line. What was
 * once accepted stays promised, so a refund that fails is owed, and one that names no line pays
 * what is owed first. A refund that failed before we saw it promised nothing.
 */
export function shareReturns<Made extends NamedReturn>(
  lines: Line[],
  returns: Made[],
  earlier: { returns: StoredReturn[]; owed: Shares },
): { returns: Made[]; owed: Shares } {
  const shared = returns.map((made) => ({ ...made }));
  const hasFailed = ({ reference }: StoredReturn): boolean =>
    returns.some((made) => made.reference === reference && made.status === 'undone');
  let owed = addShares([
    earlier.owed,
    sharesOf(earlier.returns.filter(isAccepted).filter(hasFailed)),
  ]);

  for (const made of shared) {
    const before = made.shares;
    const isNew = Object.keys(before).length === 0;
    const paysDebt = isAccepted(made) && made.licenseIds.length === 0;
    if (isNew) made.shares = spread(made.amountOre, paysDebt ? Object.entries(owed) : []);

    const { [NO_LINE]: unassignedOre = 0, ...assigned } = made.shares;
    const rest = spread(unassignedOre, roomsFor(made, lines, shared));
    if (!(NO_LINE in rest) && (isNew || isAccepted(made)))
      made.shares = addShares([assigned, rest]);
    if (isAccepted(made)) owed = beyond(owed, beyond(made.shares, before));
  }
  return { returns: shared, owed };
}
