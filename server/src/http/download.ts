import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';

/** The answer of an endpoint whose response is a file. */
export interface Download {
  fileName: string;
  content: Buffer | Readable;
}

export function sendDownload(
  reply: FastifyReply,
  mediaType: string,
  { fileName, content }: Download,
): FastifyReply {
  const plainName = fileName
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[^\w.-]+/g, '-');
  return reply
    .type(mediaType)
    .header('content-disposition', `attachment; filename="${plainName}"`)
    .send(content);
}
