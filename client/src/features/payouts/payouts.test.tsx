import { getSoldLicense } from '@fishing-permits/domain/api/issuing';
import {
  assignRefund,
  listOwnDebts,
  recordRepayment,
  refundLicense,
  retryDebt,
} from '@fishing-permits/domain/api/payments';
import { getPayouts } from '@fishing-permits/domain/api/payouts';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { fakeApi, seedDevice } from '@test/device';
import { renderScreens } from '@test/render';
import { IDS, sampleId, sampleLicense, sampleMember, sampleProfile } from '@test/samples';
import { screen, userEvent } from '@testing-library/react-native';
import { SoldLicenseScreen } from '@/features/issuing/sold-license-screen';
import { LicensesScreen } from '@/features/licenses/licenses-screen';
import { PayoutsScreen } from './payouts-screen';

const DEBT = {
  kind: 'failed_refund',
  reference: 'pi_1',
  paymentId: sampleId(50),
  licenseId: IDS.license,
  amountOre: 12_500,
  happenedAt: '2027-06-01T10:00:00Z',
  cardNumber: '123456789',
  holderName: 'Åsa Lind',
  buyerEmail: 'asa@example.com',
  retryAt: null,
};
const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const shows = async (text) => expect(await screen.findByText(text)).toBeVisible();

async function open(path, changes = {}, order = {}) {
  const payouts = {
    provider: 'stripe',
    status: 'active',
    offersSwish: true,
    takesSwish: true,
    paysOut: true,
    problems: [],
    ...changes,
  };
  const sold = sampleLicense({ paymentRef: DEBT.paymentId });
  const orderLines = [{ ...sold, leftOre: 12_500 }, ...(order.others ?? [])];
  const license = { ...sold, orderLines, unassignedRefunds: order.unassignedRefunds ?? [] };
  await seedDevice({ signedInAs: sampleMember('admin') });
  fakeApi.on(getPayouts, () => payouts);
  fakeApi.on(getSoldLicense, () => license);
  await renderScreens(
    { 'orgs/[orgId]/payouts': PayoutsScreen, 'orgs/[orgId]/licenses/[id]': SoldLicenseScreen },
    `/orgs/${IDS.org}/${path}`,
  );
  return { payouts, license };
}

async function typeAmount(text) {
  await userEvent.clear(screen.getByLabelText(/^Amount/));
  await userEvent.type(screen.getByLabelText(/^Amount/), text);
}

test('a debt stays listed when another try fails, and goes once it is recorded as paid', async () => {
  const { payouts } = await open('payouts', { problems: [DEBT] });
  fakeApi.on(retryDebt, () => {
    throw new Refusal('refund_failed');
  });
  const record = fakeApi.on(recordRepayment, () => ((payouts.problems = []), {}));
  await press('Try again');
  await shows(/no money was sent/);
  await shows('asa@example.com');

  for (const name of ['Paid another way', 'Record as paid']) await press(name);
  await shows('Recorded as paid');
  expect(record.mock.lastCall[0]).toMatchObject({
    params: { id: DEBT.paymentId },
    body: { amountOre: 12_500 },
  });
  expect(screen.queryByText('Åsa Lind')).toBeNull();
});

test('a disconnected seller is offered a new account', async () => {
  await open('payouts', { status: 'disconnected' });
  expect(await screen.findByRole('button', { name: 'Connect payout account' })).toBeVisible();
});

test('a license whose refund waits says so, and offers no second refund', async () => {
  await open(`licenses/${IDS.license}`, { problems: [{ ...DEBT, kind: 'waiting_refund' }] });
  await shows(/waits until your balance/);
  expect(screen.queryByText(/^(Refund|Try again)$/)).toBeNull();
});

test('after a lost reply, another amount is not claimed as refunded, and the sheet shows what is left', async () => {
  const { license } = await open(`licenses/${IDS.license}`);
  const refund = fakeApi.on(refundLicense, ({ body }) => {
    if (body.expectedLeftOre === 10_500)
      return { status: 'revoked', refundedOre: 2000, isWaiting: true };
    if (license.refundedOre > 0) throw new Refusal('request_changed');
    license.refundedOre = body.amountOre;
    throw new Refusal('payment_unavailable');
  });
  await press('Refund');
  await typeAmount('20');
  await press('Refund 20,00 kr');
  await shows(/cannot be reached/);
  await typeAmount('125');
  await press('Refund 125,00 kr');
  await shows(/Another refund was made/);
  await shows(/^105,00 kr of 125,00 kr/);

  await typeAmount('105');
  await press('Refund 105,00 kr');
  await shows(/105,00 kr is sent when your balance/);
  const [first, second, third] = refund.mock.calls.map(([{ body }]) => body.requestId);
  expect([second === first, third === first]).toEqual([true, false]);
});

test('a buyer with no license sees what they are owed', async () => {
  await seedDevice({ signedInAs: sampleProfile() });
  fakeApi.on(listOwnDebts, () => ({ debts: [{ ...DEBT, licenseId: null, sellerName: 'FVOF' }] }));
  await renderScreens({ index: LicensesScreen });
  await shows('FVOF owes you 125,00 kr');
});

const childLine = (number, holderName) => ({
  ...sampleLicense({ id: sampleId(number), holderName, pricePaidOre: 4000 }),
  leftOre: 4000,
});

test('a refund from Stripe’s dashboard leads from Payouts to the licenses that it may be for', async () => {
  const refund = { reference: 're_1', amountOre: 6000, happenedAt: DEBT.happenedAt };
  const others = [childLine(61, 'Bo Lind'), childLine(62, 'Mia Lind')];
  const { license } = await open(
    'payouts',
    { problems: [{ ...DEBT, ...refund, kind: 'unassigned_refund' }] },
    { others, unassignedRefunds: [refund] },
  );
  const assign = fakeApi.on(assignRefund, () => ((license.unassignedRefunds = []), {}));
  await shows('No disputes');
  await userEvent.press(screen.getByText('Refunded in Stripe’s dashboard'));
  await shows(/3 permits in one payment of 205,00/);
  expect(screen.queryByRole('button', { name: 'Refund' })).toBeNull();

  await press('Choose licenses');
  const pick = (name) => userEvent.press(screen.getByRole('checkbox', { name }));
  await pick(/Mia Lind/);
  await shows(/20,00\skr is left/);
  expect(screen.getByRole('button', { name: 'Assign' })).toBeDisabled();
  await pick(/Bo Lind/);
  await shows(/40,00\skr back, and is revoked/);
  await shows(/20,00\skr back, and stays valid/);
  await press('Assign');

  await shows('The refund is assigned');
  expect(assign.mock.calls[0][0].body).toEqual({
    reference: 're_1',
    licenseIds: [sampleId(62), sampleId(61)],
  });
  expect(await screen.findByRole('button', { name: 'Refund' })).toBeVisible();
});
