import * as accounts from '@fishing-permits/domain/api/accounts';
import { putCatchReport } from '@fishing-permits/domain/api/catch-reports';
import { putInspectionLog } from '@fishing-permits/domain/api/inspection';
import { leaveOrganization } from '@fishing-permits/domain/api/members';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { fakeApi, goOffline, seedDevice, server } from '@test/device';
import { renderScreens } from '@test/render';
import { IDS, sampleLicense, sampleMember, sampleProfile, sampleReport } from '@test/samples';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { lastGuestEmail, rememberOrder } from '@/data/guest-orders';
import { storeLicense } from '@/data/licenses';
import { queueWrite } from '@/data/outbox';
import { AccountScreen } from './account-screen';
import { DeleteAccountScreen } from './delete-account-screen';

const open = (location = '/account') =>
  renderScreens({ account: AccountScreen, 'delete-account': DeleteAccountScreen }, location);
const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

test('acceptance check 9: an angler is offered no seller’s tools', async () => {
  await seedDevice({ signedInAs: sampleProfile() });
  await open();
  expect(await screen.findByText('Logbook')).toBeVisible();
  expect(screen.queryByText(/Sales list|Manage|Operate/)).toBeNull();
});

test('an inspector leaves an association after a question', async () => {
  await seedDevice({ signedInAs: sampleMember('inspector') });
  fakeApi.on(leaveOrganization, () => Object.assign(server.profiles[0]!, { memberships: [] }));
  await open();
  await press('Leave the association');
  expect(await screen.findByText('Leave Exempelföreningen?')).toBeVisible();
  await press('Leave');
  await waitFor(() => expect(screen.queryByText('Sales list')).toBeNull());
});

test('an inspector stays a member while a logged check cannot be sent', async () => {
  await seedDevice({ signedInAs: sampleMember('inspector') });
  const leave = fakeApi.on(leaveOrganization, () => ({}));
  fakeApi.on(putInspectionLog, () => Promise.reject(new Refusal('rate_limited')));
  const checkedAt = new Date().toISOString();
  const body = { orgId: IDS.org, code: '123456789', result: 'valid', wasOffline: true, checkedAt };
  await queueWrite(putInspectionLog, { params: { id: IDS.license }, body });
  await open();
  await press('Leave the association');
  await press('Leave');
  expect(await screen.findByText(/Try again/)).toBeVisible();
  expect(leave).not.toHaveBeenCalled();
});

test('a new name shows at once, and a new language reaches the app and the server', async () => {
  await seedDevice({ signedInAs: sampleProfile() });
  fakeApi.on(accounts.changeProfile, ({ body }) => Object.assign(server.profiles[0]!, body));
  await open();
  await press('Change name');
  await type('Name', 'Åsa Lind');
  await press('Save');
  expect(await screen.findByText('Åsa Lind')).toBeVisible();
  await waitFor(() => expect(screen.queryByText('Save')).toBeNull());

  await press(/Language/);
  await press('Deutsch', 'radio');
  expect(await screen.findByText('Einstellungen')).toBeVisible();
  await waitFor(() => expect(server.profiles[0]?.language).toBe('de'));
});

test('a mistyped current password is shown by its field, and signs nobody out', async () => {
  await seedDevice({ signedInAs: sampleProfile() });
  fakeApi.on(accounts.changePassword, () =>
    Promise.reject(new Refusal('wrong_password', { field: 'currentPassword' })),
  );
  await open();
  await press('Change password');
  await type('Current password', 'mistyped');
  await type('New password', 'a new password');
  await press('Save');
  expect(await screen.findByText('This is not your current password.')).toBeVisible();
  expect(screen.getByText('Åsa Öberg')).toBeVisible();
});

test('signing out works offline, after a warning about what is unsent', async () => {
  await seedDevice({ signedInAs: sampleProfile() });
  await goOffline();
  const { id, ...body } = sampleReport();
  await act(() => queueWrite(putCatchReport, { params: { id }, body }));
  await open();
  await press('Sign out');
  expect(await screen.findByText(/1 log or report has not been sent/)).toBeVisible();
  await fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
  expect(await screen.findByText('Create an account')).toBeVisible();
});

test('acceptance check 12: deletion needs the typed word, and a failure keeps the user signed in', async () => {
  await seedDevice({ signedInAs: sampleMember('admin'), licenses: [sampleLicense()] });
  const deletion = fakeApi.on(accounts.deleteAccount, () => ({}));
  deletion.mockRejectedValueOnce(new Refusal('last_admin'));
  await open('/delete-account');
  expect(await screen.findByText(/1 license that has not expired/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();

  await type('Type DELETE to confirm', 'delete ');
  await press('Delete account');
  expect(await screen.findByText(/You are the only admin/)).toBeVisible();
  expect(screen.getByText('Members of Exempelföreningen')).toBeVisible();

  await press('Delete account');
  expect(await screen.findByText('Create an account')).toBeVisible();
  expect(screen.queryByText('Remove licenses from this device')).toBeNull();
});

test('signing out leaves a guest’s permit, which can then be removed after a question', async () => {
  await seedDevice({ signedInAs: sampleProfile() });
  const license = sampleLicense({ userId: null });
  await act(async () => {
    await rememberOrder({ orderId: license.orderId, orderToken: 'token', email: 'a@example.com' });
    await storeLicense(license);
  });
  await open();
  await press('Sign out');
  await press('Remove licenses from this device');
  expect(await screen.findByText(/bought without an account leave this device/)).toBeVisible();
  await fireEvent.press(screen.getAllByText('Remove licenses from this device').at(-1)!);
  await waitFor(() => expect(screen.queryByText('Remove licenses from this device')).toBeNull());
  await waitFor(() => expect(lastGuestEmail.current()).toBeNull());
});
