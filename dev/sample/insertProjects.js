import { listParts } from '../../src/database/inventory/partListRepository';
import { saveProject } from '../../src/database/projects/projectRepository';
import { getPartTitle } from '../../src/domain/inventory/part';
import { storePhoto } from '../../src/services/photos';
import { drawCircuitBoard } from './circuitBoard';

/** Runs in the browser, after the sample parts are stored. */
export async function insertSampleProjects(services, projects) {
  const { items: parts } = await listParts(services.database);
  const partIdsByTitle = new Map(parts.map((part) => [getPartTitle(part), part.id]));

  for (const { boardColor, photoCount, lines, steps, ...texts } of projects) {
    const storeBoardPhoto = async (seedText) =>
      storePhoto(services, await convertSvgToJpegUri(drawCircuitBoard(seedText, boardColor)));
    const createStep = async (step) =>
      step.hasPhoto
        ? { text: step.text, photoPath: await storeBoardPhoto(step.text) }
        : { text: step };

    await saveProject(services.database, {
      ...texts,
      photoPaths: await Promise.all(
        Array.from({ length: photoCount }, (_, index) => storeBoardPhoto(texts.title + index)),
      ),
      steps: await Promise.all(steps.map(createStep)),
      lines: lines.map(([title, requiredQty]) => ({
        partId: partIdsByTitle.get(title),
        description: title,
        requiredQty,
      })),
    });
  }
}

/** The preview's image processor, like a phone's, decodes no SVG. */
async function convertSvgToJpegUri(svg) {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = new OffscreenCanvas(image.width, image.height);
  canvas.getContext('2d').drawImage(image, 0, 0);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
}
