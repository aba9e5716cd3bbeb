import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { verifyCard } from '@fishing-permits/domain/api/inspection';
import { MEGABYTE, UPLOAD_LIMITS } from '@fishing-permits/domain/upload-limits';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { createLicense, createMember, createSeller } from '../factories.ts';
import { memberListOf, photoOf, sendFile, shoreOf } from '../heavy-files.ts';
import { geoJson, kml, zip } from '../map-files.ts';
import { postgresBinDir } from '../postgres-server.ts';
import { connect, startInstance, startServices } from './installation.ts';

/** Of each process. It counts memory that is only reserved, too. */
const MEMORY_CAP_BYTES = 1500 * MEGABYTE;

/** What docs/limits.md promises for an instance that is converting pictures. */
const PICTURES_PEAK_BYTES = 800 * MEGABYTE;

const { bytes, pixels, unpackedBytes, boundaryPoints, membersPerList } = UPLOAD_LIMITS;

/** The resident memory of a process and its children. */
function memoryOf(pid: number | string): number {
  try {
    const kilobytes = /VmRSS:\s+(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))?.[1];
    const children = readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8').match(/\d+/g) ?? [];
    return [...children].reduce(
      (sum, child) => sum + memoryOf(child),
      Number(kilobytes ?? 0) * 1024,
    );
  } catch {
    // It ended while it was being read.
    return 0;
  }
}

async function startCapped() {
  const { env } = await startServices();
  const instance = await startInstance(env);
  execFileSync('prlimit', [`--pid=${instance.pid}`, `--data=${MEMORY_CAP_BYTES}`]);
  const { server } = await connect(env, [instance.url]);
  const seller = await createSeller(server);
  const inspector = await createMember(server, seller.orgId, 'inspector');
  const { cardNumber } = await createLicense(server, seller);
  const org = `${instance.url}/api/orgs/${seller.orgId}`;
  const routes = {
    photos: `${org}/areas/${seller.areaId}/photos`,
    boundaries: `${org}/boundaries`,
    members: `${org}/member-lists`,
  };

  return {
    instance,
    upload: (route: keyof typeof routes, content: string | Uint8Array) =>
      sendFile(routes[route], seller.admin.token!, content),
    check: () => inspector.api(verifyCard, { body: { code: cardNumber } }),
  };
}

test.runIf(postgresBinDir && process.platform === 'linux')(
  'under a memory cap, what passes a limit is refused by name, and cards are checked throughout',
  { timeout: 180_000 },
  async () => {
    const { instance, upload, check } = await startCapped();
    const bomb = (name: string) => zip({ [name]: new Uint8Array(unpackedBytes + 1) });
    const signIn = async (body: string) => {
      const headers = { 'content-type': 'application/json' };
      return (await fetch(`${instance.url}/api/sign-in`, { method: 'POST', headers, body })).json();
    };
    const largestPhoto = await photoOf(pixels);

    async function tryEverything() {
      for (const [code, send] of [
        ['too_large', () => signIn(JSON.stringify({ email: 'a'.repeat(MEGABYTE) }))],
        ['invalid_input', () => signIn('['.repeat(15_000) + ']'.repeat(15_000))],
        ['file_too_large', () => upload('photos', Buffer.alloc(bytes + 1))],
        ['too_many_pixels', async () => upload('photos', await photoOf(pixels * 1.01))],
        ['archive_too_large', () => upload('boundaries', bomb('doc.kml'))],
        ['archive_too_large', () => upload('members', bomb('xl/sharedStrings.xml'))],
        ['too_many_shapes', () => upload('boundaries', geoJson([shoreOf(boundaryPoints + 1)]))],
        ['too_many_members', () => upload('members', memberListOf(membersPerList * 50))],
      ] as const) {
        expect(await send()).toMatchObject({ code });
      }

      // The heaviest files that are allowed, sent two at once.
      const photos = await Promise.all([1, 2].map(() => upload('photos', largestPhoto)));
      for (const { photos: stored } of photos) expect(stored).not.toHaveLength(0);
      const maps = [geoJson([shoreOf(boundaryPoints)]), kml([shoreOf(boundaryPoints)])];
      for (const read of await Promise.all(maps.map((map) => upload('boundaries', map))))
        expect(read).toMatchObject({ shapes: [{ name: 'Älgsjön' }] });
      // Small when zipped, but more than a parser may hold.
      const crowded = zip({ 'doc.kml': `<kml>${'<a/>'.repeat(10_000_000)}</kml>` });
      for (const read of await Promise.all([1, 2].map(() => upload('boundaries', crowded))))
        expect(read).toMatchObject({ code: 'file_too_complex' });
    }

    const uploads = { areDone: false };
    async function keepChecking() {
      while (!uploads.areDone) {
        expect(await check()).toMatchObject({ result: 'valid' });
        await setTimeout(50);
      }
    }
    await Promise.all([tryEverything().finally(() => (uploads.areDone = true)), keepChecking()]);
    expect(instance.isRunning(), instance.log()).toBe(true);
  },
);

test.runIf(postgresBinDir && process.platform === 'linux')(
  'no picture takes an instance past its documented memory, and cameras’ photos are accepted',
  { timeout: 180_000 },
  async () => {
    const { instance, upload } = await startCapped();
    const blank = (width: number) =>
      sharp({
        create: { width, height: Math.floor(pixels / width), channels: 4, background: 'teal' },
      });
    const [interlaced, wide, upright, panorama] = await Promise.all([
      blank(8366).toColourspace('rgb16').png({ progressive: true, compressionLevel: 1 }).toBuffer(),
      blank(700_000).toColourspace('rgb16').png({ compressionLevel: 1 }).toBuffer(),
      blank(10_000)
        .withMetadata({ orientation: 6 })
        .jpeg({ chromaSubsampling: '4:4:4' })
        .toBuffer(),
      blank(16_382).jpeg().toBuffer(),
    ]);
    let peakBytes = 0;
    const meter = setInterval(() => (peakBytes = Math.max(peakBytes, memoryOf(instance.pid))), 10);
    onTestFinished(() => clearInterval(meter));
    const uploadAll = (...files: Buffer[]) =>
      Promise.all(files.map((file) => upload('photos', file)));

    const refused = { code: 'too_many_pixels' };
    expect
      .soft(await uploadAll(interlaced, interlaced, wide))
      .toMatchObject([refused, refused, refused]);
    for (const { photos } of await uploadAll(upright, panorama)) expect(photos).not.toHaveLength(0);
    expect(peakBytes).toBeLessThan(PICTURES_PEAK_BYTES);
    expect(peakBytes).toBeGreaterThan(PICTURES_PEAK_BYTES / 2);
  },
);
