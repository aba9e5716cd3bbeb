import { cancelPayment, confirmPayment, testPayment } from '@fishing-permits/domain/api/payments';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { addDays, swedishDay, swedishInstant } from '@fishing-permits/domain/swedish-time';
import {
  bodiesOf,
  buy,
  CHECKOUT,
  DAY_PERMIT,
  goTo,
  openCheckout,
  paidFor,
  press,
  SEASON_PERMIT,
  untilAt,
  write,
} from '@test/checkout';
import { fakeApi, goOnline } from '@test/device';
import { currentHref } from '@test/render';
import { IDS, sampleId, sampleLicense, sampleProfile } from '@test/samples';
import { act, screen, userEvent } from '@testing-library/react-native';
import { unfinishedPayment } from '@/data/unfinished-payment';

const TODAY = swedishDay(new Date());
const FRIDAY = addDays(TODAY, 4);

test('Buy again on a future permit keeps its start', async () => {
  const license = sampleLicense({
    validFrom: swedishInstant(FRIDAY).toISOString(),
    validTo: swedishInstant(addDays(FRIDAY, 1)).toISOString(),
  });
  const create = await openCheckout({
    licenses: [license],
    at: `${CHECKOUT}?productId=${license.productId}&fromLicenseId=${license.id}`,
  });
  await press(/^Buy for/);
  await screen.findByRole('button', { name: /^Pay / });
  expect(bodiesOf(create)).toMatchObject([{ startDate: FRIDAY }]);
});

test.each([
  ['tapped', SEASON_PERMIT],
  ['chosen in the form', DAY_PERMIT],
])(
  'after a decline of a dear permit that was %s, tapping another opens that one',
  async (_, first) => {
    await openCheckout({ at: '/' });
    fakeApi.on(confirmPayment, () => ({ status: 'declined', reason: 'card_declined' }));
    await goTo(`${CHECKOUT}?productId=${first.id}`);
    await userEvent.press(await screen.findByRole('radio', { name: /^Year/ }));
    await write('Holder name', 'Bo Ek');
    await buy();
    await screen.findByText(/card was declined/);

    await goTo('back');
    await goTo(`${CHECKOUT}?productId=${DAY_PERMIT.id}`);
    expect(await screen.findByRole('button', { name: 'Buy for 125,00 kr' })).toBeVisible();
    expect(screen.getByLabelText('Holder name')).toHaveDisplayValue('Bo Ek');
  },
);

test('a payment that a restored server does not know is never said to have cost nothing', async () => {
  await openCheckout();
  fakeApi.on(confirmPayment, () => Promise.reject(new Refusal('not_found')));
  await buy();
  expect(await screen.findByText(/check your bank before you pay again/)).toBeVisible();
  expect(screen.queryByText(/Nothing was charged/)).toBeNull();
});

describe('when the network is lost between paying and the confirmation', () => {
  async function payAndLoseNetwork(options) {
    const create = await openCheckout(options);
    if (options?.at) await goTo(CHECKOUT);
    fakeApi.on(testPayment, () => {
      fakeApi.network = 'down';
      return { needsApproval: false };
    });
    await write('Holder name', 'Bo Ek');
    await buy();
    await press('Cancel payment');
    await screen.findByText(/has not finished/);
    for (const route of [cancelPayment, confirmPayment]) fakeApi.on(route, () => paidFor('Bo Ek'));
    await goOnline();
    return create;
  }

  test('a purchase for someone else goes ahead, and the sheet tells of the earlier one', async () => {
    const create = await payAndLoseNetwork();
    await write('Holder name', 'Cia Ek');
    await press(/^Buy for/);
    expect(await screen.findByRole('button', { name: /^Pay / })).toBeVisible();
    expect(screen.getByText(/earlier payment went through.*Bo Ek/)).toBeVisible();
    expect(bodiesOf(create)).toMatchObject([{ holderName: 'Bo Ek' }, { holderName: 'Cia Ek' }]);
  });

  test('it goes ahead also while the bank has not answered about the earlier one', async () => {
    await payAndLoseNetwork();
    fakeApi.on(cancelPayment, () => ({ status: 'pending' }));
    await press(/^Buy for/);
    expect(await screen.findByText(/earlier payment.*still/i)).toBeVisible();
    await write('Holder name', 'Cia Ek');
    await press(/^Buy for/);
    expect(await screen.findByRole('button', { name: /^Pay / })).toBeVisible();
  });

  test('the same purchase again opens the license, and is not charged twice', async () => {
    const create = await payAndLoseNetwork();
    await press(/^Buy for/);
    await untilAt(`/licenses/${IDS.license}`);
    expect(create).toHaveBeenCalledTimes(1);
  });

  test('a purchase that repeats part of it stops, so that the buyer can decide', async () => {
    const create = await payAndLoseNetwork();
    await press('Add a person');
    await write('Name of person 2', 'Cia Ek');
    await press(/^Buy for/);
    expect(await screen.findByText(/earlier payment went through.*Bo Ek/)).toBeVisible();
    expect(create).toHaveBeenCalledTimes(1);
  });

  test('a new visit to Checkout tells of it, and starts afresh', async () => {
    await payAndLoseNetwork({ at: '/' });
    await goTo('back');
    await goTo(CHECKOUT);
    expect(await screen.findByText(/earlier payment went through.*Bo Ek/)).toBeVisible();
    expect(screen.getByLabelText('Holder name')).toHaveDisplayValue(sampleProfile().displayName);
    expect(currentHref()).toContain(CHECKOUT);
  });
});

test('a payment that version 0.1.0 left unfinished fills the form, and opens its license', async () => {
  const bank = Promise.withResolvers();
  fakeApi.on(confirmPayment, () => bank.promise);
  const line = { startHour: null, holderPhone: null, companions: [], answer: null };
  await openCheckout({
    before: () =>
      act(() =>
        unfinishedPayment.set({
          paymentId: sampleId(49),
          userId: sampleProfile().userId,
          areaId: IDS.area,
          purchase: { ...line, productId: DAY_PERMIT.id, startDate: FRIDAY, holderName: 'Bo Ek' },
        }),
      ),
  });
  expect(await screen.findByLabelText('Holder name')).toHaveDisplayValue('Bo Ek');
  bank.resolve(paidFor('Bo Ek'));
  await untilAt(`/licenses/${IDS.license}`);
});

test('a checkout whose reply was lost is asked for again under the same requestId', async () => {
  const create = await openCheckout();
  fakeApi.network = 'losing_replies';
  await press(/^Buy for/);
  await screen.findByText('Purchase needs a connection');
  await goOnline();
  await press(/^Buy for/);
  await press('Close');
  await press(/^Buy for/);
  await screen.findByRole('button', { name: /^Pay / });
  const [lost, repeated, next] = bodiesOf(create).map(({ requestId }) => requestId);
  expect(repeated).toBe(lost);
  expect(next).not.toBe(lost);
});
