import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { FILE_SIZE_HEADER } from '@fishing-permits/domain/api/endpoint';
import type { FastifyReply } from 'fastify';

/** The answer of an endpoint whose response is a file. */
export interface Download {
  fileName: string;
  content: Buffer | Readable;
}

/** A stream waits in a file without a name, so that its size is known while memory stays flat. */
async function measure(content: Buffer | Readable): Promise<[Buffer | Readable, number]> {
  if (Buffer.isBuffer(content)) return [content, content.length];
  const path = join(tmpdir(), `fishing-permits-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    await writeFile(file, content);
    return [file.createReadStream({ start: 0 }), (await file.stat()).size];
  } catch (error) {
    await file.close();
    throw error;
  }
}

export async function sendDownload(
  reply: FastifyReply,
  mediaType: string,
  { fileName, content }: Download,
): Promise<FastifyReply> {
  const plainName = fileName
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[^\w.-]+/g, '-');
  const [body, sizeBytes] = await measure(content);
  return reply
    .type(mediaType)
    .header('content-disposition', `attachment; filename="${plainName}"`)
    .header(FILE_SIZE_HEADER, sizeBytes)
    .send(body);
}
