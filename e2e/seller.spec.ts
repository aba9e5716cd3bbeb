import { listSellers, setSellerStatus } from '@fishing-permits/domain/api/sellers';
import sharp from 'sharp';
import { DEMO_ACCOUNTS } from './support/api.ts';
import { expect, test } from './support/fixtures.ts';
import { capture, signIn } from './support/page.ts';
import { buyThroughScreens } from './support/purchase.ts';
import { anotherPhone, back, choose, downloaded, fill, look, shows, tap } from './support/steps.ts';

/** As a surveyor would send it: in SWEREF 99 TM, with a neighbouring pond. */
const square = (east: number, side: number) => [
  [
    [east, 6_550_000],
    [east + side, 6_550_000],
    [east + side, 6_550_000 + side],
    [east, 6_550_000 + side],
    [east, 6_550_000],
  ],
];
const MAP_FILE = JSON.stringify({
  type: 'FeatureCollection',
  crs: { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::3006' } },
  features: [
    ['Sjön', 500_000, 2000],
    ['Grannens damm', 503_000, 500],
  ].map(([name, east, side]) => ({
    type: 'Feature',
    properties: { name },
    geometry: { type: 'Polygon', coordinates: square(Number(east), Number(side)) },
  })),
});

test.use({ serviceWorkers: 'block' });

test('a volunteer goes from a new account to a sale, a check, a refund and an SIE file', async ({
  page,
  browser,
  api,
}) => {
  test.slow();
  const [buyer, inspector] = [await api.createUser('Köparen Karlsson'), await api.createUser()];

  await test.step('applies, and is approved', async () => {
    await signIn(page, await api.createUser('Kassören Berg'), '/sell');
    await fill(page, 'Name of the association', 'Provsjöns FVOF');
    await fill(page, 'Organization number', '802000 0009');
    await look(page, 'apply');
    await tap(page, 'Apply');
    await shows(page, 'To your first sale');
    await look(page, 'seller-home');

    const operator = await anotherPhone(browser, DEMO_ACCOUNTS.operator, '/operator');
    await tap(operator, 'Provsjöns FVOF');
    await look(operator, 'operator');
    await tap(operator, 'Approve');
    await expect(operator.getByRole('button', { name: 'Suspend' })).toBeHidden();
    await operator.context().close();

    await tap(page, 'Connect a payout account');
    await page.getByRole('button', { name: /^Connect/ }).click();
    await expect(page.getByRole('button', { name: /^Connect/ })).toBeHidden();
    await look(page, 'payouts');
    await back(page);
  });
  const home = new URL(page.url()).pathname.replace('/payouts', '');

  await test.step('describes the water, imports its boundary and publishes', async () => {
    await tap(page, 'Add your water');
    await fill(page, 'Name', 'Provsjön');
    await fill(page, 'Municipality', 'Örebro');
    await fill(page, 'County', 'Örebro');
    await tap(page, 'Continue');

    await tap(page, 'Description and rules');
    await fill(page, 'Description', 'En klar skogssjö.');
    await fill(page, 'Rules', 'Högst två spön.');
    await page.getByRole('tab', { name: 'English' }).click();
    await fill(page, 'Rules', 'Two rods at most.');
    await look(page, 'area-texts');
    await tap(page, 'Save');

    await tap(page, 'Boundary');
    await choose(page, 'Import a map file', 'karta.geojson', MAP_FILE);
    await tap(page, 'Grannens damm');
    await look(page, 'area-boundary');
    await tap(page, 'Save');
    await shows(page, /^(39[89]|40[012]) ha$/);

    await tap(page, 'Fish species');
    await tap(page, 'Northern pike');
    await tap(page, 'Occasional');
    await capture(page, 'area-species');
    await tap(page, 'Save');
    await tap(page, 'Parking, ramps and shelters');
    await page
      .locator('canvas')
      .filter({ visible: true })
      .click({ position: { x: 100, y: 200 } });
    await fill(page, 'Name', 'Norra parkeringen');
    await tap(page, 'Save');
    await expect(page.getByRole('dialog')).toBeHidden();
    await look(page, 'area-places');
    await back(page);

    const photo = sharp({
      create: { width: 900, height: 600, channels: 3, background: 'steelblue' },
    });
    await choose(page, 'Add photos', 'sjo.jpg', await photo.jpeg().toBuffer());
    await shows(page, 'Photo 1');
    await tap(page, 'Add a permit');
    await tap(page, '24-hour permit');
    await fill(page, 'Price', '80,50');
    await tap(page, 'More choices');
    await fill(page, 'Most permits a day', '20');
    await look(page, 'product');
    await tap(page, 'Save');
    await shows(page, '80,50 kr');
    await look(page, 'area-overview');
    await tap(page, 'Preview');
    await shows(page, 'Two rods at most.');
    await back(page);
    await tap(page, 'Publish');
    await shows(page, 'Published');
    expect(await downloaded(page, 'Poster for the boat ramp')).toMatch(/^%PDF/);
  });

  const angler = await anotherPhone(browser, buyer, '/');
  const cardNumber = await test.step('an angler finds it and buys', async () => {
    await angler.getByRole('searchbox').fill('provsjon');
    await angler.getByRole('link', { name: /^Provsjön/ }).click();
    await angler.getByRole('link', { name: 'Buy', exact: true }).click();
    await shows(angler, '20 permits left');
    await buyThroughScreens(angler);
    return angler.getByText(/^\d{3} \d{3} \d{3}$/).innerText();
  });

  await test.step('an invited inspector checks it', async () => {
    await page.goto(`${home}/members`);
    await tap(page, 'Invite someone');
    await fill(page, 'Email', inspector.email);
    await tap(page, 'Invite');
    await shows(page, 'Waiting for an answer');
    await look(page, 'members');

    const phone = await anotherPhone(
      browser,
      inspector,
      await api.findInMail(inspector.email, /\/invitations\/\S+/),
    );
    await tap(phone, 'Accept');
    await fill(phone, 'Card number', cardNumber);
    await tap(phone, 'Check');
    await shows(phone, 'Valid');
    await tap(phone, 'Log check');
    await shows(phone, 'Check logged');
    await phone.context().close();
  });

  await test.step('members get their permits from a list', async () => {
    await page.goto(`${home}/issue`);
    await tap(page, 'A list of members');
    await choose(page, 'Choose an Excel or CSV file', 'fel.csv', 'Namn;E-post\nBo Ek;bo@\n');
    await shows(page, 'Row 2: not an email address');
    await choose(
      page,
      'Choose an Excel or CSV file',
      'ratt.csv',
      Buffer.from(`Namn;E-post\nÅsa Öberg;${buyer.email}\nBo Ek;\n`, 'latin1'),
    );
    await shows(page, 'Åsa Öberg');
    await look(page, 'issue');
    await tap(page, 'Issue 2 permits');
    expect(await downloaded(page, 'Print those without an address')).toMatch(/^%PDF/);

    await angler.goto(await api.findInMail(buyer.email, /\/claim\/\S+/));
    await tap(angler, 'Add to my licenses');
    await shows(angler, 'Åsa Öberg');
  });

  await test.step('a misspelt name is corrected, and a lost card replaced', async () => {
    const number = page.getByText(/^\d{3} \d{3} \d{3}$/).filter({ visible: true });
    await page.goto(`${home}/sales`);
    await tap(page, 'Bo Ek');
    await tap(page, 'Correct name or start');
    await fill(page, 'Name', 'Bo Eek');
    await tap(page, 'Save');
    await shows(page, 'Bo Eek');
    const lost = await number.innerText();
    await tap(page, 'Reissue');
    await page.getByRole('dialog').getByRole('button', { name: 'Reissue' }).click();
    await expect(number).not.toHaveText(lost);
    await shows(page, 'Bo Eek');
    await back(page);
    await expect(page.getByRole('link').filter({ hasText: lost })).toContainText('Revoked');
  });

  await test.step('refunds, and closes the month', async () => {
    await page.goto(`${home}/dashboard`);
    await shows(page, '80,50 kr');
    await look(page, 'dashboard');
    await page.goto(`${home}/sales`);
    await tap(page, 'Köparen Karlsson');
    await tap(page, 'Refund');
    await tap(page, 'Refund 80,50 kr');
    await shows(page, 'Refunded');
    await look(page, 'sold-license');

    await page.goto(`${home}/books`);
    await tap(page, 'This month');
    await shows(page, '-80,50 kr');
    await look(page, 'books');
    expect(await downloaded(page, 'Download SIE file')).toMatch(
      /#TRANS 3001 \{\} -64\.40[^]*#TRANS 3001 \{\} 64\.40/,
    );
    await page.goto(`${home}/audit`);
    await shows(page, /^License refunded/);
    await look(page, 'audit');
  });

  await test.step('a suspended seller’s water disappears from an angler’s phone', async () => {
    const operator = await api.as(DEMO_ACCOUNTS.operator);
    const { id } = (await operator(listSellers)).sellers.find(
      ({ name }) => name === 'Provsjöns FVOF',
    )!;
    await operator(setSellerStatus, { params: { id }, body: { status: 'suspended' } });
    await angler.goto('/');
    await angler.getByRole('searchbox').fill('provsjon');
    await expect(angler.getByRole('link', { name: /^Provsjön/ })).toBeHidden();
    await angler.context().close();
  });
});
