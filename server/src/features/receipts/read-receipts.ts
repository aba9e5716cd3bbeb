import type { Language } from '@fishing-permits/domain/languages';
import { type Movement, type Receipt, receiptsOf } from '@fishing-permits/domain/receipt';
import type { License } from '@fishing-permits/domain/schemas/license';
import type { Db } from '../../db/database.ts';

/** Oldest first. A permit that cost nothing has none. */
export async function readReceipts(
  db: Db,
  license: License,
  language: Language,
): Promise<Receipt[]> {
  const movements = await db
    .selectFrom('moneyRows')
    .innerJoin('payments', 'payments.id', 'moneyRows.paymentId')
    .select([
      'moneyRows.id',
      'moneyRows.kind',
      'moneyRows.amountOre',
      'moneyRows.vatOre',
      'moneyRows.vatRate',
      'moneyRows.bookedAt',
    ])
    .where('payments.licenseId', '=', license.id)
    .where('moneyRows.kind', 'in', ['sale', 'refund'])
    .where('moneyRows.amountOre', '<>', 0)
    .orderBy('moneyRows.id')
    .$narrowType<{ kind: Movement['kind'] }>()
    .execute();
  return receiptsOf(license, movements, language);
}
