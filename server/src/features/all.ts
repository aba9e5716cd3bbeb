import type { Route } from '../http/route.ts';
import type { Job } from '../jobs/jobs.ts';
import { catalogueRoutes } from './catalogue/routes.ts';
import { checkoutRoutes } from './checkout/routes.ts';
import { guideRoutes } from './guides/routes.ts';
import { healthRoutes } from './health/routes.ts';
import { licenseRoutes } from './licenses/routes.ts';
import { paymentRoutes } from './payments/routes.ts';
import { sweepPayments } from './payments/sweep.ts';
import { payoutRoutes } from './payouts/routes.ts';
import { pruneExpired } from './sessions/prune-expired.ts';
import { sessionRoutes } from './sessions/routes.ts';
import { syncRoutes } from './sync/routes.ts';
import { deleteMedia } from './uploads/media.ts';

export const allRoutes: Route[] = [
  // The service itself
  ...healthRoutes,
  ...syncRoutes,

  // Anglers
  ...sessionRoutes,
  ...catalogueRoutes,
  ...guideRoutes,
  ...licenseRoutes,

  // Money
  ...checkoutRoutes,
  ...paymentRoutes,
  ...payoutRoutes,
];

export const allJobs: Job[] = [pruneExpired, sweepPayments, deleteMedia];
