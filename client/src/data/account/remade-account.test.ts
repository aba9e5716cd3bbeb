import { putCatchReport } from '@fishing-permits/domain/api/catch-reports';
import { fakeApi, goOffline, goOnline, server, signInAndSync, sync } from '@test/real-server';
import { reportOn } from '@test/samples';
import { queueWrite } from '../outbox';
import { signOut } from '../session';
import { licenses, outbox, valuesOf } from '../store/tables';
import { profile } from './session-state';

let seller: Awaited<ReturnType<typeof server.createSeller>>;
let angler: { userId: string; email: string };
let permit: Awaited<ReturnType<typeof server.createLicense>>;
let report: ReturnType<typeof reportOn>;

beforeEach(async () => {
  [seller, angler] = [await server.createSeller(), await server.createAccount()];
  permit = await server.createLicense(seller, { userId: angler.userId });
  report = reportOn(permit);
  await signInAndSync(angler);
  await goOffline();
  await queueWrite(putCatchReport, report);
});

/** The server ends the session, and knows neither the account nor its permit. */
async function loseAccount({ byRestore = true } = {}) {
  await server.loseLicense(permit.id);
  await server.run`delete from users where id = ${angler.userId}`;
  if (byRestore) await server.beginEpoch();
  await goOnline();
  expect(profile.current()).toBeNull();
}

const permits = async () => valuesOf(await licenses.find());
const reports = () => server.run`select id from catch_reports where license_id = ${permit.id}`;
const rebuildFor = ({ userId }: typeof angler) =>
  server.createLicense(seller, { id: permit.id, userId });

test('an account that is made again after a restore keeps its permit, and sends its write', async () => {
  const before = await permits();
  expect(before).toMatchObject([{ id: permit.id }]);
  await loseAccount();
  const remade = await server.createAccount([], angler.email);
  await signInAndSync(remade);
  expect(await permits()).toEqual(before);

  await rebuildFor(remade);
  await sync();
  expect(await reports()).toEqual([report.params]);
  expect(await outbox.find()).toEqual([]);
});

test('its write also outlasts signing out', async () => {
  await signOut();
  await loseAccount();
  const remade = await server.createAccount([], angler.email);
  await rebuildFor(remade);
  await signInAndSync(remade);
  expect(await reports()).toEqual([report.params]);
});

test.each([
  ['someone else after a restore', true],
  ['a new account in place of a deleted one', false],
])('%s inherits nothing', async (_who, byRestore) => {
  await loseAccount({ byRestore });
  await signInAndSync(await server.createAccount([], byRestore ? undefined : angler.email));
  expect(await permits()).toEqual([]);
  expect(fakeApi.requests.join()).not.toContain('PUT');
});
