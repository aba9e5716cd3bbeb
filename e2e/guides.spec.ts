import { DEMO_ACCOUNTS } from './support/api.ts';
import { expect, test } from './support/fixtures.ts';
import { capture, expectAccessible, goOffline, signIn } from './support/page.ts';

test('an angler tells a roach from a rudd and reads an article, offline', async ({ page }) => {
  await page.goto('/guides');
  await expect(page.getByRole('link', { name: /Arctic char/ })).toBeVisible();
  await expectAccessible(page);
  await capture(page, 'guides');

  // Nothing has shown the articles' pictures, and they are the last to be kept.
  await expect
    .poll(
      () =>
        page.evaluate(async () => {
          const kept = await (await caches.open('pictures')).keys();
          return kept.filter(({ url }) => url.includes('/media/articles/')).length;
        }),
      { timeout: 60_000 },
    )
    .toBe(10);
  await goOffline(page);
  await page.reload();

  await page.getByRole('searchbox').fill('mort');
  await page.getByRole('link', { name: /Roach/ }).click();
  await page.getByRole('link', { name: /Rudd/ }).click();
  await expect(page.getByText('starts well behind the pelvic fins')).toBeVisible();
  const plate = page.getByRole('img', { name: 'Picture of Rudd' }).locator('img');
  await expect(plate).toHaveJSProperty('naturalWidth', 900);
  await expectAccessible(page);
  await capture(page, 'species');

  await page.goto('/guides');
  await page.getByRole('tab', { name: 'Articles' }).click();
  await capture(page, 'articles');
  await page.getByRole('link', { name: /Ice fishing/ }).click();
  await expect(page.getByRole('heading', { name: 'If the ice breaks' })).toBeVisible();
  await expectAccessible(page);
  await capture(page, 'article');
});

test('the operator publishes an article, gives it a picture and deletes it', async ({ page }) => {
  await signIn(page, DEMO_ACCOUNTS.operator, '/operator/articles');
  await page.getByRole('button', { name: 'New article' }).click();
  await page.getByRole('textbox', { name: 'Title' }).first().fill('Ismete');
  await page.getByRole('textbox', { name: 'Summary' }).first().fill('Gädda från isen.');
  await page.getByRole('textbox', { name: 'Text' }).first().fill('## Börja\n\nBorra ett hål.');
  await page.getByRole('button', { name: 'Publish' }).click();

  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Upload a picture' }).click();
  await (await chooser).setFiles('server/assets/media/articles/ice-fishing.webp');
  await expect(page.getByText('The picture is published')).toBeVisible();
  await expectAccessible(page);
  await capture(page, 'article-editor');

  await page.getByRole('button', { name: 'Delete article' }).click();
  await page.getByRole('button', { name: 'Delete article' }).last().click();
  await expect(page.getByRole('link', { name: /Spinning/ })).toBeVisible();
  await expect(page.getByRole('link', { name: /Ismete/ })).toBeHidden();
});
