import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { forgotPassword } from '@fishing-permits/domain/api/accounts';
import { issueLicenses } from '@fishing-permits/domain/api/issuing';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createSeller, createUser } from '../factories.ts';
import { freePort, postgresBinDir } from '../postgres-server.ts';
import { payAtStripe } from './buy.ts';
import { connect, startInstance, startServices } from './installation.ts';

/** Takes a moment over each mail, and notes the most that it was sent at once. */
async function startSlowSmtp() {
  const smtp = { isRelaying: true, refused: 0, open: 0, mostOpen: 0, recipients: [] as string[] };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(_session, accept) {
      smtp.mostOpen = Math.max(smtp.mostOpen, (smtp.open += 1));
      accept();
    },
    onClose: () => void (smtp.open -= 1),
    onRcptTo(_address, _session, done) {
      if (smtp.isRelaying) return done();
      smtp.refused += 1;
      done(Object.assign(new Error('relay not permitted'), { responseCode: 550 }));
    },
    onData(stream, { envelope }, done) {
      smtp.recipients.push(...envelope.rcptTo.map(({ address }) => address));
      stream.resume().on('end', () => setTimeout(done, 100));
    },
  });
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  return { smtp, SMTP_URL: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}` };
}

test.runIf(postgresBinDir)(
  'a refused receipt waits in the backlog, and it and a code pass bulk mail on three connections',
  async () => {
    const { env, stripe } = await startServices();
    const { smtp, SMTP_URL } = await startSlowSmtp();
    const METRICS_PORT = String(await freePort());
    const instances = await Promise.all([
      startInstance({ ...env, SMTP_URL, METRICS_PORT }),
      startInstance({ ...env, SMTP_URL }),
    ]);
    const { server } = await connect(
      env,
      instances.map(({ url }) => url),
    );
    const { orgId, productId, admin } = await createSeller(server);
    const buyer = await createUser(server);

    smtp.isRelaying = false;
    await (
      await payAtStripe(server, stripe, buyer, productId)
    )();
    await vi.waitFor(() => expect(smtp.refused).toBe(1), 30_000);
    const metrics = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
    expect.soft(metrics).toContain('fishing_permits_backlog{kind="mail"} 1\n');
    smtp.isRelaying = true;

    const holders = Array.from({ length: 400 }, (_, n) => ({
      holderName: `Medlem ${n}`,
      email: `medlem${n}@example.com`,
    }));
    const startDate = new Date(Date.now() + 2 * 86_400_000).toISOString().slice(0, 10);
    await admin.api(issueLicenses, { params: { orgId }, body: { productId, startDate, holders } });
    await vi.waitFor(() => expect(smtp.recipients).not.toHaveLength(0), 30_000);
    await server.guest.api(forgotPassword, { body: { email: admin.email } });
    const sentBeforeAsking = smtp.recipients.length;

    await vi.waitFor(() => expect(smtp.recipients).toContain(admin.email), 30_000);
    expect.soft(smtp.recipients.indexOf(admin.email) - sentBeforeAsking).toBeLessThan(10);
    expect.soft(smtp.mostOpen).toBe(3);
    await vi.waitFor(() => expect(smtp.recipients).toContain(buyer.email), 30_000);
    expect(smtp.recipients.length).toBeLessThan(holders.length);
  },
);
