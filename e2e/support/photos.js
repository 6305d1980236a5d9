import { chooseFile } from './actions';
import { getButton } from './inventory';

/** A PNG of one colour, for `chooseFile`. */
export async function createPhotoFile(page, { color = 'teal', width = 640, height = 480 } = {}) {
  const dataUrl = await page.evaluate(drawPng, { color, width, height });
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  return { name: `${color}.png`, mimeType: 'image/png', buffer };
}

/** In the part form, adds a photo from the library. `options` are `createPhotoFile`'s. */
export async function addPartPhoto(page, options) {
  await chooseFile(page, getButton(page, 'Library'), await createPhotoFile(page, options));
  await getButton(page, 'Remove').waitFor();
}

/** Runs in the browser. */
function drawPng({ color, width, height }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  context.fillStyle = color;
  context.fillRect(0, 0, width, height);
  return canvas.toDataURL();
}
