import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { openRelease } from '../../../test/fixtures/open-release.ts';

test('a log from before a refund that 0.1.0 made is not judged as revoked', async () => {
  const { known, app, close } = await openRelease('0.1.0');
  onTestFinished(close);
  const refunded = known.licenses.find(({ status }: { status: string }) => status === 'revoked');

  async function judgedAt(checkedAt: string) {
    const reply = await app.inject({
      method: 'PUT',
      url: `/api/inspection-logs/${randomUUID()}`,
      headers: { authorization: `Bearer ${known.adminToken}` },
      body: {
        orgId: known.orgId,
        code: refunded.qrCode,
        result: 'not_yet_valid',
        wasOffline: true,
        checkedAt,
      },
    });
    return reply.json().serverResult;
  }
  expect(await judgedAt('2027-01-11T04:49:00.000Z')).toBe('not_yet_valid');
  expect(await judgedAt(known.now)).toBe('revoked');
});
