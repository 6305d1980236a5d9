import { act, screen, userEvent } from '@testing-library/react-native';

import { importCsv, listImportedParts } from '../../../dev/testing/importCsv';
import { openTestServices } from '../../../dev/testing/inventory';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  findButton,
  pressButton,
  pressRadio,
  returnToForeground,
} from '../../../dev/testing/screenActions';
import { listBins } from '../../database/inventory/binRepository';
import { createBinLink } from '../../domain/scan/barcode';

const KNOWN_BAG = '{pm:NE555P,qty:25}';
const NEW_BAG = 'QTY:10 MFR:DIOTEC MPN:BC547B';
const UNKNOWN_CODE = '4006381333931';
const INVENTORY_CSV = 'Brand,MPN,Qty,Bin\nTI,NE555P,8,B2\nTI,LM358P,3,C1\n';

let services;
let database;

beforeEach(async () => {
  services = await openTestServices();
  ({ database } = services);
  await importRows(INVENTORY_CSV);
});

const importRows = (csv) => importCsv(services, csv);
const scanPayload = (payload) => act(() => services.barcodeScanner.scanPayload(payload));

async function openScanner() {
  await renderApp({ services });
  await pressButton('Scan a bag or a bin');
}

async function openScannerAndScan(payload) {
  await openScanner();
  await screen.findByRole('switch', { name: 'Torch' });
  await scanPayload(payload);
}

async function addKnownBag() {
  await openScannerAndScan(KNOWN_BAG);
  await pressButton('Add 25 to B2');
  await screen.findByText('1 bag added');
}

async function getStock(partNumber) {
  return (await listImportedParts(database)).find((part) => part.partNumber === partNumber)?.stock;
}

async function getBinLink(searchText) {
  return createBinLink((await listBins(database, { searchText }))[0].id);
}

describe('a bag', () => {
  test('of a known part is restocked in its own bin with one tap', async () => {
    await addKnownBag();

    expect(await getStock('NE555P')).toEqual([{ bin: 'B2', quantity: 33 }]);
  });

  test('gives haptic feedback when read and when added', async () => {
    await addKnownBag();

    expect(services.haptics.playedEffects).toEqual(['impact', 'success']);
  });

  test('of a new part is offered the last bin used', async () => {
    await addKnownBag();

    await scanPayload(NEW_BAG);

    expect(await findButton('Add 10 to B2')).toBeOnTheScreen();
  });

  test('that stays in view counts once', async () => {
    await addKnownBag();

    await scanPayload(KNOWN_BAG);

    expect(await findButton('Another bag of NE555P')).toBeOnTheScreen();
  });

  test('can be added a second time on purpose', async () => {
    await addKnownBag();

    await pressButton('Another bag of NE555P');
    await pressButton('Add 25 to B2');

    expect(await screen.findByText('2 bags added')).toBeOnTheScreen();
  });

  test('that created a part is undone with that part', async () => {
    await openScannerAndScan(NEW_BAG);
    await pressButton('Add 10 to Unsorted');

    await pressButton('Undo');
    await screen.findByText('Undone');

    expect(await getStock('BC547B')).toBeUndefined();
  });

  test('is not replaced by a linear code beside its label', async () => {
    await openScannerAndScan(KNOWN_BAG);

    await scanPayload(UNKNOWN_CODE);

    expect(await findButton('Add 25 to B2')).toBeOnTheScreen();
  });

  test('that the user is editing is not replaced by another bag', async () => {
    await openScannerAndScan(KNOWN_BAG);
    await pressButton('Increase Quantity');

    await scanPayload(NEW_BAG);

    expect(await findButton('Add 26 to B2')).toBeOnTheScreen();
  });

  test('takes the bin whose label is scanned next', async () => {
    await openScannerAndScan(KNOWN_BAG);

    await scanPayload(await getBinLink('C1'));

    expect(await findButton('Add 25 to C1')).toBeOnTheScreen();
  });

  test('whose number several parts share goes to the one that the user picks', async () => {
    await importRows('Brand,MPN,Qty,Bin\nST,NE555P,1,D4\n');
    await openScannerAndScan(KNOWN_BAG);

    await pressButton(/^ST/);

    expect(await findButton('Add 25 to D4')).toBeOnTheScreen();
  });

  test.each([
    ['{pm:NE555P}', 'This label has no quantity. Enter how many you have.'],
    ['{pm:NE555P,qty:2000000}', 'The label says 2,000,000. Enter a quantity from 1 to 999,999.'],
  ])('labelled %s asks for a quantity', async (payload, expectedMessage) => {
    await openScannerAndScan(payload);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('a bag of an imported order', () => {
  beforeEach(() => importRows('Brand,MPN,Qty\nTI,NE555P,25\n'));

  test('is moved out of Unsorted rather than added twice', async () => {
    await openScannerAndScan(KNOWN_BAG);

    await pressButton('Move 25 to B2');
    await screen.findByText('1 bag added');

    expect(await getStock('NE555P')).toEqual([{ bin: 'B2', quantity: 33 }]);
  });

  test('can be added as extra stock', async () => {
    await openScannerAndScan(KNOWN_BAG);

    await pressRadio("No, it's extra");

    expect(await findButton('Add 25 to B2')).toBeOnTheScreen();
  });
});

describe('another code', () => {
  test('can be used as a part number', async () => {
    await openScannerAndScan(UNKNOWN_CODE);

    await pressButton('Use as part number');

    expect(await screen.findByLabelText('Part number')).toHaveDisplayValue(UNKNOWN_CODE);
  });

  test('can be searched', async () => {
    await openScannerAndScan('LM358');

    await pressButton('Search your parts');

    expect(await findButton(/^LM358P/)).toBeOnTheScreen();
  });

  test('that is the number of a known part restocks it', async () => {
    await openScannerAndScan('LM358P');

    expect(await findButton('Add 1 to C1')).toBeOnTheScreen();
  });
});

describe("a bin's label", () => {
  test("opens the bin's parts and stops the camera", async () => {
    await openScannerAndScan(await getBinLink('C1'));

    await findButton(/^LM358P.*3 here/);

    expect(services.barcodeScanner.isScanning()).toBe(false);
  });

  test('says so when its bin was deleted', async () => {
    await openScannerAndScan(createBinLink('deleted'));

    expect(await screen.findByText(/bin was deleted/)).toBeOnTheScreen();
  });

  test("opens the bin's parts from the phone's camera app", async () => {
    await renderApp({ services });
    const link = await getBinLink('C1');

    await act(() => services.system.receiveLink(link));

    expect(await findButton(/^LM358P.*3 here/)).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  test('has a torch', async () => {
    await openScanner();

    await userEvent.press(await screen.findByRole('switch', { name: 'Torch' }));

    expect(services.barcodeScanner.isTorchOn()).toBe(true);
  });

  test('when denied, links to the settings', async () => {
    services.barcodeScanner.setPermissionGranted(false);
    await openScanner();

    await pressButton('Open settings');

    expect(services.system.openSettingsCount).toBe(1);
  });

  test('starts on return from the settings where it was allowed', async () => {
    services.barcodeScanner.setPermissionGranted(false);
    await openScanner();
    await findButton('Open settings');

    services.barcodeScanner.setPermissionGranted(true);
    await returnToForeground();

    expect(services.barcodeScanner.isScanning()).toBe(true);
  });
});
