import sharp from 'sharp';
import { expect, test } from './support/fixtures.ts';
import { capture, shadesOfCode, signIn } from './support/page.ts';
import { buyThroughApi } from './support/purchase.ts';

for (const where of ['in the app', 'on a pass link’s page'])
  test(`the QR code ${where} stays black on white where a browser darkens pages by force`, async ({
    page,
    api,
  }) => {
    const angler = await api.createUser();
    const license = await buyThroughApi(await api.as(angler));
    if (where === 'in the app') await signIn(page, angler, `/licenses/${license.id}`);
    else await page.goto(license.passUrl!);
    const code = page.getByRole('img', { name: /^QR code/ });

    const light = await shadesOfCode(code);
    expect(light[0]).toBe(255);
    expect(light).toContain(0);
    await capture(page, 'license');

    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Emulation.setAutoDarkModeOverride', { enabled: true });
    await page.emulateMedia({ colorScheme: 'light' });
    const corner = await sharp(await page.screenshot())
      .greyscale()
      .raw()
      .toBuffer();
    expect(corner[0], 'the page is darkened').toBeLessThan(64);
    expect((await shadesOfCode(code)).equals(light)).toBe(true);
  });
