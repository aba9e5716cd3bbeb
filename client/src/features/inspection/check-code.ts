import { verifyCard } from '@fishing-permits/domain/api/inspection';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { readCode } from '@fishing-permits/domain/qr-code';
import type { InspectionResult, Verdict } from '@fishing-permits/domain/schemas/inspection';
import { judge } from '@fishing-permits/domain/verdict';
import { api } from '@/data/api';
import { findLicenseRecord } from '@/data/org-licenses';
import { serverNow } from '@/platform/clock';

/** How long the inspector waits for the server when the cache already has an answer. */
const PATIENCE_MS = 2000;

export interface Check extends Verdict {
  /** The scan, or the typed number's nine digits. Either starts with the card number. */
  code: string;
  cardNumber: string;
  judgedAt: string;
  wasOffline: boolean;
  /** What the cache had made the screen show, if the server's answer says otherwise. */
  overturned?: InspectionResult;
}

export interface Device {
  isOnline: boolean;
  orgIds: readonly string[];
  publicKeys: readonly string[];
}

/** The server has answered, and this person may check nothing. */
function isTurnedAway(error: unknown): boolean {
  return error instanceof Refusal && ['not_a_member', 'unauthenticated'].includes(error.code);
}

/**
 * Asks the server, and shows the cache's verdict if it is silent, slow or failing. An answer that
 * comes after that is shown too.
 */
export async function checkCode(
  text: string,
  { isOnline, orgIds, publicKeys }: Device,
  show: (check: Check) => void,
): Promise<void> {
  const code = readCode(text);
  if (!code) throw new Refusal('unreadable_code');
  const { cardNumber } = code;
  const checked = { cardNumber, code: code.form === 'typed' ? cardNumber : text.trim() };
  const record = await findLicenseRecord(cardNumber);
  const judgeAt = (now: Date, answer?: Verdict): Check => ({
    ...judge(code, { record, answer, source: 'cache', orgIds, publicKeys, now }),
    ...checked,
    judgedAt: now.toISOString(),
    wasOffline: !answer,
  });

  const offline = judgeAt(serverNow());
  let isShown = false;
  function showOffline(): void {
    isShown = true;
    show(offline);
  }

  // If the cache has no answer, it is worth waiting the whole timeout, unless the network has just
  // failed.
  const isUnconfirmed = offline.doubt === 'unconfirmed';
  let timer;
  if (!isOnline && !isUnconfirmed) showOffline();
  else if (!isOnline || !isUnconfirmed) timer = setTimeout(showOffline, PATIENCE_MS);
  try {
    const answer = await api(verifyCard, { body: { code: text } });
    const online = judgeAt(new Date(answer.judgedAt), answer);
    const isChanged = online.result !== offline.result;
    show({ ...online, overturned: isShown && isChanged ? offline.result : undefined });
  } catch (error) {
    if (isTurnedAway(error)) throw error;
    if (!isShown) showOffline();
  } finally {
    clearTimeout(timer);
  }
}
