import { seedDevice } from '@test/device';
import { sampleArea, sampleLicense, sampleProfile } from '@test/samples';
import { mediaUrl } from '@/data/api';
import { rememberOrder } from '@/data/guest-orders';
import { storeLicense } from '@/data/licenses';
import { downloadUnlessStalled } from './download-file';

test('a download carries the session to our uploads, and nowhere else', async () => {
  await seedDevice({ signedInAs: sampleProfile() });
  const download = jest.fn();
  for (const url of [mediaUrl('/media/uploads/a.pdf'), 'https://example.com/media/uploads/a.pdf'])
    await downloadUnlessStalled({ download }, { url, mimeType: 'application/pdf' });
  expect(download.mock.calls.map(([, { headers }]) => headers)).toEqual([
    { authorization: expect.stringMatching(/^Bearer \S/) },
    undefined,
  ]);
});

test('a guest’s download carries the order’s token, but only for a file of its water', async () => {
  const mimeType = 'application/pdf';
  const file = {
    id: 'map',
    title: 'Djupkarta',
    url: '/media/uploads/a.pdf',
    mimeType,
    sizeBytes: 1,
  };
  await seedDevice({ areas: [sampleArea({ files: [file] })] });
  const license = sampleLicense({ userId: null, validTo: '2100-01-01T00:00:00.000Z' });
  await rememberOrder({ orderId: license.orderId, orderToken: 'of-the-order', email: null });
  await storeLicense(license);

  const download = jest.fn();
  for (const path of [file.url, '/media/uploads/b.pdf'])
    await downloadUnlessStalled({ download }, { url: mediaUrl(path), mimeType });
  expect(download.mock.calls.map(([, { headers }]) => headers)).toEqual([
    { authorization: 'Bearer of-the-order' },
    undefined,
  ]);
});
