import { getCatchStatistics, putCatchReport } from '@fishing-permits/domain/api/catch-reports';
import { fakeApi, goOffline, goOnline, seedDevice, server } from '@test/device';
import { renderScreens } from '@test/render';
import {
  hoursFromNow,
  IDS,
  sampleArea,
  sampleLicense,
  sampleMember,
  sampleProfile,
  sampleReport,
  sampleSpecies,
} from '@test/samples';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Text, TextInput } from 'react-native';
import { syncNow } from '@/data/sync-status';
import { unfinishedPayment } from '@/data/unfinished-payment';
import { CatchesScreen } from './catches-screen';
import { DueReportBanner } from './license-reports';
import { LogbookScreen } from './logbook-screen';
import { ReportFirst } from './report-first';
import { ReportScreen } from './report-screen';

const pike = sampleSpecies({ commonNameEn: 'Pike', maxLengthCm: 140 });
const ended = sampleLicense({ validFrom: hoursFromNow(-72), validTo: hoursFromNow(-48) });
const routes = {
  'licenses/[id]/report': ReportScreen,
  'licenses/[id]/index': LogbookScreen,
  logbook: LogbookScreen,
};
const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

function seed(records = {}) {
  return seedDevice({
    areas: [sampleArea()],
    species: [pike],
    licenses: [sampleLicense()],
    signedInAs: sampleProfile(),
    ...records,
  });
}

test('a catch is reported offline, questioned when its size is impossible, and sent later', async () => {
  await seed();
  const put = fakeApi.on(putCatchReport, ({ params, body }) => {
    server.catchReports = [{ ...body, id: params.id, areaId: IDS.area }];
    return server.catchReports[0];
  });
  await goOffline();
  await renderScreens(routes, `/licenses/${IDS.license}/report`);
  await press('Pike');
  await userEvent.clear(screen.getByLabelText('Number of fish'));
  await userEvent.type(screen.getByLabelText('Number of fish'), '39');
  await press('One more');
  await press('Released', 'tab');
  await userEvent.type(screen.getByLabelText(/^Length of the largest/), '174');
  await userEvent.type(screen.getByLabelText(/^Weight of the largest/), '2,5');
  await press('Save report');

  expect(await screen.findByText(/^Pike, 174.cm, 2.5.kg/)).toBeVisible();
  await press('Cancel');
  await userEvent.clear(screen.getByLabelText(/^Length of the largest/));
  await userEvent.type(screen.getByLabelText(/^Length of the largest/), '74');
  await press('Save report');
  expect(await screen.findByText('Waiting to send')).toBeVisible();
  expect(screen.getByText(/^Largest: 74.cm, 2.5.kg/)).toBeVisible();

  await act(goOnline);
  expect(put).toHaveBeenCalledTimes(1);
  expect(server.catchReports[0].catches).toEqual([
    { speciesId: pike.id, count: 40, released: true, lengthCm: 74, weightGrams: 2500 },
  ]);
});

test('a report is deleted from the logbook', async () => {
  await seed({ catchReports: [sampleReport({ catches: [] })] });
  await goOffline();
  await renderScreens(routes, '/logbook');
  await userEvent.press(await screen.findByText('No catch'));
  await press('Delete report');
  await userEvent.press((await screen.findAllByRole('button', { name: 'Delete report' })).at(-1));
  expect(await screen.findByText('No catches yet')).toBeVisible();
});

test('a required report is asked for before checkout, where "No catch" is one tap', async () => {
  const area = sampleArea({ catchReporting: 'required' });
  await seed({ areas: [area], licenses: [ended] });
  await goOffline();
  const Checkout = () => (
    <>
      <DueReportBanner license={ended} />
      <ReportFirst area={area}>
        <Text>The checkout</Text>
      </ReportFirst>
    </>
  );
  await renderScreens({ index: Checkout });
  expect(await screen.findByText('Catch report due')).toBeVisible();
  expect(screen.queryByText('The checkout')).toBeNull();
  await press('No catch');
  expect(await screen.findByText('The checkout')).toBeVisible();
  expect(screen.queryByText('Catch report due')).toBeNull();
});

const strict = sampleArea({ catchReporting: 'required' });
const StrictCheckout = () => (
  <ReportFirst area={strict}>
    <TextInput aria-label="Holder" />
  </ReportFirst>
);

test('each owed report names its permit, and a double tap files only one', async () => {
  const later = { ...ended, id: IDS.area, holderName: 'Lillebror', validTo: hoursFromNow(-40) };
  await seed({ areas: [strict], licenses: [later, ended] });
  await goOffline();
  await renderScreens({ index: StrictCheckout });
  expect(await screen.findByText(ended.holderName)).toBeVisible();
  expect(screen.getByText(/needs 2 catch reports/)).toBeVisible();

  await press('No catch');
  await screen.findByText('Report saved');
  await press('No catch');
  expect(await screen.findByText('Lillebror')).toBeVisible();
  expect(screen.getByText(/needs a catch report/)).toBeVisible();
  await press('No catch');
  expect(await screen.findByLabelText('Holder')).toBeVisible();
});

test('a report that falls due waits for an open payment, and loses nothing typed', async () => {
  await seed({ areas: [strict], licenses: [] });
  await renderScreens({ index: StrictCheckout });
  const holder = await screen.findByLabelText('Holder');
  await act(() => unfinishedPayment.set({ paymentId: IDS.license, areaId: strict.id }));
  server.licenses = [ended];
  await act(syncNow);
  expect(screen.queryByText('No catch')).toBeNull();

  await goOffline();
  await act(unfinishedPayment.reset);
  await press('No catch');
  expect(await screen.findByLabelText('Holder')).toBe(holder);
});

test('the seller sees catch per hour only from reports that give their hours', async () => {
  await seed({ signedInAs: sampleMember('admin') });
  fakeApi.on(getCatchStatistics, () => ({
    isSample: false,
    areas: [],
    reports: 3,
    hoursFished: 4,
    permitsEnded: 8,
    permitsReported: 2,
    months: [{ month: '2027-06', speciesId: pike.id, count: 10, released: 4, countWithHours: 6 }],
    lengths: [{ speciesId: pike.id, fromCm: 70, count: 1 }],
  }));
  await renderScreens({ 'orgs/[orgId]/catches': CatchesScreen }, `/orgs/${IDS.org}/catches`);
  for (const figure of ['1.5', /^40.%/, /^25.%/, 'June 2027', /^70–74.cm/]) {
    expect(await screen.findByText(figure)).toBeVisible();
  }
});
