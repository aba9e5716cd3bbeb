import {
  createArea,
  createProduct,
  getOwnArea,
  listOwnAreas,
  saveAreaTexts,
} from '@fishing-permits/domain/api/area-editor';
import { acceptInvitation, inviteMember } from '@fishing-permits/domain/api/members';
import { applyAsSeller } from '@fishing-permits/domain/api/sellers';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { type connect, DEMO_ACCOUNTS } from './support/api.ts';
import { expect, test } from './support/fixtures.ts';
import { capture, signIn } from './support/page.ts';
import { anotherPhone, choose, downloaded, fill, look, shows, tap } from './support/steps.ts';

test.use({ serviceWorkers: 'block' });

/** An applicant with one draft. */
async function applyToSell(api: ReturnType<typeof connect>, name: string) {
  const account = await api.createUser('Kassören Berg');
  const admin = await api.as(account);
  const { orgId } = await admin(applyAsSeller, { body: { name, orgNumber: '802000-0017' } });
  const body = { name: 'Tvistsjön', municipality: 'Örebro', county: 'Örebro' };
  const { id } = await admin(createArea, { params: { orgId }, body });
  return { account, admin, params: { orgId, id }, home: `/orgs/${orgId}` };
}

/** The next write reaches the server, and its reply never comes back. */
async function loseNextReply(page: Page, path: string) {
  await page.route(path, async (route) => {
    if (route.request().method() === 'GET') return route.fallback();
    await route.fetch();
    await route.abort();
    return page.unroute(path);
  });
}

test('whoever saves second sees the other’s words, and neither loses anything unasked', async ({
  page,
  api,
}) => {
  const { account, admin, params, home } = await applyToSell(api, 'Tvistsjöns FVOF');
  await signIn(page, account, `${home}/areas/${params.id}/texts`);
  await fill(page, 'Rules', 'Högst två spön. Gädda över 75 cm sätts tillbaka.');
  await fill(page, 'Municipality', 'Nora');
  const area = await admin(getOwnArea, { params });
  const theirs = { description: 'En skogssjö.', rules: 'Ett spö per person.' };
  await admin(saveAreaTexts, { params, body: { ...area, ...theirs, base: area } });

  await tap(page, 'Save');
  await shows(page, 'Ett spö per person.');
  await look(page, 'conflict');
  await tap(page, 'Save mine');
  await shows(page, 'Saved');
  expect(await admin(getOwnArea, { params })).toMatchObject({
    description: theirs.description,
    rules: 'Högst två spön. Gädda över 75 cm sätts tillbaka.',
    municipality: 'Nora',
  });

  const permit = { name: 'Dagkort', kind: 'days', durationDays: 1, priceOre: 5000 } as const;
  const requestId = crypto.randomUUID();
  await admin(createProduct, { params, body: { ...permit, requestId } });
  await page.reload();
  await tap(page, '50,00 kr');
  await fill(page, 'Price', '60');
  await admin(createProduct, { params, body: { ...permit, priceOre: 7000, requestId } });
  await tap(page, 'Save');
  await shows(page, 'Someone else saved first');
  await capture(page, 'conflict-price');
  await tap(page, 'Keep theirs');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await shows(page, '70,00 kr');
});

test('a water and a permit whose replies were lost are added once', async ({ page, api }) => {
  const { account, admin, params, home } = await applyToSell(api, 'Ekots FVOF');
  await signIn(page, account, `${home}/areas`);
  await tap(page, 'Add a water');
  for (const label of ['Name', 'Municipality', 'County']) await fill(page, label, 'Eko');
  await loseNextReply(page, '**/api/orgs/*/areas');
  await tap(page, 'Continue');
  await shows(page, /could not be reached/);
  await fill(page, 'Name', 'Ekosjön');
  await tap(page, 'Continue');

  await tap(page, 'Add a permit');
  await tap(page, 'Day permit');
  await fill(page, 'Price', '50');
  await loseNextReply(page, '**/products');
  await tap(page, 'Save');
  await shows(page, /could not be reached/);
  await tap(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('50,00 kr')).toHaveCount(1);
  const { areas } = await admin(listOwnAreas, { params });
  expect(areas.map(({ name }) => name).toSorted()).toEqual(['Ekosjön', 'Tvistsjön']);
});

test('a removed admin’s invitation waits for the team’s word', async ({ page, api }) => {
  const { account, admin, params, home } = await applyToSell(api, 'Lagets FVOF');
  const second = await api.createUser('Sekreteraren Ek');
  await admin(inviteMember, { params, body: { email: second.email, role: 'admin' } });
  const token = await api.findInMail(second.email, /(?<=\/invitations\/)\S+/);
  const secretary = await api.as(second);
  await secretary(acceptInvitation, { body: { token } });
  await secretary(inviteMember, { params, body: { email: 'kusinen@example.com', role: 'admin' } });

  await signIn(page, account, `${home}/members`);
  await tap(page, 'Sekreteraren Ek');
  await look(page, 'member');
  await tap(page, 'Remove');
  await shows(page, /are paused until/);
  await tap(page, 'Remove');
  await shows(page, 'Paused');
  await look(page, 'invitations');
  await tap(page, 'Paused');
  await look(page, 'invitation');
  await tap(page, 'Withdraw');
  await expect(page.getByText('kusinen@example.com')).toHaveCount(0);
});

test('an applicant’s photo is shown to its admin and to the operator, who removes it', async ({
  page,
  browser,
  api,
  request,
}) => {
  const { account, admin, params, home } = await applyToSell(api, 'Bildbankens FVOF');
  const showsPicture = (on: Page) =>
    expect(on.locator('img[src^="blob:"]').first()).toHaveJSProperty('naturalWidth', 600);
  await signIn(page, account, `${home}/areas/${params.id}`);
  const photo = sharp({ create: { width: 600, height: 400, channels: 3, background: 'peru' } });
  await choose(page, 'Add photos', 'sjo.jpg', await photo.jpeg().toBuffer());
  await showsPicture(page);
  await choose(page, 'Add a PDF or a picture', 'Djupkarta.pdf', '%PDF-1.4 %%EOF');
  await shows(page, 'Djupkarta');
  const { thumbnailUrl } = await admin(getOwnArea, { params });
  expect((await request.get(thumbnailUrl!)).status()).toBe(404);

  const operator = await anotherPhone(browser, DEMO_ACCOUNTS.operator, '/operator');
  await tap(operator, 'Photos and files');
  await operator.getByRole('searchbox').fill('bildbank');
  await showsPicture(operator);
  await look(operator, 'operator-files');
  await tap(operator, 'Djupkarta');
  expect(await downloaded(operator, 'Download')).toMatch(/^%PDF/);
  await operator.keyboard.press('Escape');
  await tap(operator, 'Photo');
  await fill(operator, 'Reason', 'The photographer has not agreed.');
  await look(operator, 'operator-file');
  await tap(operator, 'Remove the file');
  await shows(operator, 'File removed');
  await operator.context().close();

  await page.goto(`${home}/audit`);
  await shows(page, /The photographer has not agreed/);
});
