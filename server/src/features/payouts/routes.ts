import * as api from '@fishing-permits/domain/api/payouts';
import { type Action, route } from '../../http/route.ts';
import { recordEvent } from '../audit/record-event.ts';
import { readPayouts } from './read-payouts.ts';
import { refreshAccount } from './refresh-account.ts';
import { startOnboarding } from './start-onboarding.ts';

/** An admin who comes back from onboarding may be here before the provider's event is. */
const getPayouts: Action<typeof api.getPayouts> = async (context, { params: { orgId } }) => {
  const waiting = await context.db
    .selectFrom('organizations')
    .select('payoutAccount')
    .where('id', '=', orgId)
    .where((eb) => eb.or({ takesPayments: false, takesSwish: false, paysOut: false }))
    .executeTakeFirst();
  if (waiting?.payoutAccount) {
    // The page also lists debts, so it must open while the provider is down.
    await refreshAccount(context, waiting.payoutAccount).catch((err: unknown) =>
      context.log.warn({ err, orgId }, 'the payout account could not be read'),
    );
  }
  return readPayouts(context, orgId);
};

const setSwish: Action<typeof api.setSwish> = async (context, { params, body, caller }) => {
  const { orgId } = params;
  await context.db.transaction().execute(async (trx) => {
    await trx.updateTable('organizations').set(body).where('id', '=', orgId).execute();
    const event = { orgId, actorId: caller.userId, subject: 'Swish', happenedAt: context.now() };
    await recordEvent(trx, { ...event, action: 'payouts_changed' });
  });
  return readPayouts(context, orgId);
};

export const payoutRoutes = [
  route(api.getPayouts, getPayouts),
  route(api.setSwish, setSwish),
  route(api.startOnboarding, startOnboarding),
];
