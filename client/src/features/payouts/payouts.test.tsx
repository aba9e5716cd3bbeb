import { getSoldLicense } from '@fishing-permits/domain/api/issuing';
import {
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

async function open(path, changes = {}) {
  const payouts = {
    provider: 'stripe',
    status: 'active',
    offersSwish: true,
    takesSwish: true,
    paysOut: true,
    problems: [],
    ...changes,
  };
  const license = sampleLicense();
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
