import type { BookAccounts } from '@fishing-permits/domain/api/books';
import type { VatRate } from '@fishing-permits/domain/money';
import type { AuditAction } from '@fishing-permits/domain/schemas/audit';
import type { LicenseSnapshot } from '@fishing-permits/domain/schemas/license';
import type { Role } from '@fishing-permits/domain/schemas/profile';
import type { Generated, GeneratedAlways } from 'kysely';
import type { JsonWithDefault, Timestamp, TimestampWithDefault } from '../columns.ts';

export interface SellerTables {
  organizations: {
    id: Generated<string>;
    name: string;
    orgNumber: string;
    status: Generated<'applied' | 'active' | 'suspended'>;
    active: GeneratedAlways<boolean>;
    isSample: Generated<boolean>;
    vatRate: Generated<VatRate>;
    vatExemption: LicenseSnapshot['seller']['vatExemption'];
    /** The seller's account at the payment provider. */
    payoutAccount: string | null;
    /** Until when all that happened on that account has been booked. */
    caughtUpAt: TimestampWithDefault;
    restoredAt: Timestamp | null;
    mustCheckRestore: Generated<boolean>;
    repairBegunAt: Timestamp | null;
    /** Sales since this moment may be missing. Null once they have been rebuilt. */
    repairFrom: Timestamp | null;
    salesWait: GeneratedAlways<boolean>;
    takesPayments: Generated<boolean>;
    offersSwish: Generated<boolean>;
    /** These three are the provider's word about the account. */
    takesSwish: Generated<boolean>;
    paysOut: Generated<boolean>;
    isDisconnected: Generated<boolean>;
    bookAccounts: JsonWithDefault<Partial<BookAccounts>>;
    createdAt: TimestampWithDefault;
  };
  orgMemberships: { userId: string; orgId: string; role: Role };
  invitations: {
    id: Generated<string>;
    orgId: string;
    /** Who sent it last. Null once their account is deleted. */
    senderId: string | null;
    email: string;
    role: Role;
    tokenDigests: string[];
    /** Its sender was removed, or made an inspector, by another admin. */
    isPaused: Generated<boolean>;
    acceptedBy: string | null;
    expiresAt: Timestamp;
  };
  auditEvents: {
    id: GeneratedAlways<number>;
    orgId: string;
    /** Null for the payment provider, and once the account is deleted. */
    actorId: string | null;
    action: AuditAction;
    /** What it was done to, such as an area's name or a card number. */
    subject: string;
    note: string | null;
    happenedAt: Timestamp;
  };
}
