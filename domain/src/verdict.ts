import { checkProof, readProof } from './offline-proof.ts';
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
  /** The server knows every license. A phone's cache may lack the newest. */
  source: 'server' | 'cache';
  /** Every organization that the inspector belongs to. */
  orgIds: readonly string[];
  publicKeys: readonly string[];
  now: Date;
}

/** The one rule for checking a permit, online and offline. `docs/inspection.md` has it as a table. */
export function judge(code: Code, evidence: Evidence): Verdict {
  const { record, source, publicKeys } = evidence;
  const isOffline = source === 'cache';

  if (record && (code.form === 'typed' || record.codeHashes.includes(code.hash))) {
    return judgeGenuine(shownPart(record), evidence);
  }
  if (code.form === 'typed' || code.proof === undefined) {
    if (record) return ALTERED;
    return isOffline ? UNCONFIRMED : { result: 'not_found' };
  }

  const proof = readProof(code.qrPayload, code.proof);
  const finding = proof && checkProof(proof, publicKeys);
  if (finding === 'unknown_key' && isOffline) return UNCONFIRMED;
  if (!proof || finding !== 'genuine') return ALTERED;

  const { cardNumber, validTo } = code;
  const proven = { ...proof.facts, cardNumber, validTo, status: 'paid' as const };
  if (!record) return judgeGenuine(proven, evidence);
  const recordWins = record.status === 'revoked' || record.revision >= proven.revision;
  return judgeGenuine({ ...shownPart(record), ...(recordWins ? {} : proven) }, evidence);
}

function judgeGenuine(license: CheckedLicense, { orgIds, now }: Evidence): Verdict {
  if (!orgIds.includes(license.orgId)) return { result: 'wrong_org' };
  return { result: RESULTS[licenseState(license, now)], license };
}

function shownPart({ codeHashes: _codeHashes, ...license }: LicenseRecord): CheckedLicense {
  return license;
}
