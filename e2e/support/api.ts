import { randomUUID } from 'node:crypto';
import { createApiClient } from '@fishing-permits/domain/api/client';
import { signIn } from '@fishing-permits/domain/api/session';
import { expect } from '@playwright/test';
import { ofetch } from 'ofetch';
import { DEMO_PASSWORD } from '../../server/src/demo/accounts.ts';

export { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../server/src/demo/accounts.ts';

export interface Account {
  email: string;
  /** The demo's password unless given. */
  password?: string;
}

/** Sets a scene through the public API, which is quicker than through the screens. */
export function connect(baseURL: string) {
  const http = ofetch.create({ baseURL, retry: false });
  const withHeaders = (headers: Record<string, string>) =>
    createApiClient(({ path, ...request }) => http(path, { ...request, headers }));
  const guest = withHeaders({});

  async function as({ email, password = DEMO_PASSWORD }: Account) {
    const { token } = await guest(signIn, { body: { email, password } });
    return withHeaders({ authorization: `Bearer ${token}` });
  }

  /** What `pattern` matches in the newest message that has it, once that has been sent. */
  async function findInMail(to: string, pattern: RegExp) {
    let match: RegExpExecArray | undefined;
    await expect(async () => {
      const { messages } = await http<{ messages: { text: string }[] }>('/api/demo/mail', {
        query: { to },
      });
      match = messages.map(({ text }) => pattern.exec(text)).find((each) => each !== null);
      expect(match, `${pattern} in the mail to ${to}`).toBeDefined();
    }).toPass({ timeout: 20_000 });
    return match![0];
  }

  /** A confirmed account that no other test has touched. */
  async function createUser(displayName = 'Test Angler') {
    const account = { email: `${randomUUID()}@example.com`, password: DEMO_PASSWORD, displayName };
    await http('/api/sign-up', { method: 'POST', body: account });
    const code = await findInMail(account.email, /\b\d{6}\b/);
    await http('/api/confirm-email', { method: 'POST', body: { email: account.email, code } });
    return account;
  }

  return { guest, as, findInMail, createUser };
}
