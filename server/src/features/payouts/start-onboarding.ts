import type * as api from '@fishing-permits/domain/api/payouts';
import type { Action } from '../../http/route.ts';
import { refreshAccount } from './refresh-account.ts';

export const startOnboarding: Action<typeof api.startOnboarding> = async (
  context,
  { params: { orgId }, caller },
) => {
  const { db, payments, settings } = context;
  const seller = db
    .selectFrom('organizations')
    .select(['name', 'payoutAccount'])
    .where('id', '=', orgId);
  const { name, payoutAccount } = await seller.executeTakeFirstOrThrow();
  const offered =
    payoutAccount ?? (await payments.createAccount({ orgId, name, email: caller.email }));

  // If two admins start at once, both go on with the account that was stored first.
  const { account } = await db
    .updateTable('organizations')
    .set((eb) => ({ payoutAccount: eb.fn.coalesce('payoutAccount', eb.val(offered)) }))
    .where('id', '=', orgId)
    .returning((eb) => eb.ref('payoutAccount').$notNull().as('account'))
    .executeTakeFirstOrThrow();

  const url = await payments.onboardingUrl(account, `${settings.publicUrl}/orgs/${orgId}/payouts`);
  if (!url) await refreshAccount(context, account);
  return { url };
};
