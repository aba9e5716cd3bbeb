import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createSmtp } from './smtp.ts';

const REFUSALS: Record<string, [number, string]> = {
  'nobody@example.com': [550, '5.1.1 No such user'],
  'later@example.com': [451, '4.3.0 Try later'],
  'relay@example.com': [550, '5.7.1 Relaying denied'],
};

const received: { recipients: string[]; source: string }[] = [];
const smtpServer = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, done) =>
    password === 'p@ss word' ? done(null, { user: username }) : done(new Error('Wrong password')),
  onRcptTo({ address }, _session, done) {
    const refusal = REFUSALS[address];
    done(refusal && Object.assign(new Error(refusal[1]), { responseCode: refusal[0] }));
  },
  onData(stream, { envelope }, done) {
    const message = { recipients: envelope.rcptTo.map(({ address }) => address), source: '' };
    received.push(message);
    stream.on('data', (chunk) => (message.source += chunk)).on('end', done);
  },
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
afterAll(() => new Promise<void>((done) => smtpServer.close(done)));

const from = 'Fiskekort <kort@example.org>';
const { port } = smtpServer.server.address() as AddressInfo;
const smtp = createSmtp({ url: `smtp://kort:p%40ss%20word@127.0.0.1:${port}`, from });
const mail = {
  id: 'm1',
  date: '2027-01-06T12:00:00Z',
  to: 'asa@example.com',
  subject: 'Hej',
  text: 'Hej',
  attachments: [],
};

test('delivers a mail with its attachment, and a subject cannot add a header', async () => {
  const pdf = Buffer.from('%PDF-1.3');
  const sent = await smtp.send({
    ...mail,
    subject: 'Sjön\r\nBcc: other@example.com',
    attachments: [{ fileName: 'permit.pdf', render: async () => pdf }],
  });

  expect(sent).toBe('sent');
  expect(received).toMatchObject([{ recipients: ['asa@example.com'] }]);
  const source = received[0]?.source;
  expect(source).toContain('Message-ID: <m1@example.org>');
  expect(source).toContain('Content-Type: application/pdf');
  expect(source).toContain(pdf.toString('base64'));
  expect(source).not.toMatch(/^Bcc:/m);
});

test('gives up on an unknown recipient, and fails for a retry on anything else', async () => {
  expect(await smtp.send({ ...mail, to: 'nobody@example.com' })).toBe('rejected');
  await expect(smtp.send({ ...mail, to: 'later@example.com' })).rejects.toThrow('Try later');
  await expect(smtp.send({ ...mail, to: 'relay@example.com' })).rejects.toThrow('Relaying');
  const misconfigured = createSmtp({ url: `smtp://kort:wrong@127.0.0.1:${port}`, from });
  await expect(misconfigured.send(mail)).rejects.toThrow('Wrong password');
});

test('does not wait for ever on a server that says nothing', async () => {
  const silent = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void silent.close());
  await once(silent, 'listening');
  const url = `smtp://127.0.0.1:${(silent.address() as AddressInfo).port}`;
  await expect(createSmtp({ url, from, timeoutMs: 50 }).send(mail)).rejects.toMatchObject({
    code: 'ETIMEDOUT',
  });
});
