import type * as api from '@fishing-permits/domain/api/sync';
import { documentVersion } from '@fishing-permits/domain/documents';
import type { Action } from '../../http/route.ts';
import { authenticate } from '../../http/session.ts';
import { digestGuestOrders } from './read-guest-orders.ts';
import { readOwn } from './read-own.ts';

export const readHeads: Action<typeof api.syncHeads> = async (context, { query, request }) => {
  const { db, keys, settings, now } = context;
  const { authorization } = request.headers;
  const caller = authorization ? await authenticate(context, authorization) : null;
  const orgIds = caller?.memberships.map(({ orgId }) => orgId) ?? [];

  const [{ epoch }, counters, own] = await Promise.all([
    db.selectFrom('installation').select('epoch').executeTakeFirstOrThrow(),
    db
      .selectFrom('syncCounters')
      .selectAll()
      .where('scope', 'in', ['catalogue', 'area_details', ...orgIds])
      .execute(),
    caller && readOwn(context, caller),
  ]);
  const headOf = (scope: string): number =>
    counters.find((counter) => counter.scope === scope)?.value ?? 0;

  return {
    epoch,
    version: documentVersion(),
    serverTime: now().toISOString(),
    mode: settings.mode,
    mapStyleUrl: settings.mapStyleUrl,
    publicKeys: keys.publicKeys,
    catalogue: headOf('catalogue'),
    areaDetails: headOf('area_details'),
    own: own?.digest ?? null,
    guestOrders: await digestGuestOrders(context, epoch, query.orders?.split(',') ?? []),
    orgs: orgIds.map((orgId) => ({ orgId, counter: headOf(orgId) })),
  };
};
