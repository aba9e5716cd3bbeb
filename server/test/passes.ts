import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import type { TestServer } from './server.ts';

export const tokenIn = (passUrl = '') => passUrl.split('/').at(-1)!;

/** As a browser would, with no session. */
export function openLink(server: TestServer, url = '', language = 'en-GB,en;q=0.9') {
  const { pathname, search } = new URL(url);
  return server.guest.send({ path: pathname + search, headers: { 'accept-language': language } });
}

/** The files that Apple and Google give an operator, made by OpenSSL. Call it at a file's top level. */
export function makeWalletFiles() {
  const folder = mkdtempSync(join(tmpdir(), 'fishing-permits-wallets-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  const path = (name: string) => join(folder, name);
  const openssl = (command: string) =>
    execFileSync('openssl', command.split(' '), { cwd: folder, stdio: 'pipe' });

  const newCertificate = 'req -x509 -newkey rsa:2048 -nodes -days 2';
  openssl(`${newCertificate} -subj /CN=Issuer -keyout issuer.key -out issuer.pem`);
  openssl(
    `${newCertificate} -subj /UID=pass.se.example.kort/CN=Kort/OU=TEAM123456 -CA issuer.pem -CAkey issuer.key -keyout pass.key -outform DER -out pass.cer`,
  );
  openssl('genrsa -out google.key 2048');
  const account = {
    client_email: 'wallet@fiskekort-123456.iam.gserviceaccount.com',
    private_key: readFileSync(path('google.key'), 'utf8'),
  };
  writeFileSync(path('google.json'), JSON.stringify(account));

  const env = {
    APPLE_WALLET_CERTIFICATE: path('pass.cer'),
    APPLE_WALLET_KEY: path('pass.key'),
    APPLE_WALLET_WWDR: path('issuer.pem'),
    GOOGLE_WALLET_ISSUER_ID: '3388000000022000000',
    GOOGLE_WALLET_ACCOUNT: path('google.json'),
  };
  return { env, account, path, openssl };
}
