import { deleteAccount } from '@fishing-permits/domain/api/accounts';
import { readDemoSms } from '@fishing-permits/domain/api/demo';
import { replacePassLink } from '@fishing-permits/domain/api/passes';
import { confirmPayment } from '@fishing-permits/domain/api/payments';
import { LANGUAGES } from '@fishing-permits/domain/languages';
import { afterEach, expect, test } from 'vitest';
import { startElks } from '../../../test/elks-stand-in.ts';
import { createSeller, createUser, createWater } from '../../../test/factories.ts';
import { buy, orderOf } from '../../../test/purchases.ts';
import { startServer } from '../../../test/server.ts';
import { openOptionalProviders, optionalEnvironment } from '../../cli/optional-providers.ts';
import { createLog } from '../../log.ts';
import { sendSms } from './send-sms.ts';

const server = await startServer({ log: createLog('silent') });
const { context } = server;
const demoSms = context.sms;
const elks = await startElks(server.clock.now);
const sms = openOptionalProviders(optionalEnvironment.validateSync(elks.env)).sms!;
context.sms = sms;
const { orgId, productId } = await createSeller(server);
const free = await createWater(server, orgId, { product: { priceOre: 0 } });
const buyer = await createUser(server);

let lastNumber = 46_701_740_605;
const newNumber = () => `+${(lastNumber += 1)}`;
const send = ({ id }: { id: string }) => sendSms.run(context, { licenseId: id });

/** One order, with a line for each phone number. */
async function buyFor([holderPhone, ...phones]: string[], first = productId, other = productId) {
  const order = orderOf(
    server,
    first,
    phones.map(() => other),
  );
  const others = order.others.map((line, index) => ({ ...line, holderPhone: phones[index] }));
  return (await buy(server, buyer, { ...order, holderPhone, others })).licenses;
}

afterEach(async () => {
  context.sms = sms;
  context.settings.rateLimits = false;
  await server.runJobs();
});

test.for(LANGUAGES)(
  'a holder gets the card number and link once, in one segment (%s)',
  async (language) => {
    const to = newNumber();
    const reader = await createUser(server, { language });
    const license = await buy(server, reader, {
      productId,
      holderName: 'Łukasz 🎣',
      holderPhone: to.replace('+46', '0'),
    });
    await reader.api(confirmPayment, { body: { paymentId: license.paymentId } });
    await server.runJobs();
    await send(license);

    expect(elks.sentTo(to)).toMatchObject([{ from: 'Fiskekort', dontlog: 'message' }]);
    const { message = '' } = elks.sentTo(to)[0]!;
    expect(message.replaceAll(' ', '')).toContain(license.cardNumber);
    expect(message.endsWith(` ${license.passUrl}`)).toBe(true);
    expect(message, 'only the GSM alphabet').toMatch(/^[\w .,:/åäöüß]+$/i);
    const withLongAddress = message.replace(context.settings.publicUrl, 'x'.repeat(50));
    expect(withLongAddress.length).toBeLessThanOrEqual(160);
  },
);

test('each holder gets their own link', async () => {
  const numbers = [newNumber(), '+4915123456789'];
  const licenses = await buyFor(numbers);
  await server.runJobs();
  expect(
    numbers.map((to) => elks.sentTo(to).map(({ message }) => message!.split(' ').at(-1))),
  ).toEqual(licenses.map(({ passUrl }) => [passUrl]));
});

test.for([
  ['a premium-rate number', '+469001234567'],
  ['a landline', '+46812345678'],
  ['a country that is not listed', '+2348021234567'],
  ['no real number', '+46123456'],
])('nothing is sent to %s', async ([, to = '']) => {
  await buyFor([to]);
  await server.runJobs();
  expect(elks.sentTo(to)).toEqual([]);
});

test('a message that waits is dropped when the buyer replaces the link, as after a wrong number', async () => {
  const to = newNumber();
  const [license] = await buyFor([to]);
  await buyer.api(replacePassLink, { params: license! });
  await server.runJobs();
  expect(elks.sentTo(to)).toEqual([]);
});

test('a free order sends nothing, and a cheap one no more than it paid for', async () => {
  const cheap = await createWater(server, orgId, { product: { priceOre: 2000 } });
  const [unpaid, paid] = [newNumber(), newNumber()];
  await buyFor([unpaid], free.productId);
  await buyFor(Array(5).fill(paid), cheap.productId, free.productId);
  await server.runJobs();
  expect([unpaid, paid].map((to) => elks.sentTo(to).length)).toEqual([0, 2]);
});

test('a day has a limit for each number, for foreign numbers and in all', async () => {
  context.sms = { ...sms, mostADay: 14 };
  const [same, other, foreign] = [newNumber(), newNumber(), '+4740612345'];
  const numbers = [...Array(11).fill(same), ...Array(4).fill(foreign), other, other];
  const licenses = await buyFor(numbers);
  context.settings.rateLimits = true;
  for (const license of licenses) await send(license);
  expect([same, foreign, other].map((to) => elks.sentTo(to).length)).toEqual([10, 3, 1]);
});

test.for(['refuse', 'lose_request', 'lose_reply'] as const)(
  'after the fault %s, a retry leaves each holder at one number with one message',
  async (fault) => {
    const to = newNumber();
    const licenses = await buyFor([to, to]);
    await send(licenses[0]!);
    elks.faults.push(fault);
    await expect(send(licenses[1]!)).rejects.toThrow(/^46elks: \w+$/);
    await send(licenses[1]!);
    await send(licenses[1]!);
    expect(elks.sentTo(to).map(({ message }) => message!.split(' ').at(-1))).toEqual(
      licenses.map(({ passUrl }) => passUrl),
    );
  },
);

test('without a provider nothing waits to be sent', async () => {
  const to = newNumber();
  context.sms = undefined;
  await buyFor([to]);
  context.sms = sms;
  await server.runJobs();
  expect(elks.sentTo(to)).toEqual([]);
});

test('the demo shows a number’s messages until their buyer’s account is deleted', async () => {
  context.sms = demoSms;
  const leaver = await createUser(server);
  const { passUrl = '' } = await buy(server, leaver, { productId, holderPhone: '+46701740699' });
  const read = () => server.guest.api(readDemoSms, { query: { to: '070-174 06 99' } });
  expect((await read()).messages).toMatchObject([{ text: expect.stringContaining(passUrl) }]);
  await leaver.api(deleteAccount);
  expect((await read()).messages).toEqual([]);
});
