import type { Route } from '../http/route.ts';
import type { Job } from '../jobs/jobs.ts';
import type { Page } from '../pages/page.ts';
import { accountRoutes } from './accounts/routes.ts';
import { areaEditorRoutes } from './area-editor/routes.ts';
import { bookRoutes } from './books/routes.ts';
import { boundaryRoutes } from './boundaries/routes.ts';
import { catalogueRoutes } from './catalogue/routes.ts';
import { publishCatchTotals } from './catch-reports/publish-totals.ts';
import { remindOfReports } from './catch-reports/remind.ts';
import { catchReportRoutes } from './catch-reports/routes.ts';
import { checkoutRoutes } from './checkout/routes.ts';
import { permitsAgainMail } from './guests/mail-permits.ts';
import { guestRoutes } from './guests/routes.ts';
import { guideRoutes } from './guides/routes.ts';
import { healthRoutes } from './health/routes.ts';
import { inspectionRoutes } from './inspection/routes.ts';
import { issuingRoutes } from './issuing/routes.ts';
import { licenseRoutes } from './licenses/routes.ts';
import { memberRoutes } from './members/routes.ts';
import { passPage } from './passes/pass-page.ts';
import { passRoutes } from './passes/routes.ts';
import { catchUp, catchUpSeller } from './payments/catch-up.ts';
import { paymentRoutes } from './payments/routes.ts';
import { sweepPayments } from './payments/sweep.ts';
import { payoutRoutes } from './payouts/routes.ts';
import { deliverMail, receiptJobs } from './receipts/mail-jobs.ts';
import { receiptRoutes } from './receipts/routes.ts';
import { repairSeller, resumeRepairs } from './restore/repair.ts';
import { restoreRoutes } from './restore/routes.ts';
import { salesRoutes } from './sales/routes.ts';
import { sellerRoutes } from './sellers/routes.ts';
import { pruneExpired } from './sessions/prune-expired.ts';
import { sessionRoutes } from './sessions/routes.ts';
import { sendSms } from './sms/send-sms.ts';
import { syncRoutes } from './sync/routes.ts';
import { deleteMedia } from './uploads/media.ts';
import { walletPages } from './wallets/wallet-pages.ts';

export const allRoutes: Route[] = [
  // The service itself
  ...healthRoutes,
  ...syncRoutes,

  // Anglers
  ...sessionRoutes,
  ...accountRoutes,
  ...guestRoutes,
  ...catalogueRoutes,
  ...guideRoutes,
  ...licenseRoutes,
  ...passRoutes,
  ...catchReportRoutes,

  // Inspectors
  ...inspectionRoutes,
  ...salesRoutes,

  // Sellers
  ...sellerRoutes,
  ...memberRoutes,
  ...areaEditorRoutes,
  ...boundaryRoutes,
  ...issuingRoutes,
  ...bookRoutes,
  ...restoreRoutes,

  // Money
  ...checkoutRoutes,
  ...paymentRoutes,
  ...payoutRoutes,
  ...receiptRoutes,
];

export const allPages: Page[] = [passPage, ...walletPages];

export const allJobs: Job[] = [
  pruneExpired,
  remindOfReports,
  publishCatchTotals,
  ...receiptJobs,
  permitsAgainMail,
  deliverMail,
  sendSms,
  sweepPayments,
  catchUp,
  catchUpSeller,
  repairSeller,
  resumeRepairs,
  deleteMedia,
];
