import type { Generated } from 'kysely';
import type { Timestamp } from '../columns.ts';

export interface InstallationTables {
  installation: { mode: 'demo' | 'serve'; epoch: Generated<string> };
  completedTasks: { name: string };
  lostBuyers: { paymentId: string; emailDigest: string };
  syncCounters: { scope: string; value: number };
  rateCounters: { key: string; count: number; resetsAt: Timestamp };
}
