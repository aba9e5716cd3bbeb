import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createSmtp } from './smtp.ts';

/** What the server answers to the next recipient. */
const refusals: string[] = [];
const received: { recipients: string[]; source: string }[] = [];
const smtpServer = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, done) =>
    password === 'p@ss word' ? done(null, { user: username }) : done(new Error('Wrong password')),
  onRcptTo(_address, _session, done) {
    const refusal = refusals.pop();
    if (!refusal) return done();
    done(Object.assign(new Error(refusal.slice(4)), { responseCode: Number.parseInt(refusal) }));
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

test.for([
  ['kassor@fiskevård.example', 'kassor@xn--fiskevrd-f0a.example'],
  ['anna@straße.example', 'anna@xn--strae-oqa.example'],
] as const)('mail to %s is addressed in ASCII, which every server takes', async ([to, ascii]) => {
  expect(await smtp.send({ ...mail, to })).toBe('sent');
  expect(received.at(-1)).toMatchObject({
    recipients: [to],
    source: expect.stringContaining(`To: ${ascii}`),
  });
});

test.for([
  '550 5.1.1 The email account that you tried to reach does not exist',
  '550 5.1.10 RESOLVER.ADR.RecipientNotFound',
  '553 5.1.2 We were unable to find the recipient domain',
  '501 5.1.3 Bad recipient address syntax',
  '550 No such user here',
  '550 Unknown user',
])('gives up when the answer is "%s"', async (refusal) => {
  refusals.push(refusal);
  expect(await smtp.send(mail)).toBe('rejected');
});

test.for([
  '450 4.1.1 User unknown, try later',
  '550 relay not permitted',
  '550 5.7.1 Relaying denied',
  '553 5.1.8 Domain of sender address does not exist',
  '550 5.1.0 Sender address rejected: User unknown in virtual mailbox table',
  '550 Sender verify failed: unknown user',
  '550 5.4.5 Daily sending quota exceeded',
  '552 5.2.2 Mailbox full',
  '550 Administrative prohibition',
])('fails for a retry when the answer is "%s"', async (refusal) => {
  refusals.push(refusal);
  await expect(smtp.send(mail)).rejects.toThrow(refusal.slice(4));
});

test('fails for a retry when our password is wrong', async () => {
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
