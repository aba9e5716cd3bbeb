import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { type AddressInfo, connect } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { addAreaFile } from '@fishing-permits/domain/api/area-editor';
import { pathOf } from '@fishing-permits/domain/api/endpoint';
import { expect, test, vi } from 'vitest';
import { createSeller } from '../../../test/factories.ts';
import { startServer } from '../../../test/server.ts';
import { upload } from '../../../test/upload.ts';

const server = await startServer();
await server.app.listen({ host: '127.0.0.1', port: 0 });
const { port } = server.app.server.address() as AddressInfo;

const PDF = '%PDF-1.4\n%%EOF\n';
const FILE = `--x\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n${PDF}`;
const FORM = `${FILE}\r\n--x--\r\n`;

test.for([
  ['at once, before the form', '', FORM.length, 0],
  ['at once, within the file', FILE, FORM.length, 0],
  ['at once, after the whole form', FORM, FORM.length, 0],
  ['later, before the form', '', FORM.length, 50],
  ['later, within the file', FILE, FORM.length, 50],
  ['later, after a body that ends within the file', FILE, FILE.length, 50],
] as const)('an upload frees its slot when its socket closes %s', async ([, sent, length, ms]) => {
  const { admin, orgId, areaId } = await createSeller(server);
  const params = { orgId, id: areaId };
  const head = [
    `POST ${pathOf(addAreaFile, params)} HTTP/1.1`,
    'Host: 127.0.0.1',
    `Authorization: Bearer ${admin.token}`,
    'Content-Type: multipart/form-data; boundary=x',
    `Content-Length: ${length}`,
  ];

  // As many as one user may have under way.
  for (let time = 0; time < 3; time++) {
    const socket = connect(port, '127.0.0.1');
    socket.write(`${head.join('\r\n')}\r\n\r\n${sent}`);
    const [request] = (await once(server.app.server, 'request')) as [IncomingMessage];
    const closed = new Promise((resolve) => request.socket.once('close', resolve));
    if (ms) await setTimeout(ms);
    socket.destroy();
    await closed;
    // Lets the request get past its access check and take its slot.
    await setTimeout(50);
  }
  await vi.waitFor(
    async () => expect((await upload(admin, addAreaFile, PDF, { params })).statusCode).toBe(200),
    5000,
  );
});
