import type { VatRate } from '@fishing-permits/domain/money';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Timestamp } from '../columns.ts';

export interface PaymentTables {
  payments: {
    id: Generated<string>;
    licenseId: string;
    orgId: string;
    userId: string | null;
    amountOre: number;
    providerRef: string | null;
    status: 'open' | 'paid' | 'cancelled';
    createdAt: Timestamp;
  };
  moneyRows: {
    id: GeneratedAlways<number>;
    orgId: string;
    paymentId: string;
    kind: 'sale' | 'fee' | 'refund' | 'dispute';
    /** Including VAT. A row that undoes another has the same kind and the opposite sign. */
    amountOre: number;
    vatOre: number;
    vatRate: VatRate;
    /** The provider's name for the movement, so that it is booked once. */
    reference: string;
    bookedAt: Timestamp;
  };
}
