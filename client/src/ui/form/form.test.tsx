import { Refusal } from '@fishing-permits/domain/api/refusal';
import { Unreachable } from '@fishing-permits/domain/api/unreachable';
import { day, email } from '@fishing-permits/domain/schemas/fields';
import { renderScreens } from '@test/render';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { number, object } from 'yup';
import { Screen } from '../screen';
import { FormDate } from './form-date';
import { FormNumber } from './form-number';
import { FormText } from './form-text';
import { parseOre } from './parse-number';
import { SubmitButton } from './submit-button';
import { useLeaveGuard } from './use-leave-guard';
import { useSchemaForm } from './use-schema-form';

const schema = object({ email, priceOre: number().min(300).required(), day });

async function renderForm(onSubmit) {
  function Form() {
    const defaultValues = { email: '', priceOre: null, day: '2027-02-10' };
    const form = useSchemaForm(schema, { defaultValues, onSubmit });
    useLeaveGuard(form.hasUnsavedChanges);
    return (
      <Screen title="Form" actions={<SubmitButton form={form} label="Save" />}>
        <FormText form={form} name="email" label="Email" />
        <FormNumber form={form} name="priceOre" kind="money" label="Price" />
        <FormDate form={form} name="day" label="Day" min="2027-02-05" />
      </Screen>
    );
  }
  await renderScreens({ index: () => <Screen title="Home" />, form: Form }, '/form');
}

const press = (name, role = 'button') => userEvent.press(screen.getByRole(role, { name }));

async function save(address, price) {
  await fireEvent.changeText(screen.getByLabelText('Email'), address);
  await fireEvent.changeText(screen.getByLabelText('Price'), price);
  await press('Save');
}

test('a form names each broken rule, then sends clean values', async () => {
  const onSubmit = jest.fn();
  await renderForm(onSubmit);
  await save('', '2,5');
  expect(await screen.findByText('Fill this in.')).toBeVisible();
  expect(screen.getByText('Enter 3,00 kr or more.')).toBeVisible();
  await save('asa@', 'free');
  expect(await screen.findByText('Enter a number.')).toBeVisible();
  expect(screen.getByText(/^Enter an email address/)).toBeVisible();

  await press('Day: 10 Feb 2027');
  expect(screen.getByRole('radio', { name: /^Thursday,? 4 February/ })).toBeDisabled();
  await press(/^Sunday,? 28 February/, 'radio');
  await save(' Asa@Example.com ', '1 250,50');
  expect(onSubmit.mock.calls).toEqual([
    [{ email: 'asa@example.com', priceOre: 125_050, day: '2027-02-28' }],
  ]);
  await press('Back');
  expect(await screen.findByText('Home')).toBeVisible();
});

test('a failed save is shown where it belongs, and nothing typed is lost unasked', async () => {
  const onSubmit = jest
    .fn()
    .mockRejectedValueOnce(new Refusal('invalid_input', { field: 'priceOre', reason: 'min' }))
    .mockRejectedValueOnce(new Unreachable());
  await renderForm(onSubmit);
  await save('asa@example.com', '125');
  expect(await screen.findByText('Enter 3,00 kr or more.')).toBeVisible();
  await press('Save');
  expect(await screen.findByText(/could not be reached/)).toBeVisible();

  await press('Back');
  await press('Cancel');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('125');
  await press('Back');
  await press('Discard');
  expect(await screen.findByText('Home')).toBeVisible();
});

test('a price is read as people write it, or not at all', () => {
  expect(['125', '125 kr', '125:-', '19.99', '1\u00a0250,5', ''].map(parseOre)).toEqual([
    12_500,
    12_500,
    12_500,
    1999,
    125_050,
    null,
  ]);
  expect(['1.250', '1.250,50', '1e3', '12 euro'].map(parseOre)).toEqual([NaN, NaN, NaN, NaN]);
});
