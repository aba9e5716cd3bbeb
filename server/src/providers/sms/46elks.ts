/** https://46elks.com/docs/send-sms and https://46elks.com/docs/sms-history */
import { ofetch } from 'ofetch';
import type { SmsProvider } from './sms-provider.ts';

export interface ElksSettings {
  username: string;
  password: string;
  /** The name that the recipient sees. */
  from: string;
  apiUrl?: string;
}

interface ElksMessage {
  id: string;
  direction: string;
  /** In UTC, with no zone written. */
  created: string;
}

export function createElks({ username, password, from, apiUrl }: ElksSettings): SmsProvider {
  const request = ofetch.create({
    baseURL: `${apiUrl ?? 'https://api.46elks.com'}/a1`,
    headers: { authorization: `Basic ${btoa(`${username}:${password}`)}` },
    timeout: 20_000,
    retry: false,
    responseType: 'json',
    // The library's own errors quote the address, which may hold a phone number.
    onRequestError: ({ error }) => Promise.reject(new Error(`46elks: ${error.name}`)),
    onResponseError: ({ response }) => Promise.reject(new Error(`46elks: ${response.status}`)),
  });
  return {
    async send({ to, text: message }) {
      // `dontlog` keeps the pass link out of the account's history.
      const body = new URLSearchParams({ from, to, message, dontlog: 'message' });
      return (await request<ElksMessage>('/sms', { method: 'POST', body })).id;
    },
    async listSent(to, since) {
      const { data } = await request<{ data: ElksMessage[] }>('/sms', { query: { to } });
      return data
        .filter(
          ({ direction, created }) => direction === 'outgoing' && new Date(`${created}Z`) >= since,
        )
        .map(({ id }) => id);
    },
  };
}
