import { randomUUID } from 'node:crypto';
import { deleteAccount } from '@fishing-permits/domain/api/accounts';
import {
  listInspectionLogs,
  putInspectionLog,
  verifyCard,
} from '@fishing-permits/domain/api/inspection';
import { reissueLicense } from '@fishing-permits/domain/api/issuing';
import { refundLicense } from '@fishing-permits/domain/api/payments';
import { syncHeads, syncOrg } from '@fishing-permits/domain/api/sync';
import { readCode } from '@fishing-permits/domain/qr-code';
import { DAY_MS, HOUR_MS } from '@fishing-permits/domain/swedish-time';
import { judge } from '@fishing-permits/domain/verdict';
import * as fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { createLicense, createMember, createSeller, createUser } from '../../../test/factories.ts';
import { buy } from '../../../test/purchases.ts';
import { startServer } from '../../../test/server.ts';
import { reviseLicense, revokeLicense } from '../licenses/write-license.ts';

const server = await startServer();
const seller = await createSeller(server);
const other = await createSeller(server);
const { inspector, orgId } = seller;
const verify = (code: string, who = inspector) => who.api(verifyCard, { body: { code } });
const readLicense = (id: string) =>
  server.db.selectFrom('licenses').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

async function correct(id: string, changes: object) {
  const license = await readLicense(id);
  await server.db
    .transaction()
    .execute((trx) => reviseLicense(trx, server.context, license, changes));
  return readLicense(id);
}

/** Logs a check that a phone made offline, as Valid. */
function log(code: string, checkedAt: Date, more = {}) {
  const body = { orgId, code, result: 'valid' as const, wasOffline: true, ...more };
  return inspector.api(putInspectionLog, {
    params: { id: randomUUID() },
    body: { ...body, checkedAt: checkedAt.toISOString() },
  });
}

/** Gives the present moment, and lets a minute pass. */
function passMinute(): Date {
  const before = server.context.now();
  server.clock.advance(60_000);
  onTestFinished(() => server.clock.set(new Date()));
  return before;
}

/** What a phone that has just synced would say. */
async function judgeOffline(text: string, now: Date) {
  const { publicKeys } = await inspector.api(syncHeads);
  const { licenses } = await inspector.api(syncOrg, { params: { orgId }, query: { since: 0 } });
  const code = readCode(text)!;
  const record = licenses.find(({ cardNumber }) => cardNumber === code.cardNumber);
  return judge(code, { record, source: 'cache', orgIds: [orgId], publicKeys, now });
}

test('junk is unreadable, and the next code is judged as usual', async () => {
  const { qrCode, holderName } = await createLicense(server, seller, { holderPhone: '0701740605' });
  await expect(verify('WIFI:S:camping;;')).rejects.toMatchObject({
    status: 400,
    code: 'unreadable_code',
  });
  const verdict = await verify(qrCode!);
  expect(verdict).toMatchObject({ result: 'valid', license: { holderName, areaName: 'Testsjön' } });
  expect(JSON.stringify(verdict)).not.toMatch(/0701740605|codeHashes/);
});

test('a pending license is not found, and another seller’s shows no holder', async () => {
  const pending = await createLicense(server, seller, { status: 'pending' });
  const theirs = await createLicense(server, other);
  expect(await verify(pending.cardNumber)).toEqual({
    result: 'not_found',
    judgedAt: expect.any(String),
  });
  expect(await verify(theirs.cardNumber)).toEqual({
    result: 'wrong_org',
    judgedAt: expect.any(String),
  });

  const inBoth = await createMember(server, orgId, 'inspector');
  await server.db
    .insertInto('orgMemberships')
    .values({ userId: inBoth.userId, orgId: other.orgId, role: 'inspector' })
    .execute();
  expect((await verify(theirs.cardNumber, inBoth)).result).toBe('valid');
});

test('after a refund and a sync, every code ever shown reads Revoked', async () => {
  const bought = await buy(server, await createUser(server), { productId: seller.productId });
  const moved = await correct(bought.id, { validTo: '2099-01-01T00:00:00.000Z' });
  await seller.admin.api(refundLicense, { params: bought, body: {} });
  for (const code of [
    bought.qrCode,
    bought.qrPayload,
    moved.qrCode!,
    moved.qrPayload!,
    bought.cardNumber,
  ]) {
    expect([(await verify(code)).result, (await judgeOffline(code, new Date())).result]).toEqual([
      'revoked',
      'revoked',
    ]);
  }
});

test('online and offline verdicts agree', async () => {
  const situation = fc.record({
    startsInHours: fc.integer({ min: -60, max: 30 }),
    isOurs: fc.boolean(),
    change: fc.constantFrom('none', 'corrected', 'revoked'),
    form: fc.constantFrom('qrCode', 'qrPayload', 'cardNumber'),
    isAltered: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(situation, async ({ startsInHours, isOurs, change, form, isAltered }) => {
      // A phone does not hold other sellers' licenses, so only their proofs can be judged there.
      fc.pre(isOurs || form === 'qrCode');
      const at = (hours: number) =>
        new Date((Math.floor(Date.now() / HOUR_MS) + hours) * HOUR_MS).toISOString();
      const license = await createLicense(server, isOurs ? seller : other, {
        validFrom: at(startsInHours),
        validTo: at(startsInHours + 24),
      });
      if (change === 'corrected')
        await correct(license.id, { holderName: 'Rättat Namn', validTo: at(startsInHours + 48) });
      if (change === 'revoked')
        await server.db
          .transaction()
          .execute((trx) => revokeLicense(trx, license.id, server.context.now()));
      const code = isAltered ? license[form]!.replace('.1', '.2') : license[form]!;

      const { judgedAt, ...online } = await verify(code);
      expect(await judgeOffline(code, new Date(judgedAt))).toEqual(online);
    }),
    { numRuns: 50 },
  );
});

test('guessing numbers is cut off, while the inspector’s own licenses still verify', async () => {
  server.context.settings.rateLimits = true;
  onTestFinished(() => void (server.context.settings.rateLimits = false));
  const guesser = await createMember(server, orgId, 'inspector');
  for (let guess = 0; guess < 100; guess += 1) await verify(`0${10_000_000 + guess}`, guesser);

  for (const code of ['000000001', (await createLicense(server, other)).cardNumber]) {
    await expect(verify(code, guesser)).rejects.toMatchObject({ status: 429 });
  }
  expect((await verify((await createLicense(server, seller)).cardNumber, guesser)).result).toBe(
    'valid',
  );
});

test('a log arrives once, and keeps what the inspector saw beside the server’s view', async () => {
  const { id: licenseId, qrCode, cardNumber } = await createLicense(server, seller);
  await server.db
    .transaction()
    .execute((trx) => revokeLicense(trx, licenseId, server.context.now()));
  const checkedAt = server.context.now().toISOString();
  const body = {
    orgId,
    code: qrCode!,
    result: 'valid' as const,
    wasOffline: true,
    checkedAt,
    lat: 59,
    lon: 15,
    note: 'Vid bryggan',
  };
  const params = { id: randomUUID() };

  const [first, again] = await Promise.all(
    [1, 2].map(() => inspector.api(putInspectionLog, { params, body })),
  );
  expect(again).toEqual(first);
  await expect(
    seller.admin.api(putInspectionLog, { params, body: { ...body, note: 'Över' } }),
  ).rejects.toMatchObject({ status: 404 });
  await expect(
    other.inspector.api(putInspectionLog, { params: { id: randomUUID() }, body }),
  ).rejects.toMatchObject({ code: 'not_a_member' });

  const { logs } = await seller.admin.api(listInspectionLogs, { params: { orgId }, query: {} });
  expect(logs).toMatchObject([
    {
      cardNumber,
      result: 'valid',
      serverResult: 'revoked',
      note: 'Vid bryggan',
      inspectorName: 'Test inspector',
    },
  ]);
  expect((await judgeOffline(cardNumber, new Date())).license!.recentChecks).toEqual([
    { checkedAt, result: 'valid' },
  ]);
});

test('a number that could not be confirmed offline is logged with its own seller, and not held against its holder', async () => {
  const both = await createMember(server, orgId, 'inspector');
  await server.db
    .insertInto('orgMemberships')
    .values({ userId: both.userId, orgId: other.orgId, role: 'inspector' })
    .execute();
  const { cardNumber: code, validFrom: checkedAt } = await createLicense(server, other);
  const body = { orgId, code, checkedAt, result: 'not_found' as const, wasOffline: true };
  expect(await both.api(putInspectionLog, { params: { id: randomUUID() }, body })).toMatchObject({
    orgId: other.orgId,
    result: 'not_found',
  });
  expect((await verify(code, both)).license!.recentChecks).toEqual([
    { checkedAt, result: 'valid' },
  ]);
});

test('a late log is judged as its license stood at the check, through corrections and a refund', async () => {
  const bought = await buy(server, await createUser(server), { productId: seller.productId });
  const whileValid = passMinute();
  await correct(bought.id, { validFrom: new Date(Date.now() + HOUR_MS).toISOString() });
  const whileMoved = passMinute();
  await seller.admin.api(refundLicense, { params: bought, body: {} });
  const afterRefund = passMinute();

  for (const code of [bought.qrCode, bought.qrPayload, bought.cardNumber]) {
    const logs = await Promise.all(
      [whileValid, whileMoved, afterRefund].map((at) => log(code, at)),
    );
    expect(logs.map(({ serverResult }) => serverResult)).toEqual([
      'valid',
      'not_yet_valid',
      'revoked',
    ]);
  }
});

test('a check from before a reissue stays valid, and whoever got the old card keeps no phone number', async () => {
  const stranger = await createUser(server);
  const { id, cardNumber } = await createLicense(server, seller, {
    userId: stranger.userId,
    holderPhone: '0701740699',
  });
  await server.db
    .insertInto('issuedLicenses')
    .values({ licenseId: id, batchId: randomUUID() })
    .execute();
  const before = passMinute();
  await seller.admin.api(reissueLicense, {
    params: { orgId, id },
    body: { email: 'ny@example.com' },
  });
  expect((await log(cardNumber, before)).serverResult).toBe('valid');
  expect((await log(cardNumber, passMinute())).serverResult).toBe('revoked');
  expect((await stranger.send({ url: '/api/me/export' })).json().licenses).toMatchObject([
    { id, holderPhone: null },
  ]);
});

test('a log that is dated ahead takes the time of its arrival, says so, and is not held against the holder', async () => {
  const { cardNumber } = await createLicense(server, seller);
  const ahead = new Date(Date.now() + 3 * DAY_MS);
  const logged = await log(cardNumber, ahead, { result: 'expired' });
  expect(logged).toMatchObject({ serverResult: 'valid', misdatedAs: ahead.toISOString() });
  expect(Date.parse(logged.checkedAt)).toBeLessThanOrEqual(server.context.now().getTime());
  expect((await verify(cardNumber)).license!.recentChecks).toEqual([
    { checkedAt: logged.checkedAt, result: 'valid' },
  ]);
  expect((await log(cardNumber, new Date(Date.now() + 5000))).misdatedAs).toBeNull();
});

test('a check of a forged code is about somebody else, so the holder neither exports nor erases it', async () => {
  const holderName = 'Åsa Öberg';
  const angler = await createUser(server, { displayName: holderName });
  const { qrCode } = await buy(server, angler, { productId: seller.productId, holderName });
  const now = server.context.now();
  await log(qrCode, now, { lat: 58.1111, lon: 15, note: 'Trevlig' });
  const forged = { result: 'not_found', lat: 58.2222, lon: 15, note: 'Man i röd båt' };
  await log(qrCode.replace('.1', '.2'), now, forged);

  const exported = await angler.send({ url: '/api/me/export' });
  expect(exported.json().checksOfMyLicenses).toMatchObject([{ lat: 58.1111, note: 'Trevlig' }]);
  expect(exported.body).not.toMatch(/58\.2222|röd båt/);

  await angler.api(deleteAccount);
  const { logs } = await inspector.api(listInspectionLogs, { params: { orgId }, query: {} });
  expect(logs).toContainEqual(expect.objectContaining(forged));
  expect(logs).toContainEqual(expect.objectContaining({ note: 'Trevlig', lat: null }));
});

test('a reply tells the server’s time', async () => {
  passMinute();
  const { headers } = await inspector.send({ url: '/api/me' });
  expect(Date.parse(String(headers['server-time'])) - Date.now()).toBeGreaterThan(50_000);
});
