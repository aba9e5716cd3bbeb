import {
  bookAccounts,
  type BookAccounts,
  type BookPeriod,
} from '@fishing-permits/domain/api/books';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { isDuring, swedishDayOf } from '../../db/swedish-day.ts';
import type { MoneyRow } from '../payments/money-rows.ts';

/** A day's money rows of one sort, added up. */
export type DaySum = Pick<
  MoneyRow,
  'kind' | 'vatRate' | 'feeTo' | 'isByHand' | 'amountOre' | 'vatOre'
> & {
  day: string;
};

export interface Books {
  name: string;
  orgNumber: string;
  accounts: BookAccounts;
  sums: DaySum[];
}

export async function readBooks(db: Db, orgId: string, period: BookPeriod): Promise<Books> {
  const org = await db
    .selectFrom('organizations')
    .selectAll()
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  const sums = await db
    .selectFrom('moneyRows')
    .select([swedishDayOf('bookedAt').as('day'), 'kind', 'vatRate', 'feeTo', 'isByHand'])
    .select([sql<number>`sum(amount_ore)`.as('amountOre'), sql<number>`sum(vat_ore)`.as('vatOre')])
    .where('orgId', '=', orgId)
    .where(isDuring('bookedAt', period))
    .groupBy(['day', 'kind', 'vatRate', 'feeTo', 'isByHand'])
    .orderBy(sql`1, 2 desc, 3, 4, 5`)
    .execute();
  return { ...org, accounts: bookAccounts.cast(org.bookAccounts), sums };
}
