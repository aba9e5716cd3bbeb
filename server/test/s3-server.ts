import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { S3 } from '@aws-sdk/client-s3';
import type { S3Settings } from '../src/providers/files/s3-store.ts';
import { freePort } from './postgres-server.ts';

export const weedProgram =
  process.env.WEED ??
  process.env
    .PATH!.split(delimiter)
    .map((dir) => join(dir, 'weed'))
    .find(existsSync);

if (!weedProgram) {
  process.emitWarning('SKIPPED: the tests on a real S3 server. Install SeaweedFS, or set WEED.');
}

const credentials = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };

async function createBucket({ bucket: Bucket, region, endpoint }: S3Settings) {
  const s3 = new S3({ region, endpoint, credentials, forcePathStyle: true, maxAttempts: 1 });
  for (let triesLeft = 300; ; triesLeft--) {
    try {
      await s3.createBucket({ Bucket });
      return;
    } catch (error) {
      if (triesLeft === 0) throw error;
      await setTimeout(200);
    }
  }
}

/** A SeaweedFS of our own on loopback, with one empty bucket. */
export async function startS3() {
  const dir = await mkdtemp(join(tmpdir(), 'fishing-permits-s3-'));
  const identity = {
    name: 'test',
    credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  await writeFile(join(dir, 's3.json'), JSON.stringify({ identities: [identity] }));

  const ports: Record<string, number> = { 's3.port.iceberg': 0 };
  for (const part of ['master', 'volume', 'filer', 's3']) {
    ports[`${part}.port`] = await freePort();
    ports[`${part}.port.grpc`] = await freePort();
  }
  const flags = {
    ...ports,
    dir,
    ip: '127.0.0.1',
    s3: true,
    's3.config': 's3.json',
    'master.telemetry': false,
    'master.raftHashicorp': true,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 32,
  };
  const weed = spawn(
    weedProgram!,
    ['server', ...Object.entries(flags).map(([flag, value]) => `-${flag}=${value}`)],
    { cwd: dir, stdio: 'ignore' },
  );
  const exited = once(weed, 'exit');
  async function remove() {
    weed.kill('SIGKILL');
    await exited;
    await rm(dir, { recursive: true });
  }

  const endpoint = `http://127.0.0.1:${ports['s3.port']}`;
  const settings: S3Settings = { bucket: 'permits', region: 'us-east-1', endpoint, ...credentials };
  await createBucket(settings).catch(async (error: unknown) => {
    await remove();
    throw error;
  });
  return { settings, remove };
}
