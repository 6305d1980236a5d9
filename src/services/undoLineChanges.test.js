import { createPart, openTestServices } from '../../dev/testing/inventory';
import {
  addProjectLines,
  linkLinesToParts,
  listProjectLines,
} from '../database/projects/projectLineRepository';
import { saveProject } from '../database/projects/projectRepository';
import { undoLineChanges } from './undoLineChanges';

let services;
let projectId;
let partId;

const listLines = () => listProjectLines(services.database, projectId);
const addLines = (lines) => addProjectLines(services.database, { projectId, lines });

beforeEach(async () => {
  services = await openTestServices();
  partId = await createPart(services.database, { partNumber: 'NE555P' });
  projectId = await saveProject(services.database, {
    title: 'Synth',
    lines: [
      { description: 'Timer', requiredQty: 1 },
      { partId, requiredQty: 2 },
    ],
  });
});

const INITIAL_LINES = [
  { description: 'Timer', partId: null, requiredQty: 1 },
  { partNumber: 'NE555P', requiredQty: 2 },
];

test('undoing a link separates the lines that it joined', async () => {
  const [freeTextLine] = await listLines();
  const partIdsByLineId = new Map([[freeTextLine.id, partId]]);
  const lineChange = await linkLinesToParts(services.database, { projectId, partIdsByLineId });

  await undoLineChanges(services.database, [lineChange]);

  expect(await listLines()).toMatchObject(INITIAL_LINES);
});

test('undoing an addition removes new lines and lowers raised ones', async () => {
  const lineChange = await addLines([
    { partId, requiredQty: 5 },
    { description: 'Speaker', requiredQty: 1 },
  ]);

  await undoLineChanges(services.database, [lineChange]);

  expect(await listLines()).toMatchObject(INITIAL_LINES);
});

test('undo is refused after a later change to the list', async () => {
  const lineChange = await addLines([{ description: 'Speaker', requiredQty: 1 }]);
  await addLines([{ partId, requiredQty: 1 }]);

  await expect(undoLineChanges(services.database, [lineChange])).rejects.toMatchObject({
    code: 'projects.undoConflict',
  });
});
