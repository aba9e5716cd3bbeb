import type { EarlierCheck } from '@fishing-permits/domain/schemas/inspection';
import type { Generated } from 'kysely';
import type { JsonWithDefault, Timestamp } from '../columns.ts';

export interface LicenseTables {
  licenses: {
    id: Generated<string>;
    cardNumber: string;
    userId: string | null;
    orgId: string;
    areaId: string;
    productId: string;
    snapshotId: string;
    holderName: string;
    /** The name, folded for searching. */
    holderSearch: string;
    holderPhone: string | null;
    companions: Generated<string[]>;
    answer: string | null;
    validFrom: Timestamp;
    validTo: Timestamp;
    pricePaidOre: number;
    refundedOre: Generated<number>;
    paymentRef: string | null;
    status: 'pending' | 'paid' | 'revoked';
    revision: Generated<number>;
    qrPayload: string | null;
    qrCode: string | null;
    codeHashes: Generated<string[]>;
    hasReported: Generated<boolean>;
    recentChecks: JsonWithDefault<EarlierCheck[]>;
    createdAt: Timestamp;
  };
  /** Those that the board issued. The token is that of the link which adds one to an account. */
  issuedLicenses: {
    licenseId: string;
    batchId: string;
    email: string | null;
    tokenDigest: string | null;
    /** Who the member list said that it was for, which later corrections do not change. */
    listedAs: string | null;
  };
  /** How a license stood, in force, until it was corrected or revoked. */
  earlierRevisions: {
    licenseId: string;
    revision: number;
    validFrom: Timestamp;
    validTo: Timestamp;
    replacedAt: Timestamp;
  };
  /** Kept by a trigger: each license's place in its organization's feed. */
  licenseChanges: { licenseId: string; orgId: string; counter: number };
}
