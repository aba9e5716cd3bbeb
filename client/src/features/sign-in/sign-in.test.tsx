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
  fakeApi.on(accounts.signUp, () => ({}));
  const resend = fakeApi.on(accounts.resendSignUpCode, () => ({}));
  const confirm = fakeApi.on(accounts.confirmEmail, spendCode);
  await open(CHECKOUT);
  await follow('Create an account');
  await submit('Continue', { Name: 'Åsa', Email: email, Password: PASSWORD });
  await submit('Confirm', { Code: '654321' });
  expect(await screen.findByText(/The code is wrong/)).toBeVisible();
  await submit('Send the code again');
  await waitFor(() => expect(resend).toHaveBeenCalledTimes(1));

  fakeApi.network = 'losing_replies';
  await submit('Confirm', { Code: '123 456' });
  expect(await screen.findByText(/could not be reached/)).toBeVisible();
  fakeApi.network = 'up';
  await submit('Confirm');
  await waitFor(() => expect(currentHref()).toBe(CHECKOUT));
  expect(confirm.mock.lastCall?.[0].body).toMatchObject({ email, password: PASSWORD });
});

test('a forgotten password is replaced with a code to the typed address, which signs in', async () => {
  fakeApi.on(accounts.forgotPassword, () => ({}));
  fakeApi.on(accounts.resetPassword, spendCode);
  await open(CHECKOUT);
  await fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await follow('Forgot your password?');
  await submit('Send code');
  await submit('Save and sign in', { Code: '123456', 'New password': 'kort' });
  expect(await screen.findByText('Use at least 8 characters.')).toBeVisible();
  await submit('Save and sign in', { 'New password': PASSWORD });
  await waitFor(() => expect(currentHref()).toBe(CHECKOUT));
});

test('a mailed code signs in, and needs an address but no password', async () => {
  const request = fakeApi.on(accounts.requestSignInCode, () => ({}));
  fakeApi.on(accounts.signInByCode, spendCode);
  await open(CHECKOUT);
  await submit('Mail me a code instead', { Email: 'anna' });
  expect(await screen.findByText(/^Enter an email address/)).toBeVisible();
  await submit('Mail me a code instead', { Email: email });
  await submit('Sign in', { Code: '123456' });
  await waitFor(() => expect(currentHref()).toBe(CHECKOUT));
  expect(request).toHaveBeenCalledTimes(1);
});

test.each([
  ['Use anna@gmail.com', 'anna@gmail.com'],
  ['It is right as typed', 'anna@gmial.com'],
])('sign-up questions a likely slip, and "%s" mails %s', async (answer, mailed) => {
  const signUp = fakeApi.on(accounts.signUp, () => ({}));
  await open(CHECKOUT);
  await follow('Create an account');
  await submit('Continue', { Name: 'Anna', Email: 'anna@gmial.com', Password: PASSWORD });
  await submit(answer);
  await screen.findByLabelText('Code');
  expect(signUp.mock.calls.map(([{ body }]) => body.email)).toEqual([mailed]);
});
