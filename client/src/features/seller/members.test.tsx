import * as members from '@fishing-permits/domain/api/members';
import { fakeApi, seedDevice } from '@test/device';
import { renderScreens } from '@test/render';
import { IDS, sampleId, sampleMember } from '@test/samples';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { InvitationScreen } from './invitation-screen';
import { MembersScreen } from './members-screen';

const tap = async (text) => userEvent.press((await screen.findAllByText(text)).at(-1));

test('a paused invitation says why, and can be sent again', async () => {
  await seedDevice({ signedInAs: sampleMember('admin') });
  const invited = { email: 'ny@example.com', role: 'admin' };
  const paused = {
    id: sampleId(1),
    expiresAt: '2030-01-01T12:00:00Z',
    senderName: null,
    isPaused: true,
  };
  fakeApi.on(members.listMembers, () => ({
    members: [],
    invitations: [{ ...invited, ...paused }],
  }));
  const invite = fakeApi.on(members.inviteMember, () => ({}));
  await renderScreens({ 'orgs/[orgId]/members': MembersScreen }, `/orgs/${IDS.org}/members`);
  await tap('Paused');
  expect(screen.getByText(/who sent this was removed/)).toBeVisible();
  await tap('Send again');
  await waitFor(() => expect(invite.mock.lastCall?.[0].body).toEqual(invited));
});

test('opening an invitation’s link spends nothing until Accept is tapped', async () => {
  await seedDevice({ signedInAs: sampleMember('inspector') });
  const accept = fakeApi.on(members.acceptInvitation, () => ({
    orgId: IDS.org,
    role: 'inspector',
  }));
  await renderScreens(
    { 'invitations/[token]': InvitationScreen, inspect: () => null },
    '/invitations/abc',
  );
  await screen.findByText('You are invited');
  expect(accept).not.toHaveBeenCalled();
  await tap('Accept');
  await waitFor(() => expect(accept).toHaveBeenCalledTimes(1));
});
