import { readDemoMail } from '@fishing-permits/domain/api/demo';
import type { TestServer } from './server.ts';

/** Newest first. */
export async function mailTo(server: TestServer, to: string) {
  return (await server.guest.api(readDemoMail, { query: { to } })).messages;
}

export async function latestCode(server: TestServer, to: string) {
  const [latest] = await mailTo(server, to);
  const code = latest?.text.match(/\b(\d{6}){1,2}\b/)?.[0];
  if (!code) throw new Error(`No code was mailed: ${latest?.subject}`);
  return code;
}
