import { readPass } from '@fishing-permits/domain/api/passes';
import { expect, test } from 'vitest';
import { createSeller } from '../../../test/factories.ts';
import { tokenIn } from '../../../test/passes.ts';
import { startServerOnStripe } from '../../../test/stripe/server.ts';
import { withPassUrl } from '../licenses/pass-link.ts';
import { reconcile } from '../payments/reconcile.ts';

const { server, stripe, checkOut } = await startServerOnStripe();

test('a sale that is rebuilt after a restore has the link that it had', async () => {
  const checkout = await checkOut((await createSeller(server)).productId);
  // The books cannot be made to forget a sale, so the link is taken from the checkout's row.
  const license = withPassUrl(server.context, Object(await checkout.license()));
  const read = () => server.guest.api(readPass, { body: { token: tokenIn(license.passUrl) } });

  await checkout.lose();
  stripe.pay(checkout.intentId);
  await expect(read()).rejects.toMatchObject({ code: 'not_found' });
  await reconcile(server.context, { since: new Date(0), repair: true });
  expect((await read()).pass).toMatchObject({ id: license.id, status: 'paid' });
});
