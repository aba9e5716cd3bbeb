/** `npm run test:faults` runs this with 2,000 purchases. */
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { putInspectionLog } from '@fishing-permits/domain/api/inspection';
import { refundLicense } from '@fishing-permits/domain/api/payments';
import { syncOrg } from '@fishing-permits/domain/api/sync';
import { expect, test } from 'vitest';
import { createSeller, createUser } from '../factories.ts';
import { postgresBinDir } from '../postgres-server.ts';
import { expectMoneyAccountedFor } from '../stripe/money-check.ts';
import { payAtStripe } from './buy.ts';
import { connect, startInstance, startServices } from './installation.ts';

const IS_LONG = import.meta.env.MODE === 'faults';
const [PURCHASES, ROUNDS_OF_FAULTS] = IS_LONG ? [2000, 4] : [60, 1];
const BUYERS_AT_ONCE = IS_LONG ? 12 : 3;

test.runIf(postgresBinDir)(
  'kills, restarts and hangs lose no acknowledged write',
  { timeout: 1_200_000 },
  async () => {
    const { env, postgres, stripe, mail } = await startServices();
    const instances = await Promise.all([startInstance(env), startInstance(env)]);
    const { server, send } = await connect(
      env,
      instances.map(({ url }) => url),
    );
    const sellers = [await createSeller(server), await createSeller(server)];
    const buyers = await Promise.all(Array.from({ length: 60 }, () => createUser(server)));
    const acknowledged = {
      licenses: [] as string[],
      refunds: [] as string[],
      logs: [] as string[],
    };
    const run = { started: 0, lines: 0, rounds: 0 };
    const isOver = () => run.started >= PURCHASES && run.rounds >= ROUNDS_OF_FAULTS;

    async function purchase(number: number) {
      const { productId, orgId, admin, inspector } = sellers[number % 2]!;
      const buyer = buyers[number % buyers.length]!;
      const others = Array<string>(number % 5).fill(productId);
      run.lines += 1 + others.length;
      const confirm = await payAtStripe(server, stripe, buyer, productId, ...others);
      // This buyer's app is killed at the bank, which leaves it to the webhook.
      if (number % 11 === 0) return;
      const { id, qrCode: code, validFrom: checkedAt } = await confirm();
      acknowledged.licenses.push(id);
      if (number % 3 === 0) {
        const log = await inspector.api(putInspectionLog, {
          params: { id: randomUUID() },
          body: { orgId, code, checkedAt, result: 'valid', wasOffline: true },
        });
        acknowledged.logs.push(log.id);
      }
      if (number % 7 === 0) {
        await admin.api(refundLicense, { params: { id }, body: { requestId: randomUUID() } });
        acknowledged.refunds.push(id);
      }
    }

    const devices = sellers.map((seller) => ({
      seller,
      since: 0,
      cache: new Map<string, string>(),
    }));
    async function catchUp() {
      while (stripe.events.length > 0)
        await send('/api/payment-webhook', {
          method: 'POST',
          ...stripe.signed(stripe.events.pop()!),
        });
      for (const device of devices) {
        for (let hasMore = true; hasMore;) {
          const page = await device.seller.inspector.api(syncOrg, {
            params: device.seller,
            query: { since: device.since },
          });
          for (const { cardNumber, status, revision } of page.licenses)
            device.cache.set(cardNumber, `${status} ${revision}`);
          [device.since, hasMore] = [page.counter, page.hasMore];
        }
      }
    }

    async function killAndRestart(index: number) {
      await instances[index]!.stop('SIGKILL');
      instances[index] = await startInstance({ ...env, PORT: instances[index]!.PORT });
    }
    const faults = [
      () => killAndRestart(0),
      async () => (postgres.crash(), await setTimeout(500), postgres.start()),
      async () => (
        (stripe.network.state = 'losing_replies'),
        await setTimeout(1000),
        (stripe.network.state = 'up')
      ),
      () => killAndRestart(1),
      async () => (
        (stripe.network.state = 'hanging'),
        await setTimeout(IS_LONG ? 9000 : 500),
        (stripe.network.state = 'up')
      ),
    ];

    const untilOver = async (work: () => Promise<unknown>) => {
      while (!isOver()) await work();
    };
    await Promise.all([
      ...Array.from({ length: BUYERS_AT_ONCE }, () =>
        untilOver(() => purchase((run.started += 1))),
      ),
      untilOver(() => catchUp().then(() => setTimeout(200))),
      untilOver(async () => {
        mail.isHanging = run.rounds % 2 === 0;
        for (const fault of faults) await setTimeout(IS_LONG ? 2500 : 800).then(fault);
        run.rounds += 1;
      }),
    ]);
    await catchUp();

    expect(instances.map(({ isRunning }) => isRunning())).toEqual([true, true]);
    expect(await expectMoneyAccountedFor(server.db, stripe)).toBe(run.started);
    const licenses = await server.db.selectFrom('licenses').selectAll().execute();
    const statuses = new Map(licenses.map(({ id, status }) => [id, status]));
    const logs = await server.db.selectFrom('inspectionLogs').select('id').execute();
    expect(new Set(licenses.map(({ cardNumber }) => cardNumber)).size).toBe(run.lines);
    expect(licenses.filter(({ status }) => status === 'revoked')).toHaveLength(
      acknowledged.refunds.length,
    );
    expect(acknowledged.licenses.map((id) => statuses.get(id))).toEqual(
      acknowledged.licenses.map((id) => (acknowledged.refunds.includes(id) ? 'revoked' : 'paid')),
    );
    expect(logs.map(({ id }) => id).toSorted()).toEqual(acknowledged.logs.toSorted());
    for (const { seller, cache } of devices) {
      expect(cache).toEqual(
        new Map(
          licenses
            .filter(({ orgId }) => orgId === seller.orgId)
            .map(({ cardNumber, status, revision }) => [cardNumber, `${status} ${revision}`]),
        ),
      );
    }
    process.stdout.write(
      `${run.started} orders of ${run.lines} permits, ${acknowledged.refunds.length} refunds and ${logs.length} logs through ${run.rounds * faults.length} faults\n`,
    );
  },
);
