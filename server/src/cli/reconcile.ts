import { DAY_MS, isDay, swedishInstant } from '@fishing-permits/domain/swedish-time';
import { reconcile as compareWithProvider } from '../features/payments/reconcile.ts';
import { repairSeller, waitingSellers } from '../features/restore/repair.ts';
import { closeContext } from '../open-context.ts';
import { StartupError } from '../startup-error.ts';
import { readEnvironment } from './environment.ts';
import { openRealContext, realEnvironment } from './real-context.ts';

const USUAL_DAYS = 35;

/** Exits with 1 while a difference remains, so that a scheduler can raise the alarm. */
export async function reconcile(options: { since?: string; repair?: boolean }): Promise<void> {
  if (options.since && !isDay(options.since))
    throw new StartupError('--since takes a date as YYYY-MM-DD.');
  const since = options.since
    ? swedishInstant(options.since)
    : new Date(Date.now() - USUAL_DAYS * DAY_MS);
  await using running = new AsyncDisposableStack();
  const context = running.adopt(
    await openRealContext(readEnvironment(realEnvironment)),
    closeContext,
  );

  const differences = await compareWithProvider(context, {
    since,
    repair: options.repair ?? false,
  });
  for (const { seller, providerRef, problem, isRepaired } of differences) {
    console.log(`${seller}, ${providerRef}: ${problem}${isRepaired ? ' (repaired)' : ''}`);
  }
  const left = differences.filter(({ isRepaired }) => !isRepaired).length;
  console.log(`Differences found: ${differences.length}. Left: ${left}.`);

  for (const seller of options.repair ? await waitingSellers(context.db) : []) {
    await repairSeller
      .run(context, seller)
      .catch((error: unknown) => console.log(`${seller.name}: ${String(error)}`));
  }
  const waiting = await waitingSellers(context.db);
  for (const { name } of waiting)
    console.log(`${name}: sales wait for the repair after a restore.`);
  if (left > 0 || waiting.length > 0) process.exitCode = 1;
}
