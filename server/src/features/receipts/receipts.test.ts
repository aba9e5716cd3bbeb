import { spawnSync } from 'node:child_process';
import { forgotPassword } from '@fishing-permits/domain/api/accounts';
import { refundLicense } from '@fishing-permits/domain/api/payments';
import { listReceipts } from '@fishing-permits/domain/api/receipts';
import { formatCardNumber } from '@fishing-permits/domain/card-number';
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import { expect, test } from 'vitest';
import { createLicense, createSeller, createUser } from '../../../test/factories.ts';
import { mailTo } from '../../../test/mailbox.ts';
import { buy } from '../../../test/purchases.ts';
import { startServer } from '../../../test/server.ts';
import type { Mail } from '../../providers/mail/mail-provider.ts';
import { measureBacklog } from '../health/measure-backlog.ts';
import { queueMail } from '../mail/queue-mail.ts';
import { pruneExpired } from '../sessions/prune-expired.ts';
import { deliverMail, purchaseMail } from './mail-jobs.ts';

const server = await startServer();
server.clock.set('2027-06-30T22:30:00Z');
const seller = await createSeller(server, { org: { orgNumber: '802000-0009' } });
const { productId } = seller;
const HOLDER = 'Áile Šiljá-Łukasz Ŋŧđ Ζωή Юлия';
const hasPoppler = spawnSync('pdftotext', ['-v']).status === 0;

async function receiptsOf(user: typeof seller.admin, id: string) {
  const { receipts } = await user.api(listReceipts, { params: { id }, query: { language: 'en' } });
  return receipts.map(({ title, lines, note }) => ({
    title,
    note,
    ...Object.fromEntries(lines.map(({ label, value }) => [label, value])),
  }));
}

test('a receipt keeps the seller and VAT of its sale, and a refund gets a credit note that cites it', async () => {
  const own = await createSeller(server, { org: { orgNumber: '802000-0017' } });
  const buyer = await createUser(server, { language: 'en' });
  const { id, cardNumber } = await buy(server, buyer, { productId: own.productId });
  await server.db
    .updateTable('organizations')
    .set({ name: 'Renamed', vatRate: 6 })
    .where('id', '=', own.orgId)
    .execute();
  await own.admin.api(refundLicense, { params: { id }, body: { amountOre: 2500 } });

  const shared = {
    Date: '2027-07-01',
    Seller: 'Testsjöns FVOF',
    'Organization number': '802000-0017',
    'VAT number': 'SE802000001701',
    'Fishing permit': 'Dygnskort, Testsjön',
    Buyer: 'Test Angler',
    Holder: 'Åsa Testsson',
    Period: 'Thu 1 Jul, 00:30 – Fri 2 Jul 2027, 00:30',
    note: null,
  };
  expect(await receiptsOf(buyer, id)).toEqual([
    {
      ...shared,
      title: `Receipt ${cardNumber}`,
      'Paid with': 'Card',
      'Excluding VAT': '100,00 kr',
      'VAT 25 %': '25,00 kr',
      Total: '125,00 kr',
    },
    {
      ...shared,
      title: `Credit note ${cardNumber}-1`,
      'Refers to receipt': cardNumber,
      'Excluding VAT': '-20,00 kr',
      'VAT 25 %': '-5,00 kr',
      Total: '-25,00 kr',
    },
  ]);
  const [creditNote] = await mailTo(server, buyer.email);
  expect(creditNote?.text).toContain(`Credit note ${cardNumber}-1`);
});

test('a seller who charges no VAT says why', async () => {
  const exempt = await createSeller(server, {
    org: { vatRate: 0, vatExemption: 'small_turnover' },
  });
  const buyer = await createUser(server);
  const [receipt] = await receiptsOf(
    buyer,
    (await buy(server, buyer, { productId: exempt.productId })).id,
  );
  expect(receipt?.note).toContain('18 kap. 4 §');
  expect(Object.keys(receipt ?? {}).join()).not.toContain('VAT');
});

test('a purchase sends one mail in the buyer’s language, even when its job runs twice', async () => {
  const buyer = await createUser(server, { language: 'sv' });
  const { id, cardNumber } = await buy(server, buyer, { productId });
  const mail = await mailTo(server, buyer.email);
  await purchaseMail.run(server.context, { licenseId: id });

  expect(await mailTo(server, buyer.email)).toEqual(mail);
  expect(mail).toMatchObject([{ fileNames: [`fiskekort-${cardNumber}.pdf`] }]);
  for (const line of [
    `Kortnummer: ${cardNumber}`,
    'Gäller till: fre 2 juli 2027, 00:30',
    'Totalt: 125,00 kr',
    'ingen rätt att fiska',
  ])
    expect(mail[0]?.text).toContain(line);
});

test('queued mail waits out a provider that is down, and can carry a permit', async () => {
  const { id: permitId } = await createLicense(server, seller);
  const message = { subject: 'Hej', paragraphs: ['Ett', null, 'Två'] };
  const queued = {
    to: 'guest@example.com',
    language: 'sv',
    letter: () => message,
    permitId,
  } as const;
  await server.db.transaction().execute((trx) => queueMail(server.context, trx, queued));
  const { id: mailId } = await server.db
    .selectFrom('queuedMail')
    .select('id')
    .where('recipient', '=', queued.to)
    .executeTakeFirstOrThrow();
  const sent: Mail[] = [];
  const deliver = (send: typeof server.context.mail.send) =>
    deliverMail.run({ ...server.context, mail: { send } }, { mailId });

  await expect(deliver(() => Promise.reject(new Error('down')))).rejects.toThrow('down');
  for (const _ of ['retry', 'repeat']) await deliver(async (mail) => (sent.push(mail), 'sent'));
  expect(sent).toMatchObject([{ to: queued.to, text: 'Ett\n\nTvå\n' }]);
  expect(String(await sent[0]?.attachments[0]?.render())).toMatch(/^%PDF/);
});

test('a receipt outlasts weeks of a provider that is down, and a code does not', async () => {
  const buyer = await createUser(server);
  await server.guest.api(forgotPassword, { body: { email: buyer.email } });
  await buy(server, buyer, { productId });
  await server.context.jobs.runWaiting(server.context, purchaseMail);

  const weeksLater = new Date(server.clock.now().getTime() + 29 * DAY_MS);
  await pruneExpired.run({ ...server.context, now: () => weeksLater }, {});
  expect(await mailTo(server, buyer.email)).toMatchObject([{ fileNames: [expect.any(String)] }]);
});

test('the backlog counts a receipt from the sale until it is sent', async () => {
  const countMail = async () => (await measureBacklog(server.context)).mail;
  await server.runJobs();
  await buy(server, await createUser(server), { productId });
  expect(await countMail()).toBe(1);
  await server.context.jobs.runWaiting(server.context, purchaseMail);
  expect(await countMail()).toBe(1);
  await server.runJobs();
  expect(await countMail()).toBe(0);
});

test('the PDF and receipts are for the owner and the seller’s admin only', async () => {
  const buyer = await createUser(server);
  const { id } = await buy(server, buyer, { productId });
  const callers = [
    buyer,
    seller.admin,
    seller.inspector,
    (await createSeller(server)).admin,
    server.guest,
  ];
  for (const part of ['pdf', 'receipts']) {
    const replies = await Promise.all(
      callers.map(({ send }) => send({ url: `/api/licenses/${id}/${part}` })),
    );
    expect(replies.map(({ statusCode }) => statusCode)).toEqual([200, 200, 404, 404, 401]);
  }
});

test.runIf(hasPoppler)('the PDF prints a name in several scripts', async () => {
  const buyer = await createUser(server);
  const { id } = await buy(server, buyer, { productId, holderName: 'محمد حسن 王小明' });
  const { rawPayload } = await buyer.send({ url: `/api/licenses/${id}/pdf` });
  const text = String(spawnSync('pdftotext', ['-', '-'], { input: rawPayload }).stdout);
  for (const part of ['محمد حسن', '王小明']) expect(text).toContain(part);
});

test.runIf(hasPoppler)(
  'the PDF prints the permit and its receipt, and names in other alphabets',
  async () => {
    const buyer = await createUser(server);
    const { id, cardNumber } = await buy(server, buyer, { productId, holderName: HOLDER });
    const { rawPayload } = await buyer.send({ url: `/api/licenses/${id}/pdf?language=en` });
    const text = String(spawnSync('pdftotext', ['-', '-'], { input: rawPayload }).stdout);
    for (const part of [
      HOLDER,
      formatCardNumber(cardNumber),
      'no right to fish',
      'Högst två spön.',
      '125,00 kr',
    ])
      expect(text).toContain(part);
  },
);
