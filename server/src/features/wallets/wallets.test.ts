import { createPublicKey, hash, verify } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { revokeSoldLicense } from '@fishing-permits/domain/api/issuing';
import { getPassOptions, replacePassLink } from '@fishing-permits/domain/api/passes';
import { unzipSync } from 'fflate';
import { afterEach, expect, test } from 'vitest';
import { createSeller, createUser, createWater } from '../../../test/factories.ts';
import { makeWalletFiles, openLink } from '../../../test/passes.ts';
import { buy } from '../../../test/purchases.ts';
import { startServer } from '../../../test/server.ts';
import { openOptionalProviders, optionalEnvironment } from '../../cli/optional-providers.ts';
import { createDemoWallets } from '../../providers/wallets/demo-wallets.ts';

const { env, account, path, openssl } = makeWalletFiles();
const configure = (settings: object) =>
  openOptionalProviders(optionalEnvironment.validateSync(settings, { abortEarly: false }));
const { wallets } = configure(env);
const server = await startServer({ wallets });
const { orgId, productId, admin } = await createSeller(server);
const buyer = await createUser(server);
const purchase = () => buy(server, buyer, { productId, holderPhone: '+46701740605' });

afterEach(() => {
  server.context.wallets = wallets;
  server.context.settings.rateLimits = false;
});

test('an Apple pass lists every file in a manifest, whose signature OpenSSL accepts', async () => {
  const license = await purchase();
  const reply = await openLink(server, `${license.passUrl}/apple?lang=de`);
  expect(reply.headers['content-type']).toBe('application/vnd.apple.pkpass');
  const { signature, 'manifest.json': manifest, ...files } = unzipSync(reply.rawPayload);
  const parse = (file?: Uint8Array) => JSON.parse(Buffer.from(file!).toString());

  const digests = Object.entries(files).map(([name, bytes]) => [name, hash('sha1', bytes)]);
  expect(parse(manifest)).toEqual(Object.fromEntries(digests));
  expect(files).toHaveProperty(['icon.png']);

  const check = (content: Uint8Array | string) => {
    writeFileSync(path('signature'), signature!);
    writeFileSync(path('manifest.json'), content);
    openssl(
      'cms -verify -binary -inform DER -in signature -content manifest.json -CAfile issuer.pem -purpose any',
    );
  };
  expect(() => check(manifest!)).not.toThrow();
  expect(() => check('{}')).toThrow(/verif/i);
  expect(String(openssl('pkcs7 -inform DER -in signature -print_certs'))).toMatch(
    /subject=CN ?= ?Issuer/,
  );

  expect(parse(files['pass.json'])).toMatchObject({
    formatVersion: 1,
    passTypeIdentifier: 'pass.se.example.kort',
    teamIdentifier: 'TEAM123456',
    serialNumber: license.id,
    organizationName: 'Testsjöns FVOF',
    description: expect.stringContaining('Testsjön'),
    expirationDate: license.validTo,
    barcodes: [{ format: 'PKBarcodeFormatQR', message: license.qrCode }],
    generic: {
      primaryFields: [{ label: 'Dygnskort', value: 'Testsjön' }],
      secondaryFields: [{ value: 'Åsa Testsson' }],
      auxiliaryFields: [{ label: 'Gültig ab' }, { label: 'Gültig bis' }],
      backFields: expect.arrayContaining([expect.objectContaining({ value: license.passUrl })]),
    },
  });
  expect(JSON.stringify(parse(files['pass.json']))).not.toContain('701740605');
});

test('a Google pass is a token that the service account’s public key verifies', async () => {
  const holderName = 'Åsa-Märta Söderström Lindqvist';
  const name = 'Övre Fryken';
  const water = await createWater(server, orgId, { area: { name } });
  const license = await buy(server, buyer, { productId: water.productId, holderName });
  const { location = '' } = (await openLink(server, `${license.passUrl}/google`)).headers;
  const token = location.replace('https://pay.google.com/gp/v/save/', '');
  const [header, claims, signature] = token
    .split('.')
    .map((part) => Buffer.from(part, 'base64url'));
  const signed = Buffer.from(token.slice(0, token.lastIndexOf('.')));
  expect(verify('RSA-SHA256', signed, createPublicKey(account.private_key), signature!)).toBe(true);
  expect(JSON.parse(String(header))).toMatchObject({ alg: 'RS256' });

  const classId = `${env.GOOGLE_WALLET_ISSUER_ID}.license`;
  const object = {
    classId,
    id: expect.stringMatching(/^3388000000022000000\.[\w-]+$/),
    cardTitle: { defaultValue: { language: 'en', value: name } },
    header: { defaultValue: { value: holderName } },
    barcode: { type: 'QR_CODE', value: license.qrCode },
    validTimeInterval: { end: { date: license.validTo } },
  };
  expect(JSON.parse(String(claims))).toMatchObject({
    iss: account.client_email,
    aud: 'google',
    typ: 'savetowallet',
    iat: expect.any(Number),
    payload: { genericClasses: [{ id: classId }], genericObjects: [object] },
  });
  expect(token.length, 'what Google calls a safe length').toBeLessThanOrEqual(1800);
});

test('a revoked license and a replaced link give no pass, but lead to the page that says why', async () => {
  const [revoked, replaced] = [await purchase(), await purchase()];
  await admin.api(revokeSoldLicense, {
    params: { orgId, id: revoked.id },
    body: { reason: 'Fel' },
  });
  await buyer.api(replacePassLink, { params: { id: replaced.id } });
  for (const { passUrl = '' } of [revoked, replaced]) {
    for (const wallet of ['apple', 'google']) {
      const { headers } = await openLink(server, `${passUrl}/${wallet}`);
      expect(headers.location).toBe(`${new URL(passUrl).pathname}?lang=en`);
    }
  }
});

test('one license cannot keep the server signing', async () => {
  const { passUrl } = await purchase();
  server.context.settings.rateLimits = true;
  const statuses = [];
  for (let turn = 0; turn <= 20; turn += 1)
    statuses.push((await openLink(server, `${passUrl}/google`)).statusCode);
  expect(statuses.slice(-2)).toEqual([303, 429]);
});

test('a wallet that is not configured is not offered', async () => {
  const { passUrl } = await purchase();
  expect(configure({})).toEqual({ wallets: {} });
  server.context.wallets = { google: wallets.google };
  expect((await server.guest.api(getPassOptions)).wallets).toEqual({ apple: false, google: true });
  expect((await openLink(server, passUrl)).body).not.toContain('Apple');
  expect((await openLink(server, `${passUrl}/apple`)).statusCode).toBe(303);
});

test('the demo makes both passes, and sends nobody to Google', async () => {
  const { passUrl } = await purchase();
  server.context.wallets = createDemoWallets();
  const { rawPayload } = await openLink(server, `${passUrl}/apple`);
  expect(unzipSync(rawPayload)).toHaveProperty('signature');
  const { location } = (await openLink(server, `${passUrl}/google`)).headers;
  expect((await server.guest.send({ path: location })).body).toMatch(/skickar inget till Google/);
});

test.for([
  ['is not the key of', { APPLE_WALLET_KEY: path('google.key') }],
  ['did not issue', { APPLE_WALLET_WWDR: path('pass.cer') }],
  ['is not a Pass Type ID certificate', { APPLE_WALLET_CERTIFICATE: path('issuer.pem') }],
  ['APPLE_WALLET_KEY must be the path of', { APPLE_WALLET_KEY: path('missing') }],
  ['GOOGLE_WALLET_ACCOUNT must be the path of', { GOOGLE_WALLET_ACCOUNT: path('google.key') }],
  ['must be set together', { GOOGLE_WALLET_ISSUER_ID: undefined }],
] as const)('a wrong setting stops the start: %s', ([message, wrong]) => {
  expect(() => configure({ ...env, ...wrong })).toThrow(message);
});
