import { getArea } from '@fishing-permits/domain/api/catalogue';
import { verifyCard } from '@fishing-permits/domain/api/inspection';
import * as api from '@fishing-permits/domain/api/sellers';
import { expect, test } from 'vitest';
import { createSeller, createUser } from '../../../test/factories.ts';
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
