import { deleteAccount } from '@fishing-permits/domain/api/accounts';
import { getSoldLicense, revokeSoldLicense } from '@fishing-permits/domain/api/issuing';
import { listLicenses } from '@fishing-permits/domain/api/licenses';
import { readPass, replacePassLink } from '@fishing-permits/domain/api/passes';
import { syncOwn } from '@fishing-permits/domain/api/sync';
import { formatCardNumber } from '@fishing-permits/domain/card-number';
import { addDays, DAY_MS, swedishDay } from '@fishing-permits/domain/swedish-time';
import { pino } from 'pino';
import sharp from 'sharp';
import { encode } from 'uqr';
import { afterEach, expect, test, vi } from 'vitest';
import { createSeller, createUser, createWater } from '../../../test/factories.ts';
import { buyAsGuest } from '../../../test/guests.ts';
import { openLink, tokenIn } from '../../../test/passes.ts';
import { buy, orderOf } from '../../../test/purchases.ts';
import { startServer } from '../../../test/server.ts';
import { json } from '../../db/columns.ts';
import { deriveKeys, newSecrets } from '../../keys.ts';
import { publishAreas } from '../catalogue/publish-areas.ts';

const logged: string[] = [];
const server = await startServer({ log: pino({}, { write: (line) => logged.push(line) }) });
const { context, db, guest } = server;
const { orgId, productId, admin, inspector } = await createSeller(server);

async function purchase(details: Partial<Parameters<typeof buy>[2]> = {}) {
  const buyer = await createUser(server);
  const license = await buy(server, buyer, { productId, ...details });
  const replace = async () =>
    (await buyer.api(replacePassLink, { params: { id: license.id } })).passUrl;
  return { buyer, license, passUrl: license.passUrl, replace };
}
const pageOf = async (url?: string, language?: string) =>
  (await openLink(server, url, language)).body;
const statusOf = async (url?: string) => (await openLink(server, url)).statusCode;
const read = (url?: string) => guest.api(readPass, { body: { token: tokenIn(url) } });

afterEach(() => {
  server.clock.set(new Date());
  vi.restoreAllMocks();
});

test('each holder of an order has a link, which shows that license and nothing of the buyer', async () => {
  const { buyer, license, passUrl } = await purchase({
    ...orderOf(server, productId, [productId]),
    holderPhone: '+46701740605',
  });
  const sibling = license.licenses[1]!;
  expect(passUrl).toMatch(/^http:\/\/127\.0\.0\.1:8080\/pass\/\w{40}$/);
  expect(await pageOf(sibling.passUrl)).toContain('Barn 1');

  const page = await pageOf(passUrl);
  for (const shown of ['Åsa Testsson', formatCardNumber(license.cardNumber), 'Högst två spön.'])
    expect(page).toContain(shown);
  expect(page).not.toContain('<script');
  const all = page + JSON.stringify(await read(passUrl));
  const ofBuyer = ['701740605', buyer.email, buyer.userId, license.orderId, license.paymentId];
  for (const hidden of [...ofBuyer, sibling.holderName, sibling.id, tokenIn(sibling.passUrl)])
    expect(all).not.toContain(hidden);
  await expect(server.as(tokenIn(passUrl)).api(listLicenses)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('the page’s picture is the license’s QR code', async () => {
  const { license, passUrl } = await purchase();
  const png = Buffer.from(/base64,([^"]+)/.exec(await pageOf(passUrl))![1]!, 'base64');
  const { data, size } = encode(license.qrCode, { ecc: 'M', border: 4 });
  const pixels = sharp(png).resize(size, size, { kernel: 'nearest' }).greyscale().raw();
  expect([...(await pixels.toBuffer())]).toEqual(data.flat().map((black) => (black ? 0 : 255)));
});

test('the buyer always gets the same link, and the seller never gets it', async () => {
  const { buyer, license, passUrl } = await purchase();
  expect((await buyer.api(listLicenses)).licenses).toMatchObject([{ passUrl }]);
  expect((await buyer.api(syncOwn)).licenses).toMatchObject([{ passUrl }]);

  const asSeller = [
    await admin.api(getSoldLicense, { params: { orgId, id: license.id } }),
    (await admin.send({ path: `/api/orgs/${orgId}/sales` })).json(),
    (
      await inspector.send({
        method: 'POST',
        path: '/api/verify-card',
        body: { code: license.qrCode },
      })
    ).json(),
    (
      await admin.send({ method: 'POST', path: `/api/licenses/${license.id}/refund`, body: {} })
    ).json(),
  ].map((reply) => JSON.stringify(reply));
  for (const reply of asSeller) {
    expect(reply).toContain('"status"');
    expect(reply).not.toMatch(/passUrl|passEdition|\/pass\//);
  }
  await expect(admin.api(replacePassLink, { params: { id: license.id } })).rejects.toMatchObject({
    code: 'not_found',
  });
  expect(await statusOf(passUrl)).toBe(200);
});

test('no cache, search engine, referrer or log gets the link, and opening it changes nothing', async () => {
  const { license, passUrl } = await purchase();
  const row = () => db.selectFrom('licenses').selectAll().where('id', '=', license.id).execute();
  const before = await row();
  for (const url of [passUrl, `${passUrl}/apple`, `${passUrl}/google`, `${passUrl}x`]) {
    expect((await openLink(server, url)).headers).toMatchObject({
      'cache-control': 'private, no-store',
      'x-robots-tag': 'noindex, nofollow',
      'referrer-policy': 'no-referrer',
    });
  }
  expect(await row()).toEqual(before);

  vi.spyOn(db, 'selectFrom').mockImplementation(() => {
    throw new Error('The database is down');
  });
  const failed = await openLink(server, passUrl);
  expect(failed.statusCode).toBe(500);
  expect(failed.body).toContain('This page cannot be shown right now');
  expect(logged.join()).toContain('request failed');
  expect(logged.join()).not.toContain(tokenIn(passUrl));
});

test('the page shows the state that the license is in', async () => {
  const startDate = addDays(swedishDay(server.clock.now()), 2);
  const { license, passUrl } = await purchase({ startDate });
  const stateAt = async (time: string, shiftMs = 0) => {
    server.clock.set(new Date(Date.parse(time) + shiftMs));
    return /class="badge.*?<\/svg>(\w+)/s.exec(await pageOf(passUrl))![1];
  };
  expect(await stateAt(license.validFrom, -DAY_MS)).toBe('Upcoming');
  expect(await stateAt(license.validFrom)).toBe('Active');
  expect(await pageOf(passUrl)).toContain('Add to Apple Wallet');
  expect(await stateAt(license.validTo)).toBe('Expired');

  await admin.api(revokeSoldLicense, {
    params: { orgId, id: license.id },
    body: { reason: 'Fel' },
  });
  expect(await stateAt(license.validFrom)).toBe('Revoked');
  expect(await pageOf(passUrl)).not.toContain('Wallet');
});

test('the page is in the reader’s language, with today’s rules, and a seller’s text stays text', async () => {
  const water = await createWater(server, orgId, {
    area: { name: '<b>Sjön</b>', translations: json({ de: { rules: 'Zwei Ruten.' } }) },
  });
  const { passUrl } = await purchase({ productId: water.productId, holderName: 'Bo "<i>"' });
  expect(await pageOf(passUrl, 'fr-FR,de;q=0.8,en;q=0.5')).toMatch(/lang="de".*Zwei Ruten\./s);
  expect(await pageOf(passUrl, 'fr')).toContain('<html lang="en"');
  expect(await pageOf(`${passUrl}?lang=sv`, 'de')).toContain('Kortnummer');

  await db.transaction().execute(async (trx) => {
    const rules = '<script>Ett spö</script>';
    await trx.updateTable('areas').set({ rules }).where('id', '=', water.areaId).execute();
    await publishAreas(trx, [water.areaId]);
  });
  const page = await pageOf(passUrl);
  expect(page).toMatch(/The rules have changed.*&lt;script&gt;Ett spö/s);
  expect(page).not.toMatch(/<(b|i|script)>/);
});

test('a link with any character changed shows nothing', async () => {
  const { passUrl = '' } = await purchase();
  for (let at = passUrl.length - 40; at < passUrl.length; at += 1) {
    const other = passUrl.slice(0, at) + (passUrl[at] === 'b' ? 'c' : 'b') + passUrl.slice(at + 1);
    expect(await statusOf(other)).toBe(404);
  }
  await expect(read(passUrl.slice(0, -1))).rejects.toMatchObject({ code: 'not_found' });
});

test('replacing a link ends each earlier one, and leaves the rest of the order alone', async () => {
  const { license, passUrl, replace } = await purchase(orderOf(server, productId, [productId]));
  const [second, third] = [await replace(), await replace()];
  const urls = [passUrl, second, third, license.licenses[1]!.passUrl];
  expect(await Promise.all(urls.map(statusOf))).toEqual([404, 404, 200, 200]);
  await expect(read(passUrl)).rejects.toMatchObject({ code: 'link_spent' });
  expect((await read(third)).pass).toMatchObject({ qrCode: license.qrCode });
});

test('a guest replaces a link of their own order, and of no other', async () => {
  const [own, other] = [await buyAsGuest(server, { productId }), await purchase()];
  const replace = ({ id }: { id: string }) => own.api(replacePassLink, { params: { id } });
  await expect(replace(other.license)).rejects.toMatchObject({ code: 'not_found' });
  const { passUrl } = await replace(own.license);
  const urls = [own.license.passUrl, passUrl, other.passUrl];
  expect(await Promise.all(urls.map(statusOf))).toEqual([404, 200, 200]);
  expect((await pageOf(passUrl)) + JSON.stringify(await read(passUrl))).not.toContain(own.token);
});

test('a link that was replaced after the backup works after a restore, and is never given out twice', async () => {
  const { license, replace } = await purchase();
  const lost = await replace();
  await db.updateTable('licenses').set({ passEdition: 0 }).where('id', '=', license.id).execute();
  expect(await statusOf(lost)).toBe(200);
  server.clock.advance(60_000);
  await replace();
  expect(await statusOf(lost)).toBe(404);
});

test('a link outlives a change of secret for as long as the old one is listed', async () => {
  const { keys } = context;
  const { passUrl } = await purchase();
  const { pass: next } = deriveKeys(newSecrets());
  context.keys = { ...keys, pass: [...next, ...keys.pass] };
  expect(await statusOf(passUrl)).toBe(200);
  context.keys = { ...keys, pass: next };
  await expect(read(passUrl)).rejects.toMatchObject({ code: 'not_found' });
  context.keys = keys;
});

test('deleting the account ends its links', async () => {
  const { buyer, passUrl } = await purchase();
  await buyer.api(deleteAccount);
  expect(await statusOf(passUrl)).toBe(404);
  await expect(read(passUrl)).rejects.toMatchObject({ code: 'link_spent' });
});
