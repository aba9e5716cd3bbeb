import { putCatchReport } from '@fishing-permits/domain/api/catch-reports';
import { goOffline, goOnline, seedDevice, server, fakeApi } from '@test/device';
import { sampleId, sampleLicense, sampleProfile, sampleReport } from '@test/samples';
import { queueWrite } from '../outbox';
import { signOut } from '../session';
import { licenses, outbox, valuesOf } from '../store/tables';
import { profile } from './session-state';

const RESTORED = sampleId(901);
const remade = sampleProfile({ userId: sampleId(61) });
const permit = sampleLicense();
const rebuilt = { ...permit, userId: remade.userId };

beforeEach(async () => {
  await seedDevice({ signedInAs: sampleProfile(), licenses: [permit] });
  await goOffline();
  await queueWrite(putCatchReport, { params: { id: sampleId(80) }, body: sampleReport() });
});

/** The server ends the session, and knows neither the account nor its permit. */
async function loseAccount(epoch = server.epoch) {
  Object.assign(server, { epoch, profiles: [], licenses: [] });
  server.sessions.clear();
  await goOnline();
  expect(profile.current()).toBeNull();
}

const permits = async () => valuesOf(await licenses.find());

test('an account that is made again after a restore keeps its permit, and sends its write', async () => {
  await loseAccount(RESTORED);
  await seedDevice({ signedInAs: remade });
  expect(await permits()).toEqual([permit]);

  await seedDevice({ licenses: [rebuilt] });
  expect(server.catchReports).toMatchObject([{ id: sampleId(80) }]);
  expect(await outbox.find()).toEqual([]);
});

test('its write also outlasts signing out', async () => {
  await signOut();
  await loseAccount(RESTORED);
  await seedDevice({ signedInAs: remade, licenses: [rebuilt] });
  expect(server.catchReports).toMatchObject([{ id: sampleId(80) }]);
});

test.each([
  ['someone else after a restore', RESTORED, { ...remade, email: 'other@example.com' }],
  ['a new account in place of a deleted one', undefined, remade],
])('%s inherits nothing', async (_who, epoch, signedInAs) => {
  await loseAccount(epoch);
  const received = fakeApi.on(putCatchReport, () => sampleReport());
  await seedDevice({ signedInAs });
  expect(await permits()).toEqual([]);
  expect(received).not.toHaveBeenCalled();
});
