import { setTimeout } from 'node:timers/promises';
import { createCheckout } from '@fishing-permits/domain/api/checkout';
import { verifyCard } from '@fishing-permits/domain/api/inspection';
import { getMe } from '@fishing-permits/domain/api/session';
import { expect, onTestFinished, test, vi } from 'vitest';
import { newSecret } from '../../src/keys.ts';
import { createSeller, createUser } from '../factories.ts';
import { photoOf, sendFile } from '../heavy-files.ts';
import { freePort, postgresBinDir } from '../postgres-server.ts';
import { purchaseOf } from '../purchases.ts';
import { startS3, weedProgram } from '../s3-server.ts';
import { payAtStripe } from './buy.ts';
import {
  connect,
  runCommand,
  startInstance,
  startServices,
  temporaryFolder,
} from './installation.ts';

const post = (url: string, body: object, headers = {}) =>
  fetch(url, {
    method: 'POST',
    body: JSON.stringify(body),
    headers: { 'content-type': 'application/json', ...headers },
  });

test('serve lists all that is missing or unsafe at once', async () => {
  const { code, output } = await runCommand(
    {
      PUBLIC_URL: 'http://fiskekort.example',
      HMAC_SECRETS: 'secret',
      S3_BUCKET: 'b',
      RATE_LIMITS: 'off',
    },
    'serve',
  );
  const named = Array.from(output.matchAll(/^ {2}- (\w+)/gm), ([, name]) => name);
  expect(code).toBe(1);
  expect(named.toSorted((a, b) => a!.localeCompare(b!))).toEqual([
    'DATABASE_URL',
    'HMAC_SECRETS',
    'MAIL_FROM',
    'PROOF_SECRETS',
    'PUBLIC_URL',
    'RATE_LIMITS',
    'S3_ACCESS_KEY_ID',
    'S3_SECRET_ACCESS_KEY',
    'SESSION_SECRETS',
    'SMTP_URL',
    'STRIPE_PUBLISHABLE_KEY',
    'STRIPE_SECRET_KEY',
    'STRIPE_WEBHOOK_SECRET',
  ]);
});

test.runIf(postgresBinDir)(
  'two instances start together on an empty database, and share files, jobs and throttles',
  async () => {
    const { env, mail, stripe } = await startServices();
    if (weedProgram) {
      const { settings, remove } = await startS3();
      onTestFinished(remove);
      Object.assign(env, {
        S3_BUCKET: settings.bucket,
        S3_ENDPOINT: settings.endpoint,
        S3_ACCESS_KEY_ID: settings.accessKeyId,
        S3_SECRET_ACCESS_KEY: settings.secretAccessKey,
      });
    }
    const METRICS_PORT = String(await freePort());
    const ownDisk = weedProgram && { DATA_DIR: await temporaryFolder() };
    const [first, second] = await Promise.all([
      startInstance({ ...env, METRICS_PORT }),
      startInstance({ ...env, ...ownDisk }),
    ]);
    const { server } = await connect(env, [first.url, second.url]);
    const [seller, buyer] = [await createSeller(server), await createUser(server)];

    const uploaded = await sendFile(
      `${first.url}/api/orgs/${seller.orgId}/areas/${seller.areaId}/photos`,
      seller.admin.token!,
      await photoOf(6400),
    );
    const photo = await fetch(second.url + uploaded.photoUrls[0]);
    expect([photo.status, photo.headers.get('cache-control')]).toEqual([
      200,
      expect.stringContaining('immutable'),
    ]);

    await (
      await payAtStripe(server, stripe, buyer, seller.productId)
    )();
    await vi.waitFor(() => expect(mail.recipients).toEqual([buyer.email]), 30_000);

    // The proxy adds the visitor's address last, so what the visitor put first earns no more tries.
    const statuses = [];
    for (let guess = 0; guess < 11; guess += 1) {
      const { url } = guess % 2 ? first : second;
      statuses.push(
        (
          await post(
            `${url}/api/sign-in`,
            { email: buyer.email, password: 'wrong-guess' },
            { 'x-forwarded-for': `192.0.2.${guess}, 198.51.100.1` },
          )
        ).status,
      );
    }
    expect(statuses).toEqual([...Array<number>(10).fill(401), 429]);
    const otherVisitor = await post(
      `${first.url}/api/sign-in`,
      { email: buyer.email, password: 'wrong-guess' },
      { 'x-forwarded-for': '198.51.100.2' },
    );
    expect(otherVisitor.status).toBe(401);

    const { headers } = await fetch(`${first.url}/api/live`);
    expect(headers.get('content-security-policy')).toMatch(
      /script-src 'self' 'wasm-unsafe-eval' https:\/\/js\.stripe\.com/,
    );
    expect(headers.get('strict-transport-security')).toMatch(/^max-age/);
    for (const path of [
      '/api/demo/mail?to=a@example.com',
      '/api/demo/accounts',
      '/media/demo/vanern-1.webp',
    ])
      expect((await fetch(first.url + path)).status).toBe(404);
    expect((await post(`${first.url}/api/test-payment`, {})).status).toBe(404);
    expect(await (await fetch(`${first.url}/metrics`)).text()).not.toContain('http_request');
    expect(await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text()).toMatch(
      /route="\/api\/sign-in",status="401"[^]*fishing_permits_backlog\{kind="mail"\}/,
    );
    for (const secret of [buyer.email, buyer.token!, 'Testsson', 'wrong-guess'])
      expect(first.log() + second.log()).not.toContain(secret);

    expect(
      await runCommand(
        { DATABASE_URL: env.DATABASE_URL!, DATA_DIR: await temporaryFolder() },
        'demo',
      ),
    ).toMatchObject({ code: 1, output: expect.stringContaining('created by "serve"') });
    expect((await runCommand(env, 'operator', 'add', buyer.email.toUpperCase())).code).toBe(0);
    expect(await buyer.api(getMe)).toMatchObject({ isOperator: true });
    expect(mail.recipients).toEqual([buyer.email]);
  },
);

test.runIf(postgresBinDir)(
  'a shutdown finishes its requests, and new keys spoil no session or sold permit',
  async () => {
    const { env, stripe } = await startServices();
    const before = await startInstance(env);
    const { server } = await connect(env, [before.url]);
    const [{ productId, inspector }, buyer] = [
      await createSeller(server),
      await createUser(server),
    ];
    const license = await (await payAtStripe(server, stripe, buyer, productId))();

    // The first try at Stripe is never answered, so the request is still under way when the signal comes.
    stripe.network.state = 'losing_replies';
    const slow = post(
      `${before.url}/api${createCheckout.path}`,
      purchaseOf(server, { productId }),
      { authorization: `Bearer ${buyer.token}` },
    );
    while (stripe.all('payment_intent').length < 2) await setTimeout(20);
    stripe.network.state = 'up';
    const exit = before.stop('SIGTERM');
    expect([(await slow).status, await exit]).toEqual([200, [0, null]]);

    await startInstance({
      ...env,
      PORT: before.PORT,
      SESSION_SECRETS: `${newSecret()},${env.SESSION_SECRETS}`,
      HMAC_SECRETS: newSecret(),
      PROOF_SECRETS: `${newSecret()},${newSecret()}`,
    });
    const later = await (await payAtStripe(server, stripe, buyer, productId))();
    for (const code of [license.qrCode, license.qrPayload, later.qrCode])
      expect((await inspector.api(verifyCard, { body: { code } })).result).toBe('valid');
  },
);
