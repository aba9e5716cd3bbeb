import { dismissRestoreNotice, getSeller } from '@fishing-permits/domain/api/sellers';
import { fakeApi, seedDevice } from '@test/device';
import { renderScreens } from '@test/render';
import { IDS, sampleMember } from '@test/samples';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { SellerHomeScreen } from './home-screen';

test('after a restore, the home page asks for a check until an admin says that it is done', async () => {
  const seller = { id: IDS.org, name: 'FVOF', salesWait: true, mustCheckRestore: true };
  await seedDevice({ signedInAs: sampleMember('admin') });
  fakeApi.on(getSeller, () => seller);
  fakeApi.on(dismissRestoreNotice, () => Object.assign(seller, { mustCheckRestore: false }));
  await renderScreens({ 'orgs/[orgId]/index': SellerHomeScreen }, `/orgs/${IDS.org}`);

  expect(await screen.findByText(/Check your admins and inspectors/)).toBeVisible();
  await userEvent.press(screen.getByText('We have checked'));
  await waitFor(() => expect(screen.queryByText(/Check your admins/)).toBeNull());
  expect(screen.getByText(/^Sales are paused/)).toBeVisible();
});
