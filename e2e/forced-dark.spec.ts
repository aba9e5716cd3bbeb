import sharp from 'sharp';
import { expect, test } from './support/fixtures.ts';
import { capture, signIn } from './support/page.ts';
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

    /** Without the rounded corners, but with most of the margin. */
    async function shadesOfCode() {
      const picture = sharp(await code.screenshot());
      const { width } = await picture.metadata();
      const inside = { left: 8, top: 8, width: width - 16, height: width - 16 };
      return picture.extract(inside).greyscale().raw().toBuffer();
    }

    const light = await shadesOfCode();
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
    expect((await shadesOfCode()).equals(light)).toBe(true);
  });
