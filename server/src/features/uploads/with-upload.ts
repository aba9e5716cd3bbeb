import { finished } from 'node:stream/promises';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { UPLOAD_LIMITS } from '@fishing-permits/domain/upload-limits';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context.ts';
import { countTry } from '../../http/rate-limit.ts';
import type { Caller } from '../../http/session.ts';

export interface Upload {
  /** As the sender gave it. It says nothing about the content. */
  name: string;
  content: Buffer;
}

const UPLOADS = { name: 'upload', tries: 300, perMinutes: 60 };
/** Each is held in memory. One slow sender must not take every slot. */
const MAX_UNDER_WAY = { all: 8, perUser: 3 };
const FORM_OVERHEAD_BYTES = 10_000;

const underWay = new Set<{ userId: string }>();

async function readFile(request: FastifyRequest, maxBytes: number): Promise<Upload | undefined> {
  const limits = { fileSize: maxBytes, files: 1, fields: 5, fieldSize: 1000 };
  const part = await request.file({ limits });
  return part && { name: part.filename, content: await part.toBuffer() };
}

async function receive(request: FastifyRequest, maxBytes: number): Promise<Upload> {
  const tooLarge = new Refusal('file_too_large', { message: `The limit is ${maxBytes} bytes.` });
  if (Number(request.headers['content-length']) > maxBytes + FORM_OVERHEAD_BYTES) throw tooLarge;

  try {
    const reading = readFile(request, maxBytes);
    // The parser waits for ever on a socket that closed before it began. `finished` rejects then.
    const file = await Promise.race([reading, finished(request.raw).then(() => reading)]);
    if (file?.content.length) return file;
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge;
    // Whatever else the parser throws means that the form is malformed or was cut off.
  }
  throw new Refusal('file_missing');
}

/** Receives the file of an endpoint with `upload: true`, within the limits, and hands it on. */
export async function withUpload<Result>(
  context: Context,
  { request, caller }: { request: FastifyRequest; caller: Caller },
  handle: (upload: Upload) => Promise<Result>,
  maxBytes = UPLOAD_LIMITS.bytes,
): Promise<Result> {
  const slot = { userId: caller.userId };
  await countTry(context, UPLOADS, slot.userId);
  const own = [...underWay].filter(({ userId }) => userId === slot.userId);
  if (own.length >= MAX_UNDER_WAY.perUser) throw new Refusal('rate_limited');
  if (underWay.size >= MAX_UNDER_WAY.all) throw new Refusal('unavailable');

  underWay.add(slot);
  try {
    return await handle(await receive(request, maxBytes));
  } finally {
    underWay.delete(slot);
  }
}
