import { randomUUID } from 'node:crypto';
import { confirmEmail, resendSignUpCode, signUp } from '@fishing-permits/domain/api/accounts';
import { getMe, signIn } from '@fishing-permits/domain/api/session';
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { createUser } from '../../../test/factories.ts';
import { latestCode, mailTo } from '../../../test/mailbox.ts';
import { onPostgres, startServer } from '../../../test/server.ts';
import { pruneExpired } from '../sessions/prune-expired.ts';

const server = await startServer();
const { api, send } = server.guest;

const [OWN, STRANGERS] = ['min egen gädda', 'a stranger’s password'];
const WRONG_CODE = { code: 'wrong_code', status: 400, field: 'code' };
const newAddress = () => `${randomUUID()}@example.com`;
const register = (email: string, password = OWN) =>
  api(signUp, { body: { email, password, displayName: 'Åsa' } });
const confirm = async (email: string, rest = {}) =>
  api(confirmEmail, { body: { email, code: await latestCode(server, email), ...rest } });
const signsIn = async (email: string, password: string) =>
  (await send({ method: 'POST', url: '/api/sign-in', body: { email, password } })).statusCode ===
  200;
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

test('sign-up, the mailed code and sign-in make an account, from input as people type it', async () => {
  await send({
    method: 'POST',
    url: '/api/sign-up',
    headers: { 'accept-language': 'de-DE' },
    body: { email: ' Asa.Berg+Fiske@Example.COM ', password: OWN, displayName: ' Åsa  Berg\n' },
  });
  const email = 'asa.berg+fiske@example.com';
  expect(await signsIn(email, OWN)).toBe(false);

  const code = await latestCode(server, email);
  expect(await mailTo(server, email)).toMatchObject([{ subject: `${code} ist dein Code` }]);
  await api(confirmEmail, { body: { email, code: ` ${code.slice(0, 3)} ${code.slice(3)}` } });
  const { token } = await api(signIn, {
    body: { email: email.toUpperCase(), password: OWN.normalize('NFD') },
  });

  expect(await server.as(token).api(getMe)).toMatchObject({
    email,
    displayName: 'Åsa Berg',
    language: 'de',
    memberships: [],
  });
  await expect(api(confirmEmail, { body: { email, code } })).rejects.toMatchObject(WRONG_CODE);
  const user = await server.db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  expect(user?.passwordHash).toMatch(/^\$argon2id\$/);

  const kept =
    await sql`select data::text from pgboss.job union all select text from queued_mail`.execute(
      server.db,
    );
  expect(JSON.stringify(kept.rows)).not.toMatch(new RegExp(`asa.berg|\\b${code}\\b`));
});

test('an address at a domain with å is one account in either spelling', async () => {
  const [email, punycode] = ['kassor@fiskevård.example', 'kassor@xn--fiskevrd-f0a.example'];
  await register(punycode);
  const { token } = await confirm(email);
  expect(await server.as(token).api(getMe)).toMatchObject({ email });
  expect([await signsIn(email, OWN), await signsIn(punycode, OWN)]).toEqual([true, true]);
});

test('a short password is refused by its field', async () => {
  await expect(register(newAddress(), 'kort')).rejects.toMatchObject({
    code: 'invalid_input',
    field: 'password',
  });
});

test('signing up again resends the code, and the first mail still works', async () => {
  const email = newAddress();
  await register(email);
  const code = await latestCode(server, email);
  await register(email);
  await api(resendSignUpCode, { body: { email } });

  expect(await mailTo(server, email)).toHaveLength(3);
  expect(await latestCode(server, email)).toBe(code);
  expect(await api(confirmEmail, { body: { email, code } })).toMatchObject({ hasPassword: true });
  expect(await signsIn(email, OWN)).toBe(true);
});

describe.each([
  ['before', [STRANGERS, OWN]],
  ['after', [OWN, STRANGERS]],
  ['twice around', [STRANGERS, OWN, STRANGERS, STRANGERS]],
])('a stranger who signs up %s the owner', (_, passwords) => {
  async function contestedAddress() {
    const email = newAddress();
    for (const password of passwords) await register(email, password);
    return email;
  }

  test('leaves no password on the account', async () => {
    const email = await contestedAddress();
    expect(await confirm(email)).toMatchObject({ hasPassword: false });
    expect(await signsIn(email, STRANGERS)).toBe(false);
  });

  test('goes unnoticed when the password comes with the code, as the app sends it', async () => {
    const email = await contestedAddress();
    await confirm(email, { password: OWN });
    expect([await signsIn(email, OWN), await signsIn(email, STRANGERS)]).toEqual([true, false]);
  });
});

test.runIf(onPostgres)('two sign-ups at the same moment leave neither password', async () => {
  const email = newAddress();
  await Promise.all([register(email), register(email, STRANGERS)]);
  expect(await confirm(email)).toMatchObject({ hasPassword: false });
});

test('only the mail tells that an address has an account, and the account is untouched', async () => {
  const { email } = await createUser(server, { language: 'en' });
  expect(await register(email, STRANGERS)).toEqual(await register(newAddress()));
  expect(await mailTo(server, email)).toMatchObject([{ subject: 'You already have an account' }]);
  expect(await signsIn(email, STRANGERS)).toBe(false);
  await expect(api(confirmEmail, { body: { email, code: '123456' } })).rejects.toMatchObject(
    WRONG_CODE,
  );
});

test('five wrong tries spend a code, even when they come at once, and a new one works', async () => {
  const email = newAddress();
  await register(email);
  const code = await latestCode(server, email);
  await Promise.allSettled(
    Array.from({ length: 5 }, () => api(confirmEmail, { body: { email, code: otherThan(code) } })),
  );
  await expect(confirm(email)).rejects.toMatchObject(WRONG_CODE);

  await register(email);
  expect(await confirm(email)).toMatchObject({ hasPassword: true });
});

test('a code expires after 30 minutes, and an abandoned sign-up is forgotten after a day', async () => {
  const email = newAddress();
  await register(email, STRANGERS);
  server.clock.advance(30 * 60_000);
  await expect(confirm(email)).rejects.toMatchObject(WRONG_CODE);

  server.clock.advance(DAY_MS);
  await pruneExpired.run(server.context, {});
  await register(email);
  await confirm(email);
  expect(await signsIn(email, OWN)).toBe(true);
});
