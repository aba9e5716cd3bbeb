import { spawnSync } from 'node:child_process';
import { createCheckout } from '@fishing-permits/domain/api/checkout';
import { confirmPayment, refundLicense } from '@fishing-permits/domain/api/payments';
import { listReceipts } from '@fishing-permits/domain/api/receipts';
import { syncOwn } from '@fishing-permits/domain/api/sync';
import { receiptsOf } from '@fishing-permits/domain/receipt';
import { expect, test } from 'vitest';
import { createSeller, createUser, createWater } from '../../../test/factories.ts';
import { mailTo } from '../../../test/mailbox.ts';
import { orderOf } from '../../../test/purchases.ts';
import { startServerOnStripe } from '../../../test/stripe/server.ts';

const { server, stripe, deliverEvents } = await startServerOnStripe();
server.clock.set('2027-07-01T08:00:00Z');
const seller = await createSeller(server);
const productAt = async (priceOre: number) =>
  (await createWater(server, seller.orgId, { product: { priceOre } })).productId;
const [youth, child] = [await productAt(4002), await productAt(0)];

async function buyFor(others: string[], method = 'pm_card_visa') {
  const parent = await createUser(server, { displayName: 'Petra Parent', language: 'en' });
  const body = orderOf(server, seller.productId, others);
  const { paymentId, sheet } = await parent.api(createCheckout, { body });
  const intentId = sheet!.clientSecret.split('_secret')[0]!;
  stripe.pay(intentId, method);
  const { licenses = [] } = await parent.api(confirmPayment, { body: { paymentId } });
  const readReceipts = async ({ id } = licenses[0]!) =>
    (await parent.api(listReceipts, { params: { id }, query: { language: 'en' } })).receipts;
  return { parent, licenses, intentId, readReceipts };
}

const valuesOf = ({ lines }: { lines: { label: string; value: string }[] }, label: string) =>
  lines.filter((line) => line.label === label).map(({ value }) => value);

test('an order has one receipt, which names the buyer, each period and the way of paying', async () => {
  const { licenses, readReceipts } = await buyFor([youth, child], 'pm_swish');
  const [receipt, ...others] = await readReceipts();

  expect([receipt!.number, others]).toEqual([licenses[0]!.cardNumber, []]);
  expect(await readReceipts(licenses[2])).toEqual([receipt]);
  const labels = ['Buyer', 'Paid with', 'Holder', 'Amount', 'VAT 25 %', 'Total'];
  expect(labels.map((label) => valuesOf(receipt!, label))).toEqual([
    ['Petra Parent'],
    ['Swish'],
    ['Åsa Testsson', 'Barn 1', 'Barn 2'],
    ['125,00 kr', '40,02 kr', '0,00 kr'],
    ['33,00 kr'],
    ['165,02 kr'],
  ]);
  expect(valuesOf(receipt!, 'Period')[1]).toBe('Thu 1 Jul, 10:00 – Fri 2 Jul 2027, 10:00');
});

test('the one mail has each holder’s link, one receipt and one PDF', async () => {
  const { parent, licenses } = await buyFor([youth, child]);
  const [mail, ...others] = await mailTo(server, parent.email);

  expect([mail!.subject, mail!.fileNames.length, others]).toEqual([
    `Your 3 fishing permits for Testsjön: ${licenses[0]!.cardNumber}`,
    1,
    [],
  ]);
  expect(mail!.text.match(/http\S+/g)).toEqual(licenses.map(({ passUrl }) => passUrl));
  expect(mail!.text.match(/^(Total|Paid with): .*/gm)).toEqual([
    'Paid with: Card',
    'Total: 165,02 kr',
  ]);
});

test('each refund gets one credit note and one mail, however many lines it covers', async () => {
  const { parent, licenses, intentId, readReceipts } = await buyFor([youth, youth]);
  await seller.admin.api(refundLicense, { params: licenses[1]!, body: {} });
  stripe.refund(intentId);
  await deliverEvents();

  const number = licenses[0]!.cardNumber;
  const [, ...notes] = await readReceipts();
  expect(
    notes.map((note) => [note.number, valuesOf(note, 'Holder'), ...valuesOf(note, 'Total')]),
  ).toEqual([
    [`${number}-1`, ['Barn 1'], '-40,02 kr'],
    [`${number}-2`, ['Åsa Testsson', 'Barn 2'], '-165,02 kr'],
  ]);
  const mails = await mailTo(server, parent.email);
  expect(mails.filter(({ subject }) => subject.startsWith('Refund'))).toHaveLength(2);
});

test('the licenses that a device syncs give the same receipts with no connection', async () => {
  const { parent, licenses, readReceipts } = await buyFor([youth]);
  await seller.admin.api(refundLicense, { params: licenses[0]!, body: { amountOre: 2000 } });

  const onDevice = receiptsOf((await parent.api(syncOwn)).licenses.toReversed(), 'en');
  expect(onDevice.map(({ sections }) => sections.flat())).toEqual(
    (await readReceipts()).map(({ lines }) => lines),
  );
});

test.runIf(spawnSync('pdftotext', ['-v']).status === 0)(
  'the receipt for 30 permits runs over several pages with each value beside its label',
  async () => {
    const { parent, licenses } = await buyFor(Array(29).fill(youth));
    const { rawPayload } = await parent.send({
      url: `/api/licenses/${licenses[0]!.id}/pdf?language=en`,
    });
    const text = String(
      spawnSync('pdftotext', ['-layout', '-', '-'], { input: rawPayload }).stdout,
    );
    expect(text.match(/Holder +Barn \d+\s+Period +Thu 1 Jul.*\s+Amount +40,02/g)).toHaveLength(29);
  },
);
