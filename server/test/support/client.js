import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import supertest from 'supertest';

/** A sharp pipeline for a plain image; the caller picks the format. */
export function createImage(width = 40, height = 30, background = 'green') {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** One install of the app. */
export function createClient(serverUrl, installId = randomUUID()) {
  const send = (method, path) => supertest(serverUrl)[method](path).set('X-Install-Id', installId);
  const upload = (bytes) => send('post', '/media').attach('photo', bytes, 'photo.jpg');

  return {
    installId,
    get: (path) => send('get', path),
    post: (path, body) => send('post', path).send(body),
    put: (path, body) => send('put', path).send(body),
    delete: (path) => send('delete', path),
    upload,
    async uploadPhoto() {
      const response = await upload(await createImage().jpeg().toBuffer()).expect(201);
      return response.body.url;
    },
    async createProject(input) {
      const body = { title: 'Clock', ...input };
      return (await send('post', '/projects').send(body).expect(201)).body;
    },
    async createPart(input) {
      const body = { partNumber: 'NE555P', ...input };
      return (await send('post', '/parts').send(body).expect(201)).body;
    },
  };
}
