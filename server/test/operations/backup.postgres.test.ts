import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { verifyCard } from '@fishing-permits/domain/api/inspection';
import { revokeSoldLicense } from '@fishing-permits/domain/api/issuing';
import { listLicenses } from '@fishing-permits/domain/api/licenses';
import { refundLicense } from '@fishing-permits/domain/api/payments';
import { getMe } from '@fishing-permits/domain/api/session';
import { syncHeads, syncOrg } from '@fishing-permits/domain/api/sync';
import { readCode } from '@fishing-permits/domain/qr-code';
import { judge } from '@fishing-permits/domain/verdict';
import { expect, test, vi } from 'vitest';
import { runPostgresTool } from '../../src/cli/postgres.ts';
import { startSession } from '../../src/http/session.ts';
import { createDatabase } from '../databases.ts';
import { createLicense, createSeller, createUser, createWater } from '../factories.ts';
import { postgresBinDir } from '../postgres-server.ts';
import { expectMoneyAccountedFor } from '../stripe/money-check.ts';
import { payAtStripe } from './buy.ts';
import {
  connect,
  type Environment,
  runCommand,
  startInstance,
  startServices,
  temporaryFolder,
} from './installation.ts';

const ending = (code: number, words: string) => ({ code, output: expect.stringContaining(words) });

/** A running installation that sells five permits a day. */
async function startSelling() {
  const services = await startServices();
  const { env, stripe, postgres } = services;
  const instance = await startInstance(env);
  const { server } = await connect(env, [instance.url]);
  const seller = await createSeller(server, { product: { dailyQuota: 5 } });
  const buyer = await createUser(server);
  const folder = join(await temporaryFolder(), 'backup');
  const fresh: Environment = {
    ...env,
    PORT: instance.PORT,
    DATABASE_URL: (await createDatabase(postgres.url)).url,
    DATA_DIR: await temporaryFolder(),
  };
  const buy = async (who: Pick<typeof buyer, 'api'> = buyer, productId = seller.productId) =>
    (await payAtStripe(server, stripe, who, productId))();
  return { ...services, ...seller, instance, server, buyer, folder, fresh, buy };
}

test.runIf(postgresBinDir)(
  'after a restore the service brings back every sale by itself, and oversells nothing',
  async () => {
    const { env, fresh, folder, stripe, mail, instance, server, buy, ...people } =
      await startSelling();
    const { orgId, admin, inspector, buyer } = people;
    await server.context.files.put('djupkarta.pdf', Buffer.from('a depth map'));
    const [kept, refundedLater] = [await buy(), await buy()];
    const { epoch, publicKeys } = await buyer.api(syncHeads);
    const unlimited = { orgId, ...(await createWater(server, orgId)) };
    const revokedLater = await createLicense(server, unlimited);

    expect(await runCommand(env, 'backup', folder)).toMatchObject(ending(0, 'holds no secrets'));
    await admin.api(refundLicense, { params: refundedLater, body: {} });
    const soldLater = [await buy(), await buy(), await buy(), await buy(await createUser(server))];
    const newWater = await createWater(server, orgId, { area: { name: 'Nysjön' } });
    const onNewWater = await buy(buyer, newWater.productId);
    const issuedLater = await createLicense(server, unlimited);
    await admin.api(revokeSoldLicense, { params: revokedLater, body: { reason: 'Utesluten' } });
    const cache = (await inspector.api(syncOrg, { params: { orgId }, query: { since: 0 } }))
      .licenses;
    await instance.stop('SIGKILL');

    expect(await runCommand(env, 'restore', folder)).toMatchObject(ending(1, 'not empty'));
    expect(await runCommand(fresh, 'restore', folder)).toMatchObject(ending(0, 'sales wait'));
    expect(await runCommand(fresh, 'reconcile')).toMatchObject(
      ending(1, `the sale of card ${onNewWater.cardNumber} is missing here`),
    );
    await startInstance(fresh);
    const restored = (await connect(fresh, [instance.url])).server;
    await expect(buyer.api(getMe)).rejects.toMatchObject({ status: 401, reason: 'restored' });
    const [buyerAgain, inspectorAgain] = [
      restored.as(await startSession(restored.context, buyer.userId)),
      restored.as(await startSession(restored.context, inspector.userId)),
    ];

    // Tried from the first moment, so a sale that slipped in before the repair would be caught.
    const refusalOfSale = () => buy(buyerAgain).catch(({ code }) => code);
    await vi.waitUntil(async () => (await refusalOfSale()) !== 'sales_wait', 30_000);
    expect(await refusalOfSale()).toBe('sold_out');
    expect(await runCommand(fresh, 'reconcile')).toMatchObject(ending(0, 'Left: 0'));
    expect(await expectMoneyAccountedFor(restored.db, stripe)).toBe(7);

    const verdictOf = async ({ qrCode: code }: { qrCode: string }) =>
      (await inspectorAgain.api(verifyCard, { body: { code } })).result;
    for (const license of [kept, ...soldLater, onNewWater])
      expect(await verdictOf(license)).toBe('valid');
    expect(await verdictOf(refundedLater)).toBe('revoked');

    // Stripe knows nothing of these two, so a phone judges by what it had synced, online as offline.
    for (const [{ cardNumber, qrCode }, result] of [
      [issuedLater, 'valid'],
      [revokedLater, 'revoked'],
    ] as const) {
      const record = cache.find((cached) => cached.cardNumber === cardNumber);
      const phone = {
        record,
        source: 'cache',
        orgIds: [orgId],
        publicKeys,
        now: new Date(),
      } as const;
      for (const code of [cardNumber, qrCode!]) {
        const online = await inspectorAgain.api(verifyCard, { body: { code } });
        for (const answer of [online, undefined])
          expect(judge(readCode(code)!, { ...phone, answer }).result).toBe(result);
      }
    }

    const { licenses } = await buyerAgain.api(listLicenses);
    for (const { id, qrCode, snapshot } of [soldLater[0]!, onNewWater]) {
      expect(licenses.find((license) => license.id === id)).toMatchObject({
        qrCode,
        snapshot: { area: { name: snapshot.area.name }, product: snapshot.product },
      });
    }
    expect((await buyerAgain.api(syncHeads)).epoch).not.toBe(epoch);
    const depthMap = await restored.context.files.get('djupkarta.pdf');
    expect(await text(depthMap!.content)).toBe('a depth map');
    await vi.waitFor(() => expect(mail.recipients).toContain(admin.email), 30_000);
  },
);

test.runIf(postgresBinDir)(
  'mark-restored closes sales on a database that was rolled back, and a repair by hand reopens them',
  async () => {
    const { env, fresh, folder, instance, buyer, buy } = await startSelling();
    await runCommand(env, 'backup', folder);
    const { cardNumber } = await buy();
    await instance.stop('SIGKILL');
    expect(await runCommand(fresh, 'mark-restored')).toMatchObject(ending(1, 'is empty'));
    await runPostgresTool('pg_restore', fresh.DATABASE_URL!, [join(folder, 'database.dump')]);

    expect(await runCommand(fresh, 'mark-restored')).toMatchObject({ code: 0 });
    expect(await runCommand(fresh, 'reconcile')).toMatchObject(ending(1, 'sales wait'));
    expect(await runCommand(fresh, 'reconcile', '--repair')).toMatchObject(
      ending(0, `card ${cardNumber} is missing here (repaired)`),
    );
    await startInstance(fresh);
    await expect(buyer.api(getMe)).rejects.toMatchObject({ code: 'unauthenticated' });
  },
);

test.runIf(postgresBinDir)(
  'the service does not start on a restore that is unfinished',
  async () => {
    const { env } = await startServices();
    const [whole, broken] = [await temporaryFolder(), await temporaryFolder()];
    for (const folder of [whole, broken]) await runCommand(env, 'backup', folder);
    await writeFile(join(broken, 'database.dump'), 'cut short');

    expect(await runCommand(env, 'restore', broken)).toMatchObject(ending(1, 'pg_restore'));
    expect(await runCommand(env, 'serve')).toMatchObject(ending(1, 'has not finished'));
    expect(await runCommand(env, 'restore', whole)).toMatchObject({ code: 0 });
    await startInstance(env);
  },
);
