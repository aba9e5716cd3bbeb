import { openProof } from './offline-proof.ts';
import type { Code } from './qr-code.ts';
import type {
  CheckedLicense,
  InspectionResult,
  LicenseRecord,
  Verdict,
} from './schemas/inspection.ts';
import { type LicenseState, licenseState } from './validity.ts';

const RESULTS: Record<LicenseState, InspectionResult> = {
  active: 'valid',
  upcoming: 'not_yet_valid',
  expired: 'expired',
  revoked: 'revoked',
};

const ALTERED: Verdict = { result: 'not_found', doubt: 'altered' };
const UNCONFIRMED: Verdict = { result: 'not_found', doubt: 'unconfirmed' };

export interface Evidence {
  /** What is stored under the code's card number. Never a pending license. */
  record: LicenseRecord | undefined;
  /** A phone's cache may lack the newest licenses and keys, so it cannot rule out a code. */
  source: 'server' | 'cache';
  /** On a phone, the server's verdict on the same code, once it has come. */
  answer?: Verdict;
  /** Every organization that the inspector belongs to. */
  orgIds: readonly string[];
  publicKeys: readonly string[];
  now: Date;
}

/** The one rule for checking a permit, online and offline. `docs/inspection.md` has it as a table. */
export function judge(code: Code, evidence: Evidence): Verdict {
  const { record, answer, now } = evidence;
  // Only the server knows whose licenses the inspector may see today.
  if (answer?.result === 'wrong_org') return answer;
  if (answer?.license)
    return judgeLicense(reconcile(record && shownPart(record), answer.license), now);

  // A server that was restored from a backup may have forgotten what the cache knows.
  if (record && (code.form === 'typed' || record.codeHashes.includes(code.hash))) {
    return judgeGenuine(shownPart(record), evidence);
  }
  return answer ?? judgeUnrecognised(code, evidence);
}

function judgeUnrecognised(code: Code, evidence: Evidence): Verdict {
  const record = evidence.record && shownPart(evidence.record);
  const isOffline = evidence.source === 'cache';
  if (code.form === 'typed' || code.proof === undefined) {
    if (record) return ALTERED;
    return isOffline ? UNCONFIRMED : { result: 'not_found' };
  }

  const facts = openProof(code.qrPayload, code.proof, evidence.publicKeys);
  if (facts === 'unknown' && isOffline) {
    // Damaging the proof must not turn a revoked or expired permit into one that cannot be
    // confirmed.
    const cached = record && judgeGenuine(record, evidence);
    return cached?.result === 'revoked' || cached?.result === 'expired' ? cached : UNCONFIRMED;
  }
  if (typeof facts === 'string') return ALTERED;

  const { cardNumber, validTo } = code;
  const proven = { ...facts, cardNumber, validTo, status: 'paid' as const };
  return judgeGenuine(record ? reconcile(proven, record) : proven, evidence);
}

/**
 * Revoked wins, then the higher revision, then `fresher`. Details that only the other one has are
 * kept.
 */
function reconcile(other: CheckedLicense | undefined, fresher: CheckedLicense): CheckedLicense {
  if (!other) return fresher;
  const otherWins =
    other.status === fresher.status
      ? other.revision > fresher.revision
      : other.status === 'revoked';
  return otherWins ? { ...fresher, ...other } : { ...other, ...fresher };
}

function judgeGenuine(license: CheckedLicense, { orgIds, now }: Evidence): Verdict {
  return orgIds.includes(license.orgId) ? judgeLicense(license, now) : { result: 'wrong_org' };
}

function judgeLicense(license: CheckedLicense, now: Date): Verdict {
  return { result: RESULTS[licenseState(license, now)], license };
}

function shownPart({ codeHashes: _codeHashes, ...license }: LicenseRecord): CheckedLicense {
  return license;
}
