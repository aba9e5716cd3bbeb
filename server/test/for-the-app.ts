/** The real server, in memory, for the app's tests in `client/src/data`. */
import { randomUUID } from 'node:crypto';
import type { InjectOptions } from 'fastify';
import { sql } from 'kysely';
import { openPglite } from '../src/db/database.ts';
import { erasePurchases } from '../src/features/accounts/erase-purchases.ts';
import { publishAreas, publishSeller } from '../src/features/catalogue/publish-areas.ts';
import { revokeLicense } from '../src/features/licenses/write-license.ts';
import { hashPassword } from '../src/features/sessions/passwords.ts';
import { createLicense, createSeller, createUser } from './factories.ts';
import { buyAsGuest } from './guests.ts';
import { openServer } from './open-server.ts';

export async function openServerForTheApp(password: string) {
  const server = await openServer(() => openPglite('memory://'));
  const { db } = server;
  const passwordHash = await hashPassword(password);

  /** Runs a statement, whose values are parameters: ``run`delete from users where id = ${id}` ``. */
  async function run(text: TemplateStringsArray, ...values: unknown[]) {
    return (await sql<Record<string, unknown>>(text, ...values).execute(db)).rows;
  }

  return {
    ...server,
    run,
    inject: (request: InjectOptions) => server.app.inject(request),
    createSeller: () => createSeller(server),
    createLicense: createLicense.bind(null, server),
    buyAsGuest: buyAsGuest.bind(null, server),
    eraseGuest: (email: string) =>
      db
        .transaction()
        .execute((trx) => erasePurchases(server.context, trx, { userId: null, email })),
    revokeLicense: (id: string) =>
      db.transaction().execute((trx) => revokeLicense(trx, id, server.clock.now())),
    publishSeller: (orgId: string) => db.transaction().execute((trx) => publishSeller(trx, orgId)),

    /** Someone who can sign in, and who inspects for the given sellers. */
    async createAccount(
      inspectsFor: { orgId: string }[] = [],
      email = `${randomUUID()}@example.com`,
    ) {
      const user = await createUser(server, { email, passwordHash, displayName: 'Åsa Öberg' });
      await run`delete from sessions where user_id = ${user.userId}`;
      for (const { orgId } of inspectsFor) {
        await run`insert into org_memberships values (${user.userId}, ${orgId}, 'inspector')`;
      }
      return { userId: user.userId, email };
    },

    /** Publishes copies of an area under these names. */
    async copyArea(areaId: string, names: string[]) {
      const copies = await run`
        insert into areas (org_id, name, municipality, county, description, rules, center, boundary, published)
        select org_id, unnest(${[...names]}::text[]), municipality, county, '', '', center, boundary, true
        from areas where id = ${areaId} returning id`;
      const ids = copies.map(({ id }) => String(id));
      await db.transaction().execute((trx) => publishAreas(trx, ids));
    },

    /** Adds copies of a license, with card numbers from `first` on. */
    copyLicense: (id: string, first: number, count: number) => run`
      insert into licenses select copy.* from licenses, generate_series(0, ${count}::int - 1) as n,
        jsonb_populate_record(licenses, jsonb_build_object(
          'id', gen_random_uuid(), 'card_number', ${first}::int + n, 'line', licenses.line + 1 + n)) as copy
      where licenses.id = ${id}`,

    /** As a restore from before the sale would. */
    async loseLicense(id: string) {
      for (const table of ['catch_reports', 'license_changes']) {
        await run`delete from ${sql.table(table)} where license_id = ${id}`;
      }
      await run`delete from licenses where id = ${id}`;
    },

    /** As a restore would. Its other rows stay, since money rows cannot be removed. */
    loseOrder: (id: string) =>
      db.transaction().execute(async (trx) => {
        await sql`set local session_replication_role = replica`.execute(trx);
        await trx.deleteFrom('orders').where('id', '=', id).execute();
      }),

    /** Takes every area out of the feeds, and turns their counters back. */
    async unpublishAll() {
      await run`delete from catalogue_entries where kind = 'area'`;
      await run`update sync_counters set value = coalesce((select max(counter) from catalogue_entries where feed = scope), 0)
        where scope in ('catalogue', 'area_details')`;
    },
    beginEpoch: () => run`update installation set epoch = gen_random_uuid()`,
  };
}
