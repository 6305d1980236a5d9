import sharp from 'sharp';
import { expect } from 'vitest';
import { createImage } from './support/client.js';
import { test } from './support/fixtures.js';

const FIVE_MEGABYTES = 5 * 1024 * 1024;
const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><rect/></svg>';

async function uploadAndDownload(client, image) {
  const { body } = await client.upload(await image.toBuffer()).expect(201);
  return sharp((await client.get(body.url)).body);
}

async function createPaddedJpeg(byteCount) {
  return Buffer.concat([await createImage().jpeg().toBuffer()], byteCount);
}

async function createTruncatedJpeg() {
  const bytes = await createImage(800, 600).jpeg().toBuffer();
  return bytes.subarray(0, bytes.length / 2);
}

test('a rotated photo comes back upright', async ({ owner }) => {
  const image = createImage(40, 30).withMetadata({ orientation: 6 }).jpeg();

  const metadata = await (await uploadAndDownload(owner, image)).metadata();

  expect([metadata.width, metadata.height, metadata.orientation]).toEqual([30, 40, undefined]);
});

test('a photo comes back without its GPS position', async ({ owner }) => {
  const gps = { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' };
  const image = createImage().withExif({ IFD3: gps }).jpeg();
  expect((await sharp(await image.toBuffer()).metadata()).exif).toBeDefined();

  const metadata = await (await uploadAndDownload(owner, image)).metadata();

  expect(metadata.exif).toBeUndefined();
});

test.for(['jpeg', 'png', 'webp'])(
  'a large %s becomes a JPEG of 1600 px',
  async (format, { owner }) => {
    const photo = await uploadAndDownload(owner, createImage(2000, 1000).toFormat(format));

    expect(await photo.metadata()).toMatchObject({ format: 'jpeg', width: 1600, height: 800 });
  },
);

test('transparency becomes white', async ({ owner }) => {
  const photo = await uploadAndDownload(owner, createImage(1, 1, '#00000000').png());

  expect([...(await photo.raw().toBuffer())]).toEqual([255, 255, 255]);
});

test('a thumbnail is 600 px', async ({ owner }) => {
  const { body } = await owner.upload(await createImage(1200, 900).jpeg().toBuffer());
  const { thumbnailUrl } = await owner.createPart({ photoUrl: body.url });

  const thumbnail = sharp((await owner.get(thumbnailUrl)).body);

  expect(await thumbnail.metadata()).toMatchObject({ width: 600, height: 450 });
});

test('a photo may be cached forever and embedded anywhere', async ({ owner }) => {
  const response = await owner.get(await owner.uploadPhoto());

  expect(response.headers).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'public, max-age=31536000, immutable',
    'cross-origin-resource-policy': 'cross-origin',
  });
});

test.for([
  ['5 MB', 201, () => createPaddedJpeg(FIVE_MEGABYTES)],
  ['5 MB and a byte', 413, () => createPaddedJpeg(FIVE_MEGABYTES + 1)],
  ['25 megapixels', 201, () => createImage(5000, 5000).jpeg().toBuffer()],
  ['25 megapixels and a row', 413, () => createImage(5000, 5001).jpeg().toBuffer()],
  ['an SVG', 415, () => Buffer.from(SVG)],
  ['a GIF', 415, () => createImage().gif().toBuffer()],
  ['a truncated JPEG', 415, createTruncatedJpeg],
  ['an empty file', 415, () => Buffer.alloc(0)],
])('an upload of %s is %i', async ([, expectedStatus, createBytes], { owner }) => {
  expect((await owner.upload(await createBytes())).status).toBe(expectedStatus);
});

test('an upload in another field is a 400 that names photo', async ({ owner }) => {
  const response = await owner.post('/media').attach('file', Buffer.from('x'), 'photo.jpg');

  expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'photo' }] });
});

test('a truncated multipart body is 400', async ({ owner }) => {
  const body = '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc';

  const response = await owner.post('/media', body).type('multipart/form-data; boundary=b');

  expect(response.status).toBe(400);
});

test.for(['missing.jpg', '..%2Fpackage.json', '%00', '00000000-0000-4000-8000-000000000000.jpg'])(
  'GET /media/%s is a 404 that is not cached',
  async (name, { owner }) => {
    const response = await owner.get(`/media/${name}`);

    expect([response.status, response.headers['cache-control']]).toEqual([404, 'no-store']);
  },
);
