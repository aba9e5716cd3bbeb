import { verifyCard } from '@fishing-permits/domain/api/inspection';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { readCode } from '@fishing-permits/domain/qr-code';
import type { Verdict } from '@fishing-permits/domain/schemas/inspection';
import { judge } from '@fishing-permits/domain/verdict';
import { api } from '@/data/api';
import { findLicenseRecord } from '@/data/org-licenses';
import { serverNow } from '@/platform/clock';

/** How long a queue at the shore waits for the server when the cache has an answer. */
const PATIENCE_MS = 2000;

export interface Check extends Verdict {
  /** The scan, or the typed number's nine digits. Either starts with the card number. */
  code: string;
  cardNumber: string;
  judgedAt: string;
  wasOffline: boolean;
}

export interface Device {
  isOnline: boolean;
  orgIds: readonly string[];
  publicKeys: readonly string[];
}

/** Asks the server, and judges from the cache by the same rule if it is silent, slow or failing. */
export async function checkCode(
  text: string,
  { isOnline, orgIds, publicKeys }: Device,
): Promise<Check> {
  const code = readCode(text);
  if (!code) throw new Refusal('unreadable_code');
  const { cardNumber } = code;
  const checked = { cardNumber, code: code.form === 'typed' ? cardNumber : text.trim() };
  const now = serverNow();
  const record = await findLicenseRecord(cardNumber);
  const verdict = judge(code, { record, source: 'cache', orgIds, publicKeys, now });
  const offline = { ...verdict, ...checked, judgedAt: now.toISOString(), wasOffline: true };
  const isUnconfirmed = verdict.doubt === 'unconfirmed';
  if (!isOnline && !isUnconfirmed) return offline;

  const online = api(verifyCard, { body: { code: text } }).then(
    (answer) => ({ ...answer, ...checked, wasOffline: false }),
    () => offline,
  );
  // What the cache cannot tell is worth the whole timeout, unless the network has just failed.
  if (isOnline && isUnconfirmed) return online;
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(offline), PATIENCE_MS);
    void online.then(resolve).finally(() => clearTimeout(timer));
  });
}
