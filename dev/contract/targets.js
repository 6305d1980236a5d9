import { randomUUID } from 'node:crypto';

import axios from 'axios';

import { createFakeApi } from '../fakeApi';
import { startTemporaryServer } from '../server/serverProcess';

// A white PNG of one pixel.
const PHOTO_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWP4//8/AAX+Av5Y8msOAAAAAElFTkSuQmCC',
  'base64',
);

async function startFakeTarget() {
  return { axiosConfig: { adapter: createFakeApi().adapter }, stop: async () => {} };
}

async function startServerTarget() {
  const databaseName = `tinkertray_contract_${randomUUID().slice(0, 8)}`;
  const server = await startTemporaryServer(databaseName, { PORT: '0' });
  return { axiosConfig: { baseURL: server.url, proxy: false }, stop: server.stop };
}

/** The implementations that must behave alike, as rows for `describe.each`. */
export const TARGETS = [
  ['the fake API', startFakeTarget],
  ['the real server', startServerTarget],
];

/** An axios client that resolves for every status. `installId` null sends no header. */
export function createClient(target, installId = randomUUID()) {
  return axios.create({
    ...target.axiosConfig,
    headers: { 'X-Install-Id': installId },
    validateStatus: () => true,
  });
}

export async function uploadPhoto(client) {
  const form = new FormData();
  form.append('photo', new Blob([PHOTO_BYTES]), 'photo.png');
  return (await client.post('/media', form)).data.url;
}
