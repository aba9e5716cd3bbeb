import type * as api from '@fishing-permits/domain/api/payouts';
import type { Context } from '../../context.ts';
import type { Action } from '../../http/route.ts';
import { unlessDisconnected } from '../../providers/payment/provider.ts';
import { refreshAccount } from './refresh-account.ts';

/** The seller's account at the provider. One that has been disconnected is replaced by a new one. */
async function usableAccount(
  { db, payments }: Context,
  orgId: string,
  email: string,
): Promise<string> {
  const seller = db
    .selectFrom('organizations')
    .select(['name', 'payoutAccount'])
    .where('id', '=', orgId);
  const { name, payoutAccount: old } = await seller.executeTakeFirstOrThrow();
  if (old && (await unlessDisconnected(payments.readAccount(old)))) return old;

  const offered = await payments.createAccount({
    orgId,
    name,
    email,
    ...(old && { replaces: old }),
  });
  // If two admins start at once, both go on with the account that was stored first.
  await db
    .updateTable('organizations')
    .set({ payoutAccount: offered })
    .where('id', '=', orgId)
    .where('payoutAccount', 'is not distinct from', old)
    .execute();
  return (await seller.executeTakeFirstOrThrow()).payoutAccount ?? offered;
}

export const startOnboarding: Action<typeof api.startOnboarding> = async (
  context,
  { params: { orgId }, caller },
) => {
  const account = await usableAccount(context, orgId, caller.email);
  await refreshAccount(context, account);
  const returnUrl = `${context.settings.publicUrl}/orgs/${orgId}/payouts`;
  return { url: await context.payments.onboardingUrl(account, returnUrl) };
};
