/** The number of unsent writes is also kept outside the database, to notice if that is wiped. */
import { readSecret, writeSecret } from '@/platform/secure-store';
import { deviceValue } from '../device-value';
import { outbox } from '../store/tables';

const KEY = 'unsent-count';

/** How many logs and reports were wiped before they were sent. Reset it once the user has seen it. */
export const lostWriteCount = deviceValue('lostWriteCount', 0);

async function countUnsent(): Promise<number> {
  const unsent = await Promise.all([
    outbox.find({ state: 'waiting' }),
    outbox.find({ state: 'refused' }),
  ]);
  return unsent.flat().length;
}

export async function noteUnsentCount(): Promise<void> {
  const count = await countUnsent();
  await writeSecret(KEY, count > 0 ? String(count) : null);
}

export async function checkForLostWrites(): Promise<void> {
  const expected = Number(await readSecret(KEY));
  if (expected === 0 || (await outbox.find()).length > 0) return;
  await lostWriteCount.update((count) => count + expected);
  await writeSecret(KEY, null);
}
