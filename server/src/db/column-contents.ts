import type { BookAccounts } from '@fishing-permits/domain/api/books';
import type { Language } from '@fishing-permits/domain/languages';
import type { Area } from '@fishing-permits/domain/schemas/area';
import type { AuditAction } from '@fishing-permits/domain/schemas/audit';
import type { CatchReport } from '@fishing-permits/domain/schemas/catch-report';
import type { DeclineReason } from '@fishing-permits/domain/schemas/checkout';
import type { Article, Species } from '@fishing-permits/domain/schemas/guides';
import type { EarlierCheck } from '@fishing-permits/domain/schemas/inspection';
import type { LicenseSnapshot } from '@fishing-permits/domain/schemas/license';
import type { PermitProduct, YearlyRange } from '@fishing-permits/domain/schemas/product';
import type { Shares } from '@fishing-permits/domain/shares';
import type { ProductLength, StartChoice } from '@fishing-permits/domain/validity';

/** What the migrations cannot tell: the shape of each JSON column, and the words in some text columns. */
export interface ColumnContents {
  'areas.boundary': Area['boundary'];
  'areas.catchTotals': Area['catchTotals'];
  'areas.center': Area['center'];
  'areas.photos': Area['photos'];
  'areas.translations': Area['translations'];
  'articles.translations': Article['translations'];
  'auditEvents.action': AuditAction;
  'catalogueEntries.document': object;
  'catchReports.catches': CatchReport['catches'];
  'debts.owed': Shares;
  'licenses.recentChecks': EarlierCheck[];
  'licenses.timing': ProductLength & StartChoice;
  'localPayments.declineReason': DeclineReason;
  'localPayments.refunds': {
    key: string;
    amountOre: number;
    requestedBy: string | null;
    licenseId?: string;
    at: string;
  }[];
  'localPayments.state': 'open' | 'needs_approval' | 'succeeded' | 'cancelled';
  'orders.language': Language;
  'organizations.bookAccounts': Partial<BookAccounts>;
  'paymentReturns.shares': Shares;
  'permitProducts.closedPeriods': YearlyRange[];
  'permitProducts.currency': 'SEK';
  'permitProducts.season': YearlyRange;
  'permitProducts.translations': PermitProduct['translations'];
  'queuedMail.language': Language;
  'signUps.language': Language;
  'snapshots.area': LicenseSnapshot['area'];
  'snapshots.product': LicenseSnapshot['product'];
  'snapshots.seller': LicenseSnapshot['seller'];
  'species.translations': Species['translations'];
  'users.language': Language;
}
