import { deleteAccount } from '@fishing-permits/domain/api/accounts';
import { getArea } from '@fishing-permits/domain/api/catalogue';
import { verifyCard } from '@fishing-permits/domain/api/inspection';
import * as members from '@fishing-permits/domain/api/members';
import * as api from '@fishing-permits/domain/api/sellers';
import { getMe } from '@fishing-permits/domain/api/session';
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import { expect, test } from 'vitest';
import { createMember, createSeller, createUser } from '../../../test/factories.ts';
import { mailTo } from '../../../test/mailbox.ts';
import { buy } from '../../../test/purchases.ts';
import { startServer } from '../../../test/server.ts';

const server = await startServer();
const operator = await createUser(server, { isOperator: true, language: 'en' });
type User = typeof operator;

const apply = (user: User, orgNumber: string) =>
  user.api(api.applyAsSeller, { body: { name: 'Nya FVOF', orgNumber } });
const review = (id: string, status: 'active' | 'suspended') =>
  operator.api(api.setSellerStatus, { params: { id }, body: { status } });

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

test('an organization number is checked, however it is typed', async () => {
  const user = await createUser(server);
  const { orgId } = await apply(user, '802000-0009');
  for (const typed of [' 802000 0009', '16802000–0009', 'se802000000901'])
    expect(await apply(user, typed)).toEqual({ orgId });
  for (const wrong of ['802000-0008', '80200', 'abc'])
    await expect(apply(user, wrong)).rejects.toMatchObject({
      field: 'orgNumber',
      reason: 'orgNumber',
    });
  expect(await user.api(api.getSeller, { params: { orgId } })).toMatchObject({
    orgNumber: '802000-0009',
    status: 'applied',
    vat: 'standard',
    firstAreaId: null,
    takesPayments: false,
  });
  expect(await mailTo(server, operator.email)).toMatchObject([
    { subject: 'Nya FVOF has applied to sell' },
  ]);
});

test('a stranger’s application, waiting or turned down, never blocks the real association', async () => {
  const [stranger, treasurer] = [
    await createUser(server),
    await createUser(server, { language: 'en' }),
  ];
  const squatter = await apply(stranger, '802000-0017');
  const real = await apply(treasurer, '802000-0017');
  await review(squatter.orgId, 'suspended');
  await review(real.orgId, 'active');

  await expect(review(squatter.orgId, 'active')).rejects.toMatchObject({
    code: 'org_number_taken',
  });
  await expect(apply(stranger, '802000-0017')).rejects.toMatchObject({ code: 'org_number_taken' });
  expect(await mailTo(server, treasurer.email)).toMatchObject([
    { subject: 'Nya FVOF is approved' },
  ]);
  expect((await operator.api(api.listSellers)).sellers).toContainEqual(
    expect.objectContaining({ id: real.orgId, status: 'active', adminEmails: [treasurer.email] }),
  );
});

test('new settings and a suspension leave a sold license as it was, and are in the audit trail', async () => {
  const { orgId, areaId, productId, admin, inspector } = await createSeller(server);
  const angler = await createUser(server);
  const before = await buy(server, angler, { productId });
  await admin.api(api.saveSellerSettings, {
    params: { orgId },
    body: { name: 'Nytt Namn', vat: 'non_profit' },
  });
  const after = await buy(server, angler, { productId });
  await review(orgId, 'suspended');

  expect([before.snapshot.seller, after.snapshot.seller]).toMatchObject([
    { vatRate: 25 },
    { name: 'Nytt Namn', vatRate: 0, vatExemption: 'non_profit' },
  ]);
  await expect(angler.api(getArea, { params: { id: areaId } })).rejects.toMatchObject({
    status: 404,
  });
  expect((await inspector.api(verifyCard, { body: { code: before.qrCode } })).result).toBe('valid');
  expect(
    (await admin.api(api.listAuditEvents, { params: { orgId }, query: {} })).events,
  ).toMatchObject([
    { action: 'seller_suspended' },
    { action: 'settings_changed', actorName: 'Test admin' },
  ]);
});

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

test('a removed admin loses the tools and the invitations that they sent', async () => {
  const [{ orgId, admin }, other] = [await createSeller(server), await createSeller(server)];
  const leaver = await createMember(server, orgId, 'admin');
  const backDoor = await invite(leaver, orgId, 'bakdorr@example.com', 'admin');
  await expect(
    other.admin.api(members.removeMember, { params: { orgId: other.orgId, id: leaver.userId } }),
  ).rejects.toMatchObject({ status: 404 });
  await admin.api(members.removeMember, { params: { orgId, id: leaver.userId } });

  await expect(backDoor(leaver)).rejects.toMatchObject({ code: 'link_spent' });
  expect((await leaver.api(getMe)).memberships).toEqual([]);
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
    await admin.api(api.listAuditEvents, { params: { orgId }, query: {} }),
  ];
  expect(JSON.stringify(seen)).not.toContain(invited.email);
});
