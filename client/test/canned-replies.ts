/** What a screen test's server answers: who is signed in, and feeds that have nothing to pull. */
import { getArea } from '@fishing-permits/domain/api/catalogue';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { signIn, signOut } from '@fishing-permits/domain/api/session';
import * as sync from '@fishing-permits/domain/api/sync';
import { documentVersion } from '@fishing-permits/domain/documents';
import type { Area } from '@fishing-permits/domain/schemas/area';
import type { CatchReport } from '@fishing-permits/domain/schemas/catch-report';
import type { Article, Species } from '@fishing-permits/domain/schemas/guides';
import type { LicenseRecord } from '@fishing-permits/domain/schemas/inspection';
import type { License } from '@fishing-permits/domain/schemas/license';
import type { Profile } from '@fishing-permits/domain/schemas/profile';
import { fakeApi } from './fake-fetch';
import { PASSWORD, sampleId } from './samples';

function noRecords() {
  return {
    epoch: sampleId(900),
    publicKeys: [] as string[],
    areas: [] as Area[],
    species: [] as Species[],
    articles: [] as Article[],
    profiles: [] as Profile[],
    licenses: [] as License[],
    catchReports: [] as CatchReport[],
    /** What inspectors cache. */
    records: [] as LicenseRecord[],
    /** User ids by token. Clear it to end every session. */
    sessions: new Map<string, string>(),
  };
}

/** The test's records. `syncDevice` puts them on the device. */
export const server = noRecords();

const stamp = () => ({ epoch: server.epoch, version: documentVersion() });

export function ownRecords(token = '') {
  const profile = server.profiles.find(({ userId }) => userId === server.sessions.get(token));
  if (!profile) throw new Refusal('unauthenticated');
  const licenses = server.licenses.filter(({ userId }) => userId === profile.userId);
  const records = { profile, licenses, catchReports: server.catchReports };
  return { ...records, ...stamp(), digest: JSON.stringify(records) };
}

export function giveCannedReplies() {
  Object.assign(server, noRecords());
  fakeApi.on(signIn, ({ body }) => {
    const profile = server.profiles.find(({ email }) => email === body.email);
    if (!profile || body.password !== PASSWORD) throw new Refusal('wrong_credentials');
    const token = `token-${Math.random()}`;
    server.sessions.set(token, profile.userId);
    return { token };
  });
  fakeApi.on(signOut, () => ({}));
  fakeApi.on(sync.syncOwn, ({ token }) => ownRecords(token));
  fakeApi.on(sync.syncHeads, ({ token }) => {
    const own = token ? ownRecords(token) : null;
    return {
      ...stamp(),
      serverTime: new Date(Date.now() + fakeApi.clockAheadMs).toISOString(),
      mode: 'demo' as const,
      mapStyleUrl: 'http://localhost/map-style.json',
      publicKeys: server.publicKeys,
      catalogue: 0,
      areaDetails: 0,
      own: own?.digest ?? null,
      guestOrders: [],
      orgs: own?.profile.memberships.map(({ orgId }) => ({ orgId, counter: 0 })) ?? [],
    };
  });
  const nothing = { areas: [], species: [], articles: [], licenses: [], removedIds: [] };
  for (const feed of [sync.syncCatalogue, sync.syncAreaDetails, sync.syncOrg]) {
    fakeApi.on(feed, () => ({ ...stamp(), ...nothing, counter: 0, hasMore: false }));
  }
  fakeApi.on(getArea, ({ params }) => {
    const area = server.areas.find(({ id }) => id === params.id);
    if (!area) throw new Refusal('not_found');
    return area;
  });
}
