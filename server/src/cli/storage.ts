/** Where a real installation keeps its data. */
import { resolve } from 'node:path';
import { type InferType, string } from 'yup';
import { createDiskStore } from '../providers/files/disk-store.ts';
import type { FileStore } from '../providers/files/file-store.ts';
import { openS3Store } from '../providers/files/s3-store.ts';
import { commonEnvironment, postgresUrl, webAddress } from './environment.ts';

const neededForS3 = string().when('S3_BUCKET', ([bucket], setting) =>
  bucket ? setting.required('${path} is needed with S3_BUCKET') : setting,
);

export const storageEnvironment = commonEnvironment.shape({
  DATABASE_URL: postgresUrl.required(),
  S3_BUCKET: string(),
  S3_REGION: string().default('us-east-1'),
  S3_ENDPOINT: webAddress,
  S3_ACCESS_KEY_ID: neededForS3,
  S3_SECRET_ACCESS_KEY: neededForS3,
});

export async function openFileStore(env: InferType<typeof storageEnvironment>): Promise<FileStore> {
  const {
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: accessKeyId = '',
    S3_SECRET_ACCESS_KEY: secretAccessKey = '',
  } = env;
  if (!bucket) return createDiskStore(resolve(env.DATA_DIR));
  return openS3Store({
    bucket,
    region: env.S3_REGION,
    endpoint: env.S3_ENDPOINT,
    accessKeyId,
    secretAccessKey,
  });
}
