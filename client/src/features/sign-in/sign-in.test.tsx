import * as accounts from '@fishing-permits/domain/api/accounts';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { fakeApi, PASSWORD, server } from '@test/device';
import { currentHref, renderScreens } from '@test/render';
import { sampleProfile } from '@test/samples';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ResetPasswordScreen } from './reset-password-screen';
import { SignInScreen } from './sign-in-screen';
import { SignUpScreen } from './sign-up-screen';

const profile = sampleProfile();
const { email } = profile;
const CHECKOUT = '/checkout?productId=7';

const open = (next: string) =>
  renderScreens(
    {
      'sign-in': SignInScreen,
      'sign-up': SignUpScreen,
      'reset-password': ResetPasswordScreen,
      account: () => null,
      checkout: () => null,
    },
    `/sign-in?next=${encodeURIComponent(next)}`,
  );
const follow = async (label: string) => fireEvent.press(await screen.findByText(label));

async function submit(name: string, fields: Record<string, string> = {}) {
  for (const [label, text] of Object.entries(fields))
    await fireEvent.changeText(await screen.findByLabelText(label), text);
  await fireEvent.press(await screen.findByRole('button', { name }));
}

/** The code 123456 works once. */
function spendCode({ body }: { body: { code: string } }) {
  if (body.code !== '123456' || server.profiles.length > 0)
    throw new Refusal('wrong_code', { field: 'code' });
  server.profiles.push(profile);
  server.sessions.set('by-code', profile.userId);
  return { token: 'by-code', hasPassword: true };
}

test('sign-in offers Try again while the server is unreachable, and then goes on to next', async () => {
  server.profiles.push(profile);
  fakeApi.network = 'down';
  await open(CHECKOUT);
  await submit('Sign in', { Email: email, Password: PASSWORD });
  await screen.findByRole('button', { name: 'Try again' });
  fakeApi.network = 'up';
  await submit('Try again');
  await waitFor(() => expect(currentHref()).toBe(CHECKOUT));
});

test.each(['https://example.com', '//example.com', '/\\example.com', '/sign-in'])(
  'next=%s leads to Account',
  async (next) => {
    server.profiles.push(profile);
    await open(next);
    await submit('Sign in', { Email: email, Password: PASSWORD });
    await waitFor(() => expect(currentHref()).toBe('/account'));
  },
);

test('sign-up sends the password with the code, and survives a wrong code and a lost reply', async () => {
  const signUp = fakeApi.on(accounts.signUp, () => ({}));
  const confirm = fakeApi.on(accounts.confirmEmail, spendCode);
  await open(CHECKOUT);
  await follow('Create an account');
  await submit('Continue', { Name: 'Åsa', Email: email, Password: PASSWORD });
  await submit('Confirm', { Code: '654321' });
  expect(await screen.findByText(/The code is wrong/)).toBeVisible();
  await submit('Send the code again');
  await waitFor(() => expect(signUp).toHaveBeenCalledTimes(2));

  fakeApi.network = 'losing_replies';
  await submit('Confirm', { Code: '123 456' });
  expect(await screen.findByText(/could not be reached/)).toBeVisible();
  fakeApi.network = 'up';
  await submit('Confirm');
  await waitFor(() => expect(currentHref()).toBe(CHECKOUT));
  expect(confirm.mock.lastCall?.[0].body).toMatchObject({ email, password: PASSWORD });
});

test('a forgotten password is replaced with a code, which signs in', async () => {
  fakeApi.on(accounts.forgotPassword, () => ({}));
  fakeApi.on(accounts.resetPassword, spendCode);
  await open(CHECKOUT);
  await follow('Forgot your password?');
  await submit('Send code', { Email: email });
  await submit('Save and sign in', { Code: '123456', 'New password': 'kort' });
  expect(await screen.findByText('Use at least 8 characters.')).toBeVisible();
  await submit('Save and sign in', { 'New password': PASSWORD });
  await waitFor(() => expect(currentHref()).toBe(CHECKOUT));
});
