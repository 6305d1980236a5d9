import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import path from 'node:path';

import { SERVER_DIRECTORY } from '../../server/serverProcess';
import { BOARD_COLORS, drawCircuitBoard } from '../circuitBoard';
import sampleParts from './parts.json';
import sampleProjects from './projects.json';

// The server refuses SVG, and only its package depends on an image library.
const requireServerPackage = createRequire(path.join(SERVER_DIRECTORY, 'package.json'));

/** A client with an install id of its own, so that each sample has a different author. */
function createAuthorClient(serverUrl) {
  const installId = randomUUID();

  async function sendRequest(route, { headers, ...options } = {}) {
    const response = await fetch(serverUrl + route, {
      ...options,
      headers: { ...headers, 'X-Install-Id': installId },
    });
    if (!response.ok) {
      throw new Error(`Seeding ${route} failed with ${response.status}: ${await response.text()}`);
    }
    return response.json();
  }

  function postJson(route, body) {
    const headers = { 'Content-Type': 'application/json' };
    return sendRequest(route, { method: 'POST', headers, body: JSON.stringify(body) });
  }

  async function uploadSvg(svg) {
    const sharp = requireServerPackage('sharp');
    const body = new FormData();
    body.append('photo', new Blob([await sharp(Buffer.from(svg)).png().toBuffer()]), 'board.png');
    return (await sendRequest('/media', { method: 'POST', body })).url;
  }

  return { sendRequest, postJson, uploadSvg };
}

/** A key of `quantities` is a catalog part number, or else a free-text description. */
function buildRequiredPart([key, qty]) {
  const part = sampleParts.find(({ partNumber }) => partNumber === key);
  return part
    ? { brand: part.brand, partNumber: part.partNumber, description: part.description, qty }
    : { description: key, qty };
}

async function publishProject(client, { title, description, boardColor, steps, quantities }) {
  const [coverUrl, detailUrl, stepUrl] = await Promise.all(
    ['cover', 'detail', 'step'].map((view) =>
      client.uploadSvg(drawCircuitBoard(`${title} ${view}`, BOARD_COLORS[boardColor])),
    ),
  );
  await client.postJson('/projects', {
    title,
    description,
    photoUrls: [coverUrl, detailUrl],
    steps: steps.map((text, order) => ({ order, text, photoUrl: order === 1 ? stepUrl : null })),
    parts: Object.entries(quantities).map(buildRequiredPart),
  });
}

async function publishPart(client, part) {
  const photoUrl =
    part.category === 'Microcontrollers'
      ? await client.uploadSvg(drawCircuitBoard(part.partNumber, BOARD_COLORS.green))
      : null;
  await client.postJson('/parts', { ...part, photoUrl });
}

/** Publishes the sample projects and parts through the API, unless the library has any record. */
export async function seedEmptyLibrary(serverUrl) {
  const { sendRequest } = createAuthorClient(serverUrl);
  const pages = await Promise.all([sendRequest('/projects'), sendRequest('/parts')]);
  if (pages.some((page) => page.items.length > 0)) {
    return;
  }

  for (const project of sampleProjects) {
    await publishProject(createAuthorClient(serverUrl), project);
  }
  for (const part of sampleParts) {
    await publishPart(createAuthorClient(serverUrl), part);
  }
}
