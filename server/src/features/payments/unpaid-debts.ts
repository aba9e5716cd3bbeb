import { formatOre } from '@fishing-permits/domain/money';
import type { Context } from '../../context.ts';

/** Every debt as a line in the report of `reconcile`, however old it is and whatever its account's state. */
export async function unpaidDebts({
  db,
}: Context): Promise<
  { seller: string; providerRef: string; problem: string; isRepaired: false }[]
> {
  const debts = await db
    .selectFrom('debts')
    .innerJoin('payments', 'payments.id', 'paymentId')
    .innerJoin('organizations', 'organizations.id', 'orgId')
    .select(['name as seller', 'unsentOre', 'waitingOre'])
    .select((eb) => eb.ref('providerRef').$notNull().as('providerRef'))
    .orderBy('debts.createdAt')
    .execute();
  return debts.map(({ unsentOre, waitingOre, ...debt }) => ({
    ...debt,
    problem: `${formatOre(unsentOre + waitingOre)} is owed to the buyer`,
    isRepaired: false,
  }));
}
