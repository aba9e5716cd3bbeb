import { randomInt, randomUUID } from 'node:crypto';
import type { Role } from '@fishing-permits/domain/schemas/profile';
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import type { Insertable } from 'kysely';
import { json } from '../src/db/columns.ts';
import type { Tables } from '../src/db/tables.ts';
import { publishAreas } from '../src/features/catalogue/publish-areas.ts';
import { insertLicenses, type NewLicense } from '../src/features/licenses/write-license.ts';
import { startSession } from '../src/http/session.ts';
import type { TestServer } from './server.ts';

/** Wrap JSON columns in `json()`. */
type Columns<Table extends keyof Tables> = Partial<Insertable<Tables[Table]>>;

const SQUARE = {
  type: 'Polygon' as const,
  coordinates: [
    [
      [15, 59],
      [15.1, 59],
      [15.1, 59.1],
      [15, 59.1],
      [15, 59],
    ],
  ],
};

/** A signed-in user. */
export async function createUser(server: TestServer, columns: Columns<'users'> = {}) {
  const values = { email: `${randomUUID()}@example.com`, displayName: 'Test Angler', ...columns };
  const { id, email } = await server.db
    .insertInto('users')
    .values(values)
    .returningAll()
    .executeTakeFirstOrThrow();
  return { userId: id, email, ...server.as(await startSession(server.context, id)) };
}

export async function createMember(server: TestServer, orgId: string, role: Role) {
  const user = await createUser(server, { displayName: `Test ${role}` });
  await server.db
    .insertInto('orgMemberships')
    .values({ userId: user.userId, orgId, role })
    .execute();
  return user;
}

interface WaterColumns {
  area?: Columns<'areas'>;
  product?: Columns<'permitProducts'>;
}

/** A published area with a 24-hour product for 125 kr. */
export async function createWater(server: TestServer, orgId: string, columns: WaterColumns = {}) {
  const [areaId, productId] = [randomUUID(), randomUUID()];
  await server.db.transaction().execute(async (trx) => {
    await trx
      .insertInto('areas')
      .values({
        id: areaId,
        orgId,
        name: 'Testsjön',
        municipality: 'Örebro',
        county: 'Örebro',
        description: 'En sjö.',
        rules: 'Högst två spön.',
        center: json({ lat: 59.05, lon: 15.05 }),
        boundary: json(SQUARE),
        published: true,
        ...columns.area,
      })
      .execute();
    await trx
      .insertInto('permitProducts')
      .values({
        id: productId,
        areaId,
        name: 'Dygnskort',
        durationHours: 24,
        priceOre: 12_500,
        ...columns.product,
      })
      .execute();
    await publishAreas(trx, [areaId]);
  });
  return { areaId, productId };
}

/** An approved seller with one such water. */
export async function createSeller(
  server: TestServer,
  columns: WaterColumns & { org?: Columns<'organizations'> } = {},
) {
  const orgId = randomUUID();
  const orgNumber = `802${randomInt(100, 999)}-${randomInt(1000, 9999)}`;
  await server.db
    .insertInto('organizations')
    .values({
      id: orgId,
      name: 'Testsjöns FVOF',
      orgNumber,
      status: 'active',
      payoutAccount: `acct_${orgId}`,
      takesPayments: true,
      ...columns.org,
    })
    .execute();
  return {
    orgId,
    ...(await createWater(server, orgId, columns)),
    admin: await createMember(server, orgId, 'admin'),
    inspector: await createMember(server, orgId, 'inspector'),
  };
}

/** A license that is active now, with no payment behind it. */
export async function createLicense(
  server: TestServer,
  { orgId, areaId, productId }: Pick<NewLicense, 'orgId' | 'areaId' | 'productId'>,
  columns: Partial<NewLicense> = {},
) {
  const { snapshotId } = await server.db
    .selectFrom('currentSnapshots')
    .selectAll()
    .where('productId', '=', productId)
    .executeTakeFirstOrThrow();
  const startMs = Math.floor(server.clock.now().getTime() / 1000) * 1000;
  const order = await server.db
    .insertInto('orders')
    .values({ orgId, channel: 'board', createdAt: server.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  const [license] = await insertLicenses(server.db, server.context.keys.signer, [
    {
      orderId: order.id,
      line: 0,
      orgId,
      areaId,
      productId,
      snapshotId,
      holderName: 'Åsa Testsson',
      pricePaidOre: 0,
      status: 'paid',
      validFrom: new Date(startMs).toISOString(),
      validTo: new Date(startMs + DAY_MS).toISOString(),
      createdAt: server.clock.now(),
      ...columns,
    },
  ]);
  return license!;
}
