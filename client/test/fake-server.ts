/** The server's side of sign-in, sync and catch reports, in memory. Tests change its records. */
import { getArea } from '@fishing-permits/domain/api/catalogue';
import { deleteCatchReport, putCatchReport } from '@fishing-permits/domain/api/catch-reports';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { signIn, signOut } from '@fishing-permits/domain/api/session';
import * as sync from '@fishing-permits/domain/api/sync';
import { type Area, areaSummary } from '@fishing-permits/domain/schemas/area';
import type { CatchReport } from '@fishing-permits/domain/schemas/catch-report';
import type { Article, Species } from '@fishing-permits/domain/schemas/guides';
import type { LicenseRecord } from '@fishing-permits/domain/schemas/inspection';
import type { License } from '@fishing-permits/domain/schemas/license';
import type { Profile } from '@fishing-permits/domain/schemas/profile';
import { fakeApi } from './fake-fetch';
import { sampleId } from './samples';

export const PASSWORD = 'correct horse battery';

function emptyServer() {
  return {
    epoch: sampleId(900),
    pageSize: 100,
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

export const server = emptyServer();
export type ServerRecords = typeof server;

const feeds = new Map<string, Map<string, { json: string | undefined; counter: number }>>();
let tokenCount = 0;

/** Numbers what has changed in `records` since the feed was last read, and gives one page. */
function readFeed(name: string, records: { id: string }[], since: number) {
  const key = `${server.epoch} ${name}`;
  const seen = feeds.get(key) ?? new Map();
  feeds.set(key, seen);
  const current = new Map(records.map((record) => [record.id, JSON.stringify(record)]));
  let head = Math.max(0, ...[...seen.values()].map(({ counter }) => counter));
  for (const id of new Set([...seen.keys(), ...current.keys()])) {
    const json = current.get(id);
    if (seen.get(id)?.json !== json) seen.set(id, { json, counter: ++head });
  }
  const changes = [...seen]
    .filter(([, { counter }]) => counter > since)
    .sort(([, a], [, b]) => a.counter - b.counter);
  const page = new Map(changes.slice(0, server.pageSize));
  const hasMore = changes.length > page.size;
  return {
    head,
    page: {
      epoch: server.epoch,
      hasMore,
      counter: hasMore ? [...page.values()].at(-1).counter : head,
    },
    removedIds: [...page.keys()].filter((id) => !current.has(id)),
    isInPage: ({ id }: { id: string }) => page.has(id),
  };
}

const summaries = () => server.areas.map((area) => areaSummary.cast(area, { stripUnknown: true }));
const catalogueFeed = (since = 0) =>
  readFeed('catalogue', [...server.species, ...server.articles, ...summaries()], since);
const detailsFeed = (since = 0) => readFeed('details', server.areas, since);
const orgFeed = (orgId: string, since = 0) =>
  readFeed(
    orgId,
    server.records.filter((record) => record.orgId === orgId),
    since,
  );

function profileOf(token: string | undefined): Profile {
  const profile = server.profiles.find(({ userId }) => userId === server.sessions.get(token ?? ''));
  if (!profile) throw new Refusal('unauthenticated');
  return profile;
}

export function ownRecords(token: string | undefined) {
  const profile = profileOf(token);
  const licenses = server.licenses.filter(({ userId }) => userId === profile.userId);
  const catchReports = server.catchReports.filter(({ licenseId }) =>
    licenses.some(({ id }) => id === licenseId),
  );
  const records = { profile, licenses, catchReports };
  return { ...records, epoch: server.epoch, digest: JSON.stringify(records) };
}

export function resetServer() {
  Object.assign(server, emptyServer());
  feeds.clear();
  fakeApi.reset();
  serveSessions();
  serveSync();
  serveCatchReports();
}

function serveSessions() {
  fakeApi.on(signIn, ({ body }) => {
    const profile = server.profiles.find(({ email }) => email === body.email);
    if (!profile || body.password !== PASSWORD) throw new Refusal('wrong_credentials');
    const token = `token-${++tokenCount}`;
    server.sessions.set(token, profile.userId);
    return { token };
  });
  fakeApi.on(signOut, ({ token = '' }) => {
    if (!server.sessions.delete(token)) throw new Refusal('unauthenticated');
    return {};
  });
}

function serveSync() {
  fakeApi.on(sync.syncHeads, ({ token }) => {
    const own = token ? ownRecords(token) : null;
    const memberships = own?.profile.memberships ?? [];
    return {
      epoch: server.epoch,
      serverTime: new Date().toISOString(),
      mode: 'demo' as const,
      mapStyleUrl: 'http://localhost/map-style.json',
      publicKeys: server.publicKeys,
      catalogue: catalogueFeed().head,
      areaDetails: detailsFeed().head,
      own: own?.digest ?? null,
      orgs: memberships.map(({ orgId }) => ({ orgId, counter: orgFeed(orgId).head })),
    };
  });
  fakeApi.on(sync.syncCatalogue, ({ query }) => {
    const { page, removedIds, isInPage } = catalogueFeed(query.since);
    return {
      ...page,
      removedIds,
      areas: summaries().filter(isInPage),
      species: server.species.filter(isInPage),
      articles: server.articles.filter(isInPage),
    };
  });
  fakeApi.on(sync.syncAreaDetails, ({ query }) => {
    const { page, removedIds, isInPage } = detailsFeed(query.since);
    return { ...page, removedIds, areas: server.areas.filter(isInPage) };
  });
  fakeApi.on(sync.syncOwn, ({ token }) => ownRecords(token));
  fakeApi.on(sync.syncOrg, ({ token, params, query }) => {
    const isMember = profileOf(token).memberships.some(({ orgId }) => orgId === params.orgId);
    if (!isMember) throw new Refusal('not_a_member');
    const { page, isInPage } = orgFeed(params.orgId, query.since);
    return { ...page, licenses: server.records.filter(isInPage) };
  });
  fakeApi.on(getArea, ({ params }) => {
    const area = server.areas.find(({ id }) => id === params.id);
    if (!area) throw new Refusal('not_found');
    return area;
  });
}

function serveCatchReports() {
  const without = (id: string) => server.catchReports.filter((report) => report.id !== id);
  fakeApi.on(putCatchReport, ({ token, params, body }) => {
    const license = ownRecords(token).licenses.find(({ id }) => id === body.licenseId);
    if (!license) throw new Refusal('not_found');
    const report = { ...body, id: params.id, areaId: license.areaId };
    server.catchReports = [...without(params.id), report];
    return report;
  });
  fakeApi.on(deleteCatchReport, ({ token, params }) => {
    const isOwn = ownRecords(token).catchReports.some(({ id }) => id === params.id);
    if (!isOwn) throw new Refusal('not_found');
    server.catchReports = without(params.id);
    return {};
  });
}
