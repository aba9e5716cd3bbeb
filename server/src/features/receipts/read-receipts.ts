import type { Language } from '@fishing-permits/domain/languages';
import { type Receipt, receiptsOf } from '@fishing-permits/domain/receipt';
import type { License } from '@fishing-permits/domain/schemas/license';
import type { Context } from '../../context.ts';
import { withPassUrl } from '../licenses/pass-link.ts';
import { selectOwnLicenses } from '../licenses/read-licenses.ts';

/** The licenses that were bought together with this one, itself included. The board's stand alone. */
export async function readBoughtWith(context: Context, licenseId: string): Promise<License[]> {
  const { db } = context;
  const bought = db
    .selectFrom('licenses as given')
    .innerJoin('orders', 'orders.id', 'given.orderId')
    .innerJoin('licenses as other', 'other.orderId', 'orders.id')
    .select('other.id')
    .where('given.id', '=', licenseId)
    .where((eb) => eb('channel', '=', 'online').or('other.id', '=', licenseId));
  const rows = await selectOwnLicenses(db)
    .where('licenses.id', 'in', bought)
    .orderBy('line')
    .execute();
  return rows.map((row) => withPassUrl(context, row));
}

/** The receipt and credit notes of the order that a license is part of, the oldest first. */
export async function readReceipts(
  context: Context,
  licenseId: string,
  language: Language,
): Promise<Receipt[]> {
  return receiptsOf(await readBoughtWith(context, licenseId), language);
}
