import { expectNoAccessibilityViolations } from './support/accessibility';
import { chooseFile, openApp } from './support/actions';
import { expect, test } from './support/fixtures';
import { previewCsv } from './support/importActions';
import { addPart, getButton, openTab } from './support/inventory';
import {
  addFreeTextLine,
  addLinkedLine,
  addStep,
  showSegment,
  startProject,
} from './support/projects';

const PHOTO_PATH = 'assets/icon.png';

const KICAD_CSV = `"Source:","synth.kicad_sch"
"Tool:","Eeschema 7.0.10"

"Ref","Qnty","Value","Footprint"
"R1, R2","2","10k","Resistor_SMD:R_0603"
"U1","1","NE555P","Package_DIP:DIP-8"
`;

const getSteps = (page) => getButton(page, /^Step \d/);

async function dragStep(page, { fromIndex, toIndex }) {
  const handles = page.getByTestId('step-drag-handle');
  const target = await handles.nth(toIndex).boundingBox();
  await handles.nth(fromIndex).hover();
  await page.mouse.down();
  await expect(page.getByTestId('dragged-step')).toBeVisible();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
  await page.mouse.up();
}

test('a new project keeps its photo, parts and steps across a reload', async ({ page }) => {
  await openApp(page);
  await addPart(page, { partNumber: 'R-100', stock: { A1: 8 } });
  await startProject(page, 'Night light');
  await chooseFile(page, getButton(page, 'Library'), PHOTO_PATH);
  await expect(page.getByText('Cover', { exact: true })).toBeVisible();
  await showSegment(page, 'Parts');
  await addLinkedLine(page, { partNumber: 'R-100', quantity: 10 });
  await addFreeTextLine(page, 'Speaker');
  await showSegment(page, 'Steps');
  await addStep(page, 'Solder the resistors');
  await getButton(page, 'Save').click();
  await expect(page.getByText('0 of 2 parts in stock')).toBeVisible();

  await openApp(page);
  await openTab(page, 'Projects');
  await getButton(page, /Night light 1 step · 2 parts Short 3/).click();

  await expect(getButton(page, 'View photo 1 of 1')).toBeVisible();
  await expect(getButton(page, 'R-100 Have 8, need 10 · in A1 Short 2')).toBeVisible();
  await showSegment(page, 'Steps');
  await expect(page.getByText('Solder the resistors')).toBeVisible();
});

test('steps dragged into a new order keep it across a reload', async ({ page }) => {
  await openApp(page);
  await startProject(page, 'Night light');
  await showSegment(page, 'Steps');
  for (const text of ['Test', 'Solder', 'Flash']) await addStep(page, text);
  await getButton(page, 'Save').click();
  await getButton(page, 'Edit').click();
  await showSegment(page, 'Steps');

  await dragStep(page, { fromIndex: 0, toIndex: 2 });

  await expect(getSteps(page)).toHaveText(['1Solder', '2Flash', '3Test']);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit')).toBeVisible();
  await openApp(page);
  await openTab(page, 'Projects');
  await getButton(page, /Night light/).click();
  await showSegment(page, 'Steps');
  await expect(page.getByText(/^(Solder|Flash|Test)$/)).toHaveText(['Solder', 'Flash', 'Test']);
});

test("a KiCad list becomes a new project's lines", async ({ page }) => {
  await openApp(page);
  await startProject(page, 'Synth');
  await showSegment(page, 'Parts');

  await getButton(page, /Import parts list/).click();
  await previewCsv(page, KICAD_CSV);
  await getButton(page, /^Import \d/).click();
  await getButton(page, 'Done').click();

  await expect(page.getByText('0 of 2 parts in stock')).toBeVisible();
  await expect(getButton(page, /^10k.*Have 0, need 2/)).toBeVisible();
});

test('deleting a part names its project and turns the line into free text', async ({ page }) => {
  await openApp(page);
  await addPart(page, { partNumber: 'R-100', stock: { A1: 8 } });
  await startProject(page, 'Night light');
  await showSegment(page, 'Parts');
  await addLinkedLine(page, { partNumber: 'R-100', quantity: 2 });
  await getButton(page, 'Save').click();
  await getButton(page, /^R-100 Have 8/).click();

  await expect(getButton(page, /Night light Needs 2/)).toBeVisible();
  await getButton(page, 'More').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('dialog').getByText('Night light')).toBeVisible();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, 'R-100 Have 0, need 2 Short 2')).toBeVisible();
});

test('the project screens have no accessibility violations', async ({ page }) => {
  await openApp(page, { sample: '' });
  await openTab(page, 'Projects');
  await expect(page.getByText('2 of 4 ready to build')).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await getButton(page, /Stepped tone synth/).click();
  await expect(page.getByText('7 of 9 parts in stock')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await showSegment(page, 'Steps');
  await expectNoAccessibilityViolations(page);

  await getButton(page, 'Edit').click();
  for (const segment of ['Details', 'Parts', 'Steps']) {
    await showSegment(page, segment);
    await expectNoAccessibilityViolations(page);
  }
});
