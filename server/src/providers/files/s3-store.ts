import { Readable } from 'node:stream';
import { checkedKey, type FileStore, isFileKey } from './file-store.ts';

export interface S3Settings {
  bucket: string;
  region: string;
  /** For a store other than Amazon's. */
  endpoint?: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const PREFIX = 'uploads/';

/** Files in a private bucket of any S3-compatible store, which all instances share. */
export async function openS3Store(settings: S3Settings): Promise<FileStore> {
  const { bucket: Bucket, region, endpoint, accessKeyId, secretAccessKey } = settings;
  const sdk = await import('@aws-sdk/client-s3');
  const s3 = new sdk.S3({
    region,
    endpoint,
    forcePathStyle: endpoint !== undefined,
    credentials: { accessKeyId, secretAccessKey },
    // Many compatible stores refuse the checksums that Amazon's SDK adds unasked.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 5000, socketTimeout: 30_000 },
  });
  const objectAt = (key: string): { Bucket: string; Key: string } => ({
    Bucket,
    Key: PREFIX + checkedKey(key),
  });

  return {
    async put(key, content) {
      await s3.putObject({ ...objectAt(key), Body: content });
    },
    async get(key) {
      try {
        const { Body, ContentLength = 0 } = await s3.getObject(objectAt(key));
        return Body instanceof Readable ? { content: Body, sizeBytes: ContentLength } : null;
      } catch (error) {
        if (error instanceof sdk.NoSuchKey) return null;
        throw error;
      }
    },
    async delete(key) {
      await s3.deleteObject(objectAt(key));
    },
    async *list() {
      const pages = sdk.paginateListObjectsV2({ client: s3 }, { Bucket, Prefix: PREFIX });
      for await (const { Contents = [] } of pages) {
        yield* Contents.map(({ Key = '' }) => Key.slice(PREFIX.length)).filter(isFileKey);
      }
    },
  };
}
