/** Licenses that pass links have brought to this device. They belong to no account. */
import { readPass } from '@fishing-permits/domain/api/passes';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { upToDate } from '@fishing-permits/domain/documents';
import { isOver } from '@fishing-permits/domain/pass-look';
import type { License } from '@fishing-permits/domain/schemas/license';
import type { Pass } from '@fishing-permits/domain/schemas/pass';
import { licenseState } from '@fishing-permits/domain/validity';
import { useMemo } from 'react';
import { serverNow } from '@/platform/clock';
import { askToKeepStorage } from '@/platform/storage';
import { deviceValue, useDeviceValue } from './device-value';
import { apiAs } from './http/send';
import { mediaUrl } from './http/server-address';
import { useLicenses } from './licenses';
import { keepLaterLicense } from './store/later-license';

export type KeptPass = Pass & { token: string; passUrl: string };

interface Stored {
  token: string;
  version: number;
  value: Pass;
}

/** All that stays of a pass whose link has ended, so that its holder can be told. */
interface EndedPass {
  id: string;
  areaName: string;
}

const stored = deviceValue<{ kept: Stored[]; ended: EndedPass[] }>('passes', {
  kept: [],
  ended: [],
});

export function useKeptPasses(): { kept: KeptPass[]; ended: EndedPass[] } {
  const { kept, ended } = useDeviceValue(stored);
  return useMemo(() => {
    const passes = kept.map(({ token, version, value }) => ({
      ...upToDate('pass', value, version),
      token,
      passUrl: mediaUrl(`/pass/${token}`),
    }));
    return { kept: passes, ended };
  }, [kept, ended]);
}

/** Every license that can be shown on this device, each once. Undefined while the store is read. */
export function useHeldLicenses(): (License | KeptPass)[] | undefined {
  const own = useLicenses();
  const { kept } = useKeptPasses();
  return own && [...own, ...kept.filter((pass) => !own.some(({ id }) => id === pass.id))];
}

async function fetchPass(token: string): Promise<Stored> {
  const { pass: value, version } = await apiAs(null)(readPass, { body: { token } });
  return { token, version, value };
}

/** A new link to a license that is kept already takes the old one's place. */
export async function keepPass(token: string): Promise<void> {
  const fetched = await fetchPass(token);
  const { id } = fetched.value;
  await stored.update(({ kept, ended }) => {
    const known = kept.find(({ value }) => value.id === id);
    const latest = { ...keepLaterLicense(fetched, known ?? fetched), token };
    return {
      kept: [...kept.filter((each) => each !== known), latest],
      ended: ended.filter((each) => each.id !== id),
    };
  });
  askToKeepStorage();
}

export function forgetPass(id: string): Promise<void> {
  return stored.update(({ kept, ended }) => ({
    kept: kept.filter(({ value }) => value.id !== id),
    ended: ended.filter((each) => each.id !== id),
  }));
}

/** A copy that can no longer hear of a revocation must not go on looking valid. */
function endPass(token: string): Promise<void> {
  return stored.update(({ kept, ended }) => ({
    kept: kept.filter((each) => each.token !== token),
    ended: ended.concat(
      kept
        .filter((each) => each.token === token)
        .map(({ value }) => ({ id: value.id, areaName: value.snapshot.area.name })),
    ),
  }));
}

async function refreshPass({ token, value }: Stored): Promise<void> {
  try {
    const fetched = await fetchPass(token);
    if (fetched.value.revision === value.revision && fetched.value.status === value.status) return;
    await stored.update(({ kept, ended }) => ({
      kept: kept.map((each) => (each.token === token ? keepLaterLicense(fetched, each) : each)),
      ended,
    }));
  } catch (error) {
    const code = error instanceof Refusal ? error.code : null;
    if (code === 'link_spent') await endPass(token);
    // A restored server may lack the license for a while, and its holder keeps it meanwhile.
    else if (code !== 'not_found') throw error;
  }
}

/** Follows corrections and revocations of the passes that can still be used. */
export async function syncPasses(): Promise<void> {
  const { kept } = await stored.read();
  for (const pass of kept) {
    if (!isOver(licenseState(pass.value, serverNow()))) await refreshPass(pass);
  }
}
