import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { verifyCard } from '@fishing-permits/domain/api/inspection';
import { listLicenses } from '@fishing-permits/domain/api/licenses';
import { refundLicense } from '@fishing-permits/domain/api/payments';
import { syncHeads } from '@fishing-permits/domain/api/sync';
import { expect, test } from 'vitest';
import { createDatabase } from '../databases.ts';
import { createSeller, createUser, createWater } from '../factories.ts';
import { postgresBinDir } from '../postgres-server.ts';
import { expectMoneyAccountedFor } from '../stripe/money-check.ts';
import { payAtStripe } from './buy.ts';
import {
  connect,
  runCommand,
  startInstance,
  startServices,
  temporaryFolder,
} from './installation.ts';

test.runIf(postgresBinDir)(
  'a restore and a repair bring back every license, also those sold after the backup',
  async () => {
    const { env, stripe, postgres } = await startServices();
    const lost = await startInstance(env);
    const { server } = await connect(env, [lost.url]);
    const [{ orgId, productId, admin, inspector }, buyer] = [
      await createSeller(server),
      await createUser(server),
    ];
    const buy = async (who = buyer, product = productId) =>
      (await payAtStripe(server, stripe, who, product))();
    await server.context.files.put('djupkarta.pdf', Buffer.from('a depth map'));
    const [kept, refundedLater] = [await buy(), await buy()];
    const { epoch } = await buyer.api(syncHeads);

    const folder = join(await temporaryFolder(), 'backup');
    expect(await runCommand(env, 'backup', folder)).toMatchObject({
      code: 0,
      output: expect.stringContaining('holds no secrets'),
    });
    const [soldLater, newcomers] = [await buy(), await buy(await createUser(server))];
    const newWater = await createWater(server, orgId, { area: { name: 'Nysjön' } });
    const onNewWater = await buy(buyer, newWater.productId);
    await admin.api(refundLicense, { params: refundedLater, body: {} });
    await lost.stop('SIGKILL');

    expect(await runCommand(env, 'restore', folder)).toMatchObject({
      code: 1,
      output: expect.stringContaining('not empty'),
    });
    const fresh = {
      ...env,
      PORT: lost.PORT,
      DATABASE_URL: (await createDatabase(postgres.url)).url,
      DATA_DIR: await temporaryFolder(),
    };
    expect((await runCommand(fresh, 'restore', folder)).code).toBe(0);
    await startInstance(fresh);
    const verdicts = () =>
      Promise.all(
        [kept, refundedLater, soldLater, newcomers, onNewWater].map(
          async ({ qrCode: code }) => (await inspector.api(verifyCard, { body: { code } })).result,
        ),
      );
    // Until the repair, the lost ones stand on their proofs.
    expect(await verdicts()).toEqual(['valid', 'valid', 'valid', 'valid', 'valid']);

    expect(await runCommand(fresh, 'reconcile')).toMatchObject({
      code: 1,
      output: expect.stringContaining(`the sale of card ${soldLater.cardNumber} is missing here`),
    });
    expect(await runCommand(fresh, 'reconcile', '--repair')).toMatchObject({
      code: 0,
      output: expect.stringContaining('Left: 0'),
    });
    expect(await verdicts()).toEqual(['valid', 'revoked', 'valid', 'valid', 'valid']);
    const { licenses } = await buyer.api(listLicenses);
    for (const { id, qrCode, snapshot } of [soldLater, onNewWater]) {
      expect(licenses.find((license) => license.id === id)).toMatchObject({
        qrCode,
        snapshot: { area: { name: snapshot.area.name }, product: snapshot.product },
      });
    }
    expect((await buyer.api(syncHeads)).epoch).not.toBe(epoch);

    const restored = (await connect(fresh, [lost.url])).server;
    expect(await text((await restored.context.files.get('djupkarta.pdf'))!.content)).toBe(
      'a depth map',
    );
    expect(await expectMoneyAccountedFor(restored.db, stripe)).toBe(5);
  },
);
