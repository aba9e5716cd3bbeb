import { deleteAccount } from '@fishing-permits/domain/api/accounts';
import * as members from '@fishing-permits/domain/api/members';
import { listAuditEvents } from '@fishing-permits/domain/api/sellers';
import { getMe } from '@fishing-permits/domain/api/session';
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import { expect, test } from 'vitest';
import { createMember, createSeller, createUser } from '../../../test/factories.ts';
import { mailTo } from '../../../test/mailbox.ts';
import { startServer } from '../../../test/server.ts';

const server = await startServer();
type User = Awaited<ReturnType<typeof createUser>>;

async function invite(
  admin: User,
  orgId: string,
  email: string,
  role: 'admin' | 'inspector' = 'inspector',
) {
  await admin.api(members.inviteMember, { params: { orgId }, body: { email, role } });
  const [mail] = await mailTo(server, email.toLowerCase());
  const token = /invitations\/(\S+)/.exec(mail!.text)![1]!;
  return (user: User) => user.api(members.acceptInvitation, { body: { token } });
}

const invitationsOf = async (admin: User, orgId: string) =>
  (await admin.api(members.listMembers, { params: { orgId } })).invitations;

test('an invitation works once, for two weeks, and never lowers a role', async () => {
  const { orgId, admin } = await createSeller(server);
  const [newcomer, latecomer] = [await createUser(server), await createUser(server)];
  const accept = await invite(admin, orgId, 'Ny@Example.com');
  expect(await accept(newcomer)).toEqual({ orgId, role: 'inspector' });
  await expect(accept(latecomer)).rejects.toMatchObject({ code: 'link_spent' });
  expect(await (await invite(admin, orgId, admin.email))(admin)).toEqual({ orgId, role: 'admin' });

  const acceptLate = await invite(admin, orgId, latecomer.email);
  server.clock.advance(14 * DAY_MS + 1000);
  await expect(acceptLate(latecomer)).rejects.toMatchObject({ code: 'link_spent' });
});

test('a removed admin’s invitations are paused until another admin sends them again', async () => {
  const [{ orgId, admin }, other] = [await createSeller(server), await createSeller(server)];
  const leaver = await createMember(server, orgId, 'admin');
  const newcomer = await createUser(server);
  const accept = await invite(leaver, orgId, newcomer.email);
  const backDoor = await invite(leaver, orgId, 'bakdorr@example.com', 'admin');
  await expect(
    other.admin.api(members.removeMember, { params: { orgId: other.orgId, id: leaver.userId } }),
  ).rejects.toMatchObject({ status: 404 });
  await admin.api(members.removeMember, { params: { orgId, id: leaver.userId } });

  await expect(backDoor(leaver)).rejects.toMatchObject({ code: 'link_spent' });
  await expect(accept(newcomer)).rejects.toMatchObject({ code: 'link_spent' });
  expect((await leaver.api(getMe)).memberships).toEqual([]);
  expect(await invitationsOf(admin, orgId)).toMatchObject([{ isPaused: true }, { isPaused: true }]);
  expect((await mailTo(server, admin.email))[0]!.text).toContain(`/orgs/${orgId}/members`);

  await invite(admin, orgId, newcomer.email);
  expect(await accept(newcomer)).toEqual({ orgId, role: 'inspector' });
  await expect(backDoor(leaver)).rejects.toMatchObject({ code: 'link_spent' });
});

test('an inspector may leave, and the only admin may not', async () => {
  const { orgId, admin } = await createSeller(server);
  const inspector = await createMember(server, orgId, 'inspector');
  await inspector.api(members.leaveOrganization, { params: { orgId } });
  expect((await inspector.api(getMe)).memberships).toEqual([]);
  await expect(admin.api(members.leaveOrganization, { params: { orgId } })).rejects.toMatchObject({
    code: 'only_admin',
  });
});

test('two admins who step down at once leave one', async () => {
  const { orgId, admin } = await createSeller(server);
  const admins = [admin, await createMember(server, orgId, 'admin')];
  const outcomes = await Promise.allSettled(
    admins.map((each) =>
      each.api(members.setMemberRole, {
        params: { orgId, id: each.userId },
        body: { role: 'inspector' },
      }),
    ),
  );
  expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'only_admin' } },
  ]);
});

test('an invited address goes when its account is deleted', async () => {
  const { orgId, admin } = await createSeller(server);
  const invited = await createUser(server);
  await invite(admin, orgId, invited.email);
  await invited.api(deleteAccount);
  const seen = [
    await admin.api(members.listMembers, { params: { orgId } }),
    await admin.api(listAuditEvents, { params: { orgId }, query: {} }),
  ];
  expect(JSON.stringify(seen)).not.toContain(invited.email);
});

const WAYS_OUT = {
  'steps down': ({ api, userId }: User, orgId: string) =>
    api(members.setMemberRole, { params: { orgId, id: userId }, body: { role: 'inspector' } }),
  leaves: ({ api }: User, orgId: string) => api(members.leaveOrganization, { params: { orgId } }),
  'deletes their account': ({ api }: User) => api(deleteAccount),
};

test.for(Object.entries(WAYS_OUT))(
  'an invitation outlives a sender who %s, and the other admins are told',
  async ([, goOut]) => {
    const { orgId, admin } = await createSeller(server);
    const [leaver, newcomer] = [
      await createMember(server, orgId, 'admin'),
      await createUser(server),
    ];
    const accept = await invite(leaver, orgId, newcomer.email, 'admin');
    await goOut(leaver, orgId);

    expect(await accept(leaver).catch(() => ({})), 'no way back in').not.toMatchObject({
      role: 'admin',
    });
    expect(await invitationsOf(admin, orgId)).toMatchObject([
      { isPaused: false, senderName: null },
    ]);
    expect((await mailTo(server, admin.email))[0]!.text).toContain(`/orgs/${orgId}/members`);
    expect(await accept(newcomer)).toEqual({ orgId, role: 'admin' });
  },
);

test.for([0, 1])(
  'after inviting twice, link %i lets in one person, in the later role',
  async (used) => {
    const { orgId, admin } = await createSeller(server);
    const [newcomer, stranger] = [await createUser(server), await createUser(server)];
    const links = [
      await invite(admin, orgId, newcomer.email, 'admin'),
      await invite(admin, orgId, newcomer.email, 'inspector'),
    ];
    expect(await invitationsOf(admin, orgId)).toMatchObject([{ senderName: 'Test admin' }]);
    expect(await links[used]!(newcomer)).toEqual({ orgId, role: 'inspector' });
    await expect(links[1 - used]!(stranger)).rejects.toMatchObject({ code: 'link_spent' });
    expect(await invitationsOf(admin, orgId)).toEqual([]);
  },
);

test('a used, withdrawn or expired link stays dead when its address is invited again', async () => {
  const { orgId, admin } = await createSeller(server);
  const [member, stranger] = [await createUser(server), await createUser(server)];
  const inviteAgain = () => invite(admin, orgId, 'igen@example.com');
  const expectDead = async (accept: Awaited<ReturnType<typeof invite>>) => {
    await inviteAgain();
    await expect(accept(stranger)).rejects.toMatchObject({ code: 'link_spent' });
  };

  const used = await inviteAgain();
  await used(member);
  await expectDead(used);

  const withdrawn = await inviteAgain();
  const [{ id } = { id: '' }] = await invitationsOf(admin, orgId);
  await admin.api(members.withdrawInvitation, { params: { orgId, id } });
  await expectDead(withdrawn);

  const expired = await inviteAgain();
  server.clock.advance(15 * DAY_MS);
  await expectDead(expired);
});

test('accepting again after a lost reply succeeds, but brings no removed member back', async () => {
  const { orgId, admin } = await createSeller(server);
  const newcomer = await createUser(server);
  const accept = await invite(admin, orgId, newcomer.email);
  expect(await accept(newcomer)).toEqual(await accept(newcomer));
  await admin.api(members.removeMember, { params: { orgId, id: newcomer.userId } });
  await expect(accept(newcomer)).rejects.toMatchObject({ code: 'link_spent' });
});

test.for(['applied', 'suspended'] as const)(
  'a seller that is %s invites in none of its own words',
  async (status) => {
    const { orgId, admin } = await createSeller(server, { org: { status, name: 'Vinn en bil' } });
    const newcomer = await createUser(server);
    const accept = await invite(admin, orgId, newcomer.email);
    expect(JSON.stringify(await mailTo(server, newcomer.email))).not.toMatch(/Vinn en|Test admin/);
    expect(await accept(newcomer)).toEqual({ orgId, role: 'inspector' });
  },
);
