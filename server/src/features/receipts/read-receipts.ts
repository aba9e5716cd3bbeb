import type { Language } from '@fishing-permits/domain/languages';
import { type Movement, type Receipt, receiptsOf } from '@fishing-permits/domain/receipt';
import type { License } from '@fishing-permits/domain/schemas/license';
import { batchedLookup } from '../../db/batched-lookup.ts';
import type { Db } from '../../db/database.ts';

const readMovements = batchedLookup('moneyRows.licenseId', (db) =>
  db
    .selectFrom('moneyRows')
    .select([
      'moneyRows.id',
      'moneyRows.kind',
      'moneyRows.amountOre',
      'moneyRows.vatOre',
      'moneyRows.vatRate',
      'moneyRows.bookedAt',
    ])
    .where('moneyRows.kind', 'in', ['sale', 'refund'])
    .where('moneyRows.amountOre', '<>', 0)
    .orderBy('moneyRows.id')
    .$narrowType<{ kind: Movement['kind'] }>(),
);

/** Oldest first. A permit that cost nothing has none. */
export async function readReceipts(
  db: Db,
  license: License,
  language: Language,
): Promise<Receipt[]> {
  const movements = await readMovements(db, license.id);
  return receiptsOf(license, movements, language);
}
