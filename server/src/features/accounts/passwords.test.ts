import * as accounts from '@fishing-permits/domain/api/accounts';
import { getMe, signIn, signOut } from '@fishing-permits/domain/api/session';
import { describe, expect, test } from 'vitest';
import { createUser } from '../../../test/factories.ts';
import { latestCode, mailTo } from '../../../test/mailbox.ts';
import { startServer } from '../../../test/server.ts';
import { hashPassword } from '../sessions/passwords.ts';

const server = await startServer();
server.context.settings.rateLimits = true;
const { api } = server.guest;

const [OLD, NEW] = ['det gamla lösenordet', 'det nya lösenordet'];
const passwordHash = await hashPassword(OLD);
const createAccount = () => createUser(server, { passwordHash, language: 'en' });

/** The address is only written on the injected request. Nothing is sent to it. */
async function postFrom(remoteAddress: string, path: string, body: object) {
  return (await server.guest.send({ method: 'POST', url: `/api${path}`, remoteAddress, body }))
    .statusCode;
}

test('a mailed code sets a new password, once, and ends every session', async () => {
  const user = await createAccount();
  const { email } = user;
  await api(accounts.forgotPassword, { body: { email } });
  const body = { email, code: await latestCode(server, email), password: NEW };
  const { token } = await api(accounts.resetPassword, { body });

  expect(await server.as(token).api(getMe)).toMatchObject({ email });
  await expect(user.api(getMe)).rejects.toMatchObject({ status: 401, reason: undefined });
  await expect(api(signIn, { body: { email, password: OLD } })).rejects.toMatchObject({
    status: 401,
  });
  await expect(api(signIn, { body: { email, password: NEW } })).resolves.toHaveProperty('token');
  await expect(api(accounts.resetPassword, { body })).rejects.toMatchObject({ code: 'wrong_code' });
});

test('a mailed code signs in, once, and leaves the password and other sessions alone', async () => {
  const user = await createAccount();
  const { email } = user;
  await api(accounts.requestSignInCode, { body: { email } });
  const body = { email, code: await latestCode(server, email) };
  await expect(
    api(accounts.resetPassword, { body: { ...body, password: NEW } }),
  ).rejects.toMatchObject({ code: 'wrong_code' });
  const { token } = await api(accounts.signInByCode, { body });

  for (const session of [server.as(token), user])
    expect(await session.api(getMe)).toMatchObject({ email });
  await expect(api(signIn, { body: { email, password: OLD } })).resolves.toHaveProperty('token');
  await expect(api(accounts.signInByCode, { body })).rejects.toMatchObject({ code: 'wrong_code' });
});

test('a mail tells of a password that was changed or reset, and none of a refused change', async () => {
  const { email, api: own } = await createAccount();
  const notices = async () =>
    (await mailTo(server, email)).filter(({ subject }) => subject === 'Your password was changed');
  const change = () =>
    own(accounts.changePassword, { body: { currentPassword: OLD, password: NEW } });

  await change();
  await expect(change()).rejects.toMatchObject({ code: 'wrong_password' });
  expect(await notices()).toMatchObject([{ text: expect.stringContaining('/reset-password') }]);

  await api(accounts.forgotPassword, { body: { email } });
  const code = await latestCode(server, email);
  await api(accounts.resetPassword, { body: { email, code, password: OLD } });
  expect(await notices()).toHaveLength(2);
});

test('a code that was mailed for one thing does no other', async () => {
  const email = 'purpose@example.com';
  await api(accounts.signUp, { body: { email, password: OLD, displayName: 'Åsa' } });
  const code = await latestCode(server, email);
  await createUser(server, { email });
  await expect(
    api(accounts.resetPassword, { body: { email, code, password: NEW } }),
  ).rejects.toMatchObject({ code: 'wrong_code' });
});

test('no reply tells an address with an account from one without', async () => {
  async function repliesFor(email: string) {
    const replies = [];
    for (const path of [
      'sign-in',
      'sign-up',
      'sign-in',
      'confirm-email',
      'sign-up-codes',
      'sign-in-codes',
      'sign-in-by-code',
      'forgot-password',
      'reset-password',
    ]) {
      const body = { email, password: NEW, displayName: 'Någon', code: '000000' };
      const reply = await server.guest.send({ method: 'POST', url: `/api/${path}`, body });
      replies.push([reply.statusCode, reply.body]);
    }
    return replies;
  }
  expect(await repliesFor((await createAccount()).email)).toEqual(
    await repliesFor('nobody@example.com'),
  );
  expect((await mailTo(server, 'nobody@example.com'))[0]?.subject).toBe('Adressen har inget konto');
});

test('changing the password needs the current one, and ends only the other sessions', async () => {
  const user = await createAccount();
  const { token } = await api(signIn, { body: { email: user.email, password: OLD } });
  const change = (currentPassword: string) =>
    user.api(accounts.changePassword, { body: { currentPassword, password: NEW } });

  await expect(change('mistyped')).rejects.toMatchObject({ status: 400, field: 'currentPassword' });
  await change(OLD);
  await expect(server.as(token).api(getMe)).rejects.toMatchObject({ status: 401 });
  await user.api(signOut);
  await expect(user.api(getMe)).rejects.toMatchObject({ status: 401 });
});

test('the name and the language change separately, and mail follows the language', async () => {
  const user = await createAccount();
  await user.api(accounts.changeProfile, { body: { displayName: ' Áile  Šiljá ' } });
  expect(await user.api(accounts.changeProfile, { body: { language: 'de' } })).toMatchObject({
    displayName: 'Áile Šiljá',
    language: 'de',
  });
  await expect(
    user.api(accounts.changeProfile, { body: { displayName: ' ' } }),
  ).rejects.toMatchObject({ field: 'displayName' });
  await api(accounts.forgotPassword, { body: { email: user.email } });
  expect((await mailTo(server, user.email))[0]?.subject).toContain('neues Passwort');
});

const networks = (length: number) => Array.from({ length }, (_, n) => `198.51.100.${n}`);

/** Guesses once from each address, all at once, and counts the guesses that were not held up. */
async function countChecked(email: string, addresses: string[]) {
  const statuses = await Promise.all(
    addresses.map((address) => postFrom(address, '/sign-in', { email, password: 'a guess' })),
  );
  return statuses.filter((status) => status !== 429).length;
}

describe('throttles', () => {
  test('stop a guesser, who cannot get round them within one IPv6 network or lock the owner out', async () => {
    const { email } = await createAccount();
    const statuses = [];
    for (let guess = 1; guess <= 11; guess++)
      statuses.push(
        await postFrom(`2001:db8::${guess}`, '/sign-in', { email, password: `guess ${guess}` }),
      );

    expect(statuses).toEqual([...Array(10).fill(401), 429]);
    expect(await postFrom('192.0.2.1', '/sign-in', { email, password: OLD })).toBe(200);
    server.clock.advance(15 * 60_000);
    expect(await postFrom('2001:db8::1', '/sign-in', { email, password: OLD })).toBe(200);
  });

  test('let a campsite sign in, though one guest there keeps failing', async () => {
    const [clumsy, other] = [await createAccount(), await createAccount()];
    for (let guess = 0; guess < 30; guess++)
      await postFrom('192.0.2.2', '/sign-in', { email: clumsy.email, password: NEW });
    for (let time = 0; time < 12; time++)
      expect(await postFrom('192.0.2.2', '/sign-in', { email: other.email, password: OLD })).toBe(
        200,
      );
  });

  test('stop a flood of mail to an address, and leave its owner a code that works', async () => {
    const { email } = await createAccount();
    for (let time = 0; time < 30; time++)
      await postFrom('192.0.2.3', '/forgot-password', { email });
    expect(await mailTo(server, email)).toHaveLength(8);

    expect(await postFrom('192.0.2.4', '/forgot-password', { email })).toBe(200);
    const code = await latestCode(server, email);
    expect(await postFrom('192.0.2.4', '/reset-password', { email, code, password: NEW })).toBe(
      200,
    );
  });

  test('hold for sign-in codes: five guesses spend one, and a network gets 8 and may try 15 times', async () => {
    const { email } = await createAccount();
    const tryCode = (code: string) => postFrom('192.0.2.10', '/sign-in-by-code', { email, code });
    for (let time = 0; time < 10; time++) await postFrom('192.0.2.10', '/sign-in-codes', { email });
    expect(await mailTo(server, email)).toHaveLength(8);

    const code = await latestCode(server, email);
    const statuses = [];
    for (let guess = 0; guess < 16; guess++)
      statuses.push(await tryCode(guess < 5 ? '000000000000' : code));
    expect(statuses).toEqual([...Array(15).fill(400), 429]);
  });

  test('slow down guesses from a few networks, and let the owner in from a new one', async () => {
    const { email } = await createAccount();
    const guesses = networks(6).flatMap((network) => Array<string>(10).fill(network));
    expect(await countChecked(email, guesses)).toBe(6 + 20);
    expect(await postFrom('192.0.2.5', '/sign-in', { email, password: OLD })).toBe(200);
  });

  test('slow down guesses from any number of networks, and leave the owner two ways in', async () => {
    const { email } = await createAccount();
    await postFrom('192.0.2.6', '/sign-in', { email, password: OLD });
    // The owner's sign-in was the first of the forty.
    expect(await countChecked(email, networks(60))).toBe(39);
    expect(await postFrom('192.0.2.6', '/sign-in', { email, password: OLD })).toBe(200);

    expect(await postFrom('192.0.2.7', '/sign-in', { email, password: OLD })).toBe(429);
    await postFrom('192.0.2.7', '/forgot-password', { email });
    const body = { email, code: await latestCode(server, email), password: NEW };
    expect(await postFrom('192.0.2.7', '/reset-password', body)).toBe(200);
    expect(await postFrom('192.0.2.7', '/sign-in', body)).toBe(200);
  });

  test('send the owner a code, however many networks ask for mail to the address', async () => {
    const { email } = await createAccount();
    for (const network of networks(40))
      await postFrom(network, '/sign-up', { email, password: NEW, displayName: 'Någon' });
    expect(await mailTo(server, email)).toHaveLength(24 + 1);

    expect(await postFrom('192.0.2.8', '/forgot-password', { email })).toBe(200);
    const body = { email, code: await latestCode(server, email), password: NEW };
    expect(await postFrom('192.0.2.8', '/reset-password', body)).toBe(200);
  });

  test('answer strangers who spend every code with a long one, which they cannot spend', async () => {
    const email = 'besieged@example.com';
    const owner = { email, password: NEW, displayName: 'Åsa' };
    const codes = [];
    for (const network of networks(8)) {
      expect(await postFrom('192.0.2.9', '/sign-up', owner)).toBe(200);
      codes.push(await latestCode(server, email));
      for (let guess = 0; guess < 5; guess++)
        await postFrom(network, '/confirm-email', { email, code: '000000000000' });
    }
    expect(codes.map(({ length }) => length)).toEqual([6, 6, 6, 6, 6, 6, 12, 12]);

    const confirm = (code?: string) => postFrom('192.0.2.9', '/confirm-email', { email, code });
    expect(await confirm(codes[6]?.slice(-6))).toBe(400);
    expect(await confirm(codes[6])).toBe(200);
  });
});
