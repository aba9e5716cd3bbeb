import { createCheckout, getAvailability } from '@fishing-permits/domain/api/checkout';
import { requestGuestCode } from '@fishing-permits/domain/api/guests';
import { confirmPayment } from '@fishing-permits/domain/api/payments';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { addDays, swedishDay, swedishInstant } from '@fishing-permits/domain/swedish-time';
import {
  bodiesOf,
  CHECKOUT,
  DAY_PERMIT,
  goTo,
  openCheckout,
  ORDER_ID,
  paidFor,
  press,
  SEASON_PERMIT,
  untilAt,
  write,
} from '@test/checkout';
import { fakeApi } from '@test/device';
import { sampleId, sampleLicense, sampleProduct } from '@test/samples';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

const TODAY = swedishDay(new Date());
const TOMORROW = addDays(TODAY, 1);
const CHILD_PERMIT = sampleProduct({
  id: sampleId(61),
  name: 'Child',
  translations: {},
  priceOre: 4000,
});
const products = [DAY_PERMIT, CHILD_PERMIT, SEASON_PERMIT];
const untilSheet = () => screen.findByRole('button', { name: /^Pay / });

async function add(...names) {
  for (const name of names) {
    await press('Add a person');
    await fireEvent.changeText(screen.getAllByLabelText(/^Name of person/).at(-1), name);
  }
}

test('each person has their own permit, the party starts together, and the sheet says what is bought', async () => {
  const create = await openCheckout({ products });
  await add('Bo Ek', 'Someone Else', 'Cia Ek');
  await press('Remove person 3');
  await userEvent.press(screen.getAllByRole('button', { name: /^Permit: / })[1]);
  await userEvent.press(screen.getAllByRole('radio', { name: /^Child/ }).at(-1));
  await userEvent.press(screen.getByRole('checkbox', { name: 'Tomorrow' }));
  await press('Buy for 290,00 kr');
  await untilSheet();

  expect(bodiesOf(create)).toMatchObject([
    {
      startDate: TOMORROW,
      others: [
        { holderName: 'Bo Ek', startDate: TOMORROW, expectedPriceOre: 12_500 },
        { holderName: 'Cia Ek', startDate: TOMORROW, productId: CHILD_PERMIT.id },
      ],
    },
  ]);
  expect(screen.getAllByText('2 × 24-hour permit')).toHaveLength(2);

  fakeApi.on(confirmPayment, () => paidFor('Åsa Öberg', 'Bo Ek', 'Cia Ek'));
  await press('Apple Pay');
  await untilAt(`/orders/${ORDER_ID}`);
});

test('a purchase takes 30 people and no more', async () => {
  await openCheckout({ products: [DAY_PERMIT] });
  const button = await screen.findByRole('button', { name: 'Add a person' });
  for (let count = 1; count < 30; count += 1) await fireEvent.press(button);
  expect(await screen.findByText('One purchase takes up to 30 people.')).toBeVisible();
  expect(screen.queryByText('Add a person')).toBeNull();
}, 60_000);

test('someone bought for before is one tap, and is pointed out when already covered', async () => {
  const licenses = [
    sampleLicense({
      holderName: 'Cia Ek',
      productId: CHILD_PERMIT.id,
      validFrom: swedishInstant(TODAY).toISOString(),
      validTo: swedishInstant(TOMORROW).toISOString(),
    }),
  ];
  await openCheckout({ products, licenses });
  await press('Add a person');
  await userEvent.press(screen.getAllByRole('button', { name: 'Cia Ek' })[1]);
  expect(await screen.findByText(/^Cia Ek already has a license/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Buy for 165,00 kr' })).toBeVisible();

  await userEvent.press(screen.getByRole('checkbox', { name: 'Tomorrow' }));
  expect(screen.queryByText(/already has a license/)).toBeNull();
  await add('cia ek');
  expect(screen.getByText(/^cia ek is already in this purchase/)).toBeVisible();
});

test('the person for whom no permit is left is told so, before paying', async () => {
  fakeApi.on(getAvailability, () => ({ dailyQuota: 2, days: [] }));
  await openCheckout({ products: [sampleProduct({ dailyQuota: 2 })] });
  await screen.findByText(/^2 \w+ left/);
  await add('Bo Ek');
  expect(screen.queryByText(/^Sold out/)).toBeNull();
  await add('Cia Ek');
  expect(await screen.findByText(/^Sold out/)).toBeVisible();
});

test('a permit that others only hold is not called sold out, before or after trying to buy it', async () => {
  const days = [{ day: TODAY, placesLeft: 0, held: 1 }];
  fakeApi.on(getAvailability, () => ({ dailyQuota: 1, days }));
  await openCheckout({ products: [sampleProduct({ dailyQuota: 1 })] });
  expect(await screen.findByText(/come back within 10 minutes/)).toBeVisible();

  await userEvent.press(screen.getByRole('checkbox', { name: 'Tomorrow' }));
  expect(screen.queryByText(/come back/)).toBeNull();
  const refusal = new Refusal('sold_out', { field: 'startDate', reason: 'held' });
  fakeApi.on(createCheckout, () => Promise.reject(refusal));
  await press(/^Buy for/);
  expect(await screen.findByText(/come back within 10 minutes/)).toBeVisible();
  expect(screen.queryByText(/^Sold out/)).toBeNull();
});

test('what was typed is there when the buyer comes back', async () => {
  await openCheckout({ at: '/' });
  await goTo(CHECKOUT);
  await add('Bo Ek');
  await press(/^Buy for/);
  await press('Close');
  await goTo('back');
  await goTo(CHECKOUT);
  expect(await screen.findByLabelText('Name of person 2')).toHaveDisplayValue('Bo Ek');
});

describe('a guest', () => {
  async function fillIn(email) {
    const create = await openCheckout({ isGuest: true });
    await userEvent.press(await screen.findByText('Continue without an account'));
    await write('Holder name', 'Anna Ek');
    await write('Email', email);
    return create;
  }

  test('is asked about a mistyped address before paying, and pays with the order’s token', async () => {
    const create = await fillIn('anna@gmial.com');
    await press(/^Buy for/);
    expect(create).not.toHaveBeenCalled();
    await press(/anna@gmail\.com/);
    const confirm = fakeApi.on(confirmPayment, () => paidFor('Anna Ek'));
    await press('Google Pay');
    await untilAt(`/licenses/${sampleLicense().id}`);
    expect(bodiesOf(create)).toMatchObject([{ email: 'anna@gmail.com' }]);
    expect(confirm.mock.lastCall[0].token).toBe('order-token');
  });

  test('must give an address', async () => {
    const create = await fillIn('');
    await press(/^Buy for/);
    expect(await screen.findByText('Check the marked fields.')).toBeVisible();
    expect(create).not.toHaveBeenCalled();
  });

  test('enters a mailed code when the server asks for one, and only once', async () => {
    const accept = (await fillIn('anna@example.com')).getMockImplementation();
    const mail = fakeApi.on(requestGuestCode, () => ({}));
    fakeApi.on(createCheckout, (call) => {
      if (call.body.code === '123456') return accept(call);
      throw call.body.code
        ? new Refusal('wrong_code', { field: 'code' })
        : new Refusal('email_unconfirmed');
    });
    await press(/^Buy for/);
    await write('Code', '000000');
    await press('Confirm');
    expect(await screen.findByText(/code is wrong/)).toBeVisible();
    await write('Code', '123456');
    await press('Confirm');
    await untilSheet();

    await press('Close');
    await press(/^Buy for/);
    expect(await untilSheet()).toBeVisible();
    expect(bodiesOf(mail)).toEqual([{ email: 'anna@example.com' }]);
  });
});
