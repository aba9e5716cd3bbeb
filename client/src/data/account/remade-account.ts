/**
 * A restore loses the accounts that are newer than its backup. Whoever makes theirs again gets a new
 * id, so the device knows them by their address. Call these with the session lock held.
 */
import type { Profile } from '@fishing-permits/domain/schemas/profile';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { deviceValue } from '../device-value';
import { outbox } from '../store/tables';
import { ownCheckpoint, ownerId, profile } from './session-state';

/** By a hash, since an address must not stay on a device that its user has left. */
const earlierAccounts = deviceValue<Record<string, { userId: string; epoch: string } | undefined>>(
  'earlierAccounts',
  {},
);

function keyOf(email: string): string {
  return bytesToHex(sha256(utf8ToBytes(email)));
}

export async function rememberAccount(): Promise<void> {
  const [user, checkpoint] = await Promise.all([profile.read(), ownCheckpoint.read()]);
  if (!user || !checkpoint) return;
  const account = { userId: user.userId, epoch: checkpoint.epoch };
  await earlierAccounts.update((accounts) => ({ ...accounts, [keyOf(user.email)]: account }));
}

/** Gives the account that signs in the permits and writes of the one that a restore lost. */
export async function inheritLostAccount(own: { epoch: string; profile: Profile }): Promise<void> {
  await rememberAccount();
  const { userId, email } = own.profile;
  const { [keyOf(email)]: earlier, ...others } = await earlierAccounts.read();
  // Within one epoch, a new id means that the earlier account was deleted.
  if (earlier && earlier.userId !== userId && earlier.epoch !== own.epoch) {
    const writes = await outbox.find({ userId: earlier.userId });
    await outbox.put(
      writes.map((write) => ({ ...write, userId, id: write.id.replace(earlier.userId, userId) })),
    );
    await outbox.removeWhere({ userId: earlier.userId });
    await ownerId.update((owner) => (owner === earlier.userId ? userId : owner));
  }
  await earlierAccounts.set(others);
}
