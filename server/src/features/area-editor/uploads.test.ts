import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as api from '@fishing-permits/domain/api/area-editor';
import { getArea } from '@fishing-permits/domain/api/catalogue';
import { type Endpoint, pathOf } from '@fishing-permits/domain/api/endpoint';
import { UPLOAD_LIMITS } from '@fishing-permits/domain/upload-limits';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createSeller } from '../../../test/factories.ts';
import { onPostgres, startServer } from '../../../test/server.ts';
import { upload } from '../../../test/upload.ts';

const server = await startServer();
const PDF = '%PDF-1.4\n1 0 obj <<>> endobj\n%%EOF\n';

const picture = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'steelblue' } });
const fetchMedia = (path: string) => server.guest.send({ path });
const metadataOf = async (url: string) => sharp((await fetchMedia(url)).rawPayload).metadata();
const storedKeys = () => Array.fromAsync(server.context.files.list());

async function openArea() {
  const { admin, orgId, areaId } = await createSeller(server);
  const params = { orgId, id: areaId };
  const add = async (endpoint: Endpoint, content: Uint8Array | string, options = {}) =>
    (await upload(admin, endpoint, content, { params, ...options })).json();
  return { admin, params, add };
}

test('a photo is turned upright, resized and stripped of its position', async () => {
  const { params, add } = await openArea();
  const fromCamera = await picture(2400, 1200)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '59/1 0/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await add(api.addPhoto, fromCamera, { query: { credit: 'Foto: Åsa' }, name: 'wrong.png' });

  const { photos, thumbnailUrl } = await server.guest.api(getArea, { params });
  expect(photos).toMatchObject([{ credit: 'Foto: Åsa', thumbnailUrl }]);
  const large = await metadataOf(photos[0]!.url);
  expect(large).toMatchObject({ format: 'webp', width: 800, height: 1600 });
  expect([large.exif, large.xmp, large.orientation]).toEqual([undefined, undefined, undefined]);
  expect(await metadataOf(thumbnailUrl!)).toMatchObject({ width: 360, height: 720 });
});

test('photos are ordered, limited, and deleted from the store once removed', async () => {
  const { admin, params, add } = await openArea();
  const small = await picture(8, 8).png().toBuffer();
  for (let count = 0; count < UPLOAD_LIMITS.photosPerArea; count++) await add(api.addPhoto, small);
  expect(await add(api.addPhoto, small)).toMatchObject({ code: 'limit_reached' });

  const [first, second, ...rest] = (await admin.api(api.getOwnArea, { params })).photoUrls;
  const body = { photos: [{ url: second!, credit: 'Bo' }] };
  const arranged = await admin.api(api.arrangePhotos, { params, body });
  expect(arranged.photoUrls).toEqual([second, first, ...rest]);
  expect(arranged.photos[0]!.credit).toBe('Bo');

  await admin.api(api.removePhoto, { params, query: { url: second! } });
  await server.runJobs();
  expect((await fetchMedia(second!)).statusCode).toBe(404);
  expect((await fetchMedia(arranged.thumbnailUrl!)).statusCode).toBe(404);
  expect((await fetchMedia(first!)).statusCode).toBe(200);
});

test('a PDF is served as it came, and never as a page', async () => {
  const { admin, params, add } = await openArea();
  const [file] = (await add(api.addAreaFile, PDF, { name: 'Djupkarta_Törn.html' })).files;
  expect(file).toMatchObject({ title: 'Djupkarta Törn', sizeBytes: PDF.length });

  const response = await fetchMedia(file.url);
  expect(response.body).toBe(PDF);
  expect(response.headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': 'attachment',
    'content-security-policy': "sandbox; default-src 'none'",
    'x-content-type-options': 'nosniff',
    'cache-control': 'public, max-age=31536000, immutable, s-maxage=600',
  });
  expect((await fetchMedia('/media/uploads/..%2Fsecrets.png')).statusCode).toBe(404);

  const ofFile = { ...params, partId: file.id };
  const renamed = await admin.api(api.renameAreaFile, { params: ofFile, body: { title: 'Karta' } });
  expect(renamed.files[0]!.title).toBe('Karta');
  expect((await admin.api(api.removeAreaFile, { params: ofFile })).files).toEqual([]);
  await server.runJobs();
  expect((await fetchMedia(file.url)).statusCode).toBe(404);
});

test('a TIFF becomes a picture that a phone opens', async () => {
  const { add } = await openArea();
  const scan = await picture(8192, 400).tiff({ compression: 'lzw' }).toBuffer();
  const [file] = (await add(api.addAreaFile, scan)).files;
  expect(file.mimeType).toBe('image/png');
  expect(await metadataOf(file.url)).toMatchObject({ format: 'png', width: 4096, height: 200 });
});

test('a file that cannot be used is refused by its cause, and nothing is stored', async () => {
  const { admin, params, add } = await openArea();
  const jpeg = await picture(800, 800).jpeg().toBuffer();
  const huge = Buffer.from(jpeg);
  huge.fill(0x30, huge.indexOf('ffc0', 0, 'hex') + 5, huge.indexOf('ffc0', 0, 'hex') + 9);
  const twoPages = await sharp([jpeg, jpeg], { join: { animated: true } })
    .tiff()
    .toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const before = await storedKeys();

  for (const [endpoint, content, code] of [
    [api.addPhoto, svg, 'not_a_picture'],
    [api.addPhoto, PDF, 'not_a_picture'],
    [api.addPhoto, '\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'heic_picture'],
    [api.addPhoto, jpeg.subarray(0, 1000), 'file_damaged'],
    [api.addPhoto, huge, 'too_many_pixels'],
    [api.addPhoto, '', 'file_missing'],
    [api.addAreaFile, '<html><script></script></html>', 'not_a_document'],
    [api.addAreaFile, PDF.slice(0, 20), 'file_damaged'],
    [api.addAreaFile, twoPages, 'several_pages'],
    [api.addAreaFile, Buffer.alloc(UPLOAD_LIMITS.bytes + 1), 'file_too_large'],
  ] as const) {
    expect(await add(endpoint, content, { name: 'photo.jpg' })).toMatchObject({ code });
  }
  for (const [type, body] of [
    ['application/json', '{}'],
    ['multipart/form-data', 'no boundary'],
    [
      'multipart/form-data; boundary=x',
      '--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
    ],
  ] as const) {
    const path = pathOf(api.addPhoto, params);
    const response = await admin.send({
      method: 'POST',
      path,
      headers: { 'content-type': type },
      body,
    });
    expect(response.json()).toMatchObject({ code: 'file_missing' });
  }
  expect(await storedKeys()).toEqual(before);
});

const samples = process.env.SAMPLE_DATA;
const samplesIn = (folder: string) =>
  samples ? readdirSync(join(samples, folder)).map((name) => join(folder, name)) : [];

describe.runIf(samples && !onPostgres)('real files', () => {
  test.for(samplesIn('depth-maps'))('%s opens on a phone', async (name) => {
    const { add } = await openArea();
    const [file] = (await add(api.addAreaFile, readFileSync(join(samples!, name)))).files;
    expect(file.mimeType).toBe(name.endsWith('.pdf') ? 'application/pdf' : 'image/png');
    expect(file.sizeBytes).toBeLessThan(3_000_000);
    if (!name.endsWith('.tif')) return;
    const { width, height } = await metadataOf(file.url);
    expect(Math.max(width, height)).toBe(4096);
  });

  test.for(samplesIn('photos'))('%s becomes a light photo', async (name) => {
    const { add } = await openArea();
    const [photo] = (await add(api.addPhoto, readFileSync(join(samples!, name)))).photos;
    expect((await fetchMedia(photo.thumbnailUrl)).rawPayload.length).toBeLessThan(80_000);
  });
});
