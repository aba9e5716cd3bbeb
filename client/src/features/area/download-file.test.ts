import { seedDevice } from '@test/device';
import { sampleProfile } from '@test/samples';
import { mediaUrl } from '@/data/api';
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
