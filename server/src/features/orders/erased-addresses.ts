/** An erasure cannot reach an order that a restore has lost, so the repair asks about it here. */
import type { Context } from '../../context.ts';
import type { Trx } from '../../db/database.ts';
import { keyedDigest } from '../../keys.ts';

function digestOfAddress({ keys }: Context, email: string): string {
  return keyedDigest(keys, 'erased', email);
}

export async function noteErasure(context: Context, trx: Trx, email: string): Promise<void> {
  const erasedAt = context.now();
  await trx
    .insertInto('erasedAddresses')
    .values({ digest: digestOfAddress(context, email), erasedAt })
    .onConflict((row) => row.column('digest').doUpdateSet({ erasedAt }))
    .execute();
}

export async function isErasedSince(
  context: Context,
  trx: Trx,
  email: string,
  since: string,
): Promise<boolean> {
  const erased = await trx
    .selectFrom('erasedAddresses')
    .select('digest')
    .where('digest', '=', digestOfAddress(context, email))
    .where('erasedAt', '>=', since)
    .executeTakeFirst();
  return erased !== undefined;
}
