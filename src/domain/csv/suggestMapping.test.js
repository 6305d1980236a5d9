import { createTable, readCsv } from './readCsv';
import { suggestMapping } from './suggestMapping';

/** Returns the suggested header names by field, those of one field joined by " + ". */
async function suggestHeaders(...lines) {
  const file = await readCsv(Buffer.from(lines.join('\n')));
  const table = createTable(file, file.headerIndex);
  return Object.fromEntries(
    Object.entries(suggestMapping(table))
      .filter(([, indexes]) => indexes.length > 0)
      .map(([field, indexes]) => [field, indexes.map((index) => table.headers[index]).join(' + ')]),
  );
}

test.each([
  'Brand;Part number;Category;Description;Datasheet;Bin;Quantity',
  'MANUFACTURER_NAME;MfrPartNo;part type;DESC.;datasheetUrl;Storage  Location;Qty (pcs)',
  'Hersteller;Hersteller-Nr.;Kategorie;Beschreibung;Datenblatt;Lagerort;Stückzahl',
  'Marque;Référence fabricant;Catégorie;Désignation;Fiche technique;Emplacement;Qté',
  'Fabricante;N.º de pieza del fabricante;Categoría;Descripción;Hoja de datos;Ubicación;Cantidad',
])('every field is found in %s', async (header) => {
  const [brand, partNumber, category, description, datasheet, bin, quantity] = header.split(';');

  const headers = await suggestHeaders(header, 'Acme;R-100;Resistors;10k;https://example.com;A1;5');

  expect(headers).toEqual({ brand, partNumber, category, description, datasheet, bin, quantity });
});

test.each([
  [
    'DigiKey',
    'Index,Quantity,Part Number,Manufacturer Part Number,Description,Available,Backorder',
    '1,2,296-1411-5-ND,NE555P,IC OSC TIMER,2,0',
    { partNumber: 'Manufacturer Part Number', description: 'Description', quantity: 'Quantity' },
  ],
  [
    'Mouser',
    'Mouser #,Mfr. #,Description,Order Qty.,Price (USD)',
    '595-NE555P,NE555P,Timer,1,$0.50',
    { partNumber: 'Mfr. #', description: 'Description', quantity: 'Order Qty.' },
  ],
  [
    'LCSC',
    'LCSC Part Number,Manufacture Part Number,Package,Description,Min\\Mult Order Qty.,Order Qty.',
    'C7593,NE555DR,SOIC-8,Timer,5\\5,20',
    {
      partNumber: 'Manufacture Part Number',
      description: 'Description + Package',
      quantity: 'Order Qty.',
    },
  ],
  [
    'Farnell',
    'Order Code,Quantity,Line Note,Description,Manufacturer,Manufacturer Part Number',
    '3006909,10,,Timer,TI,NE555P',
    {
      partNumber: 'Manufacturer Part Number',
      brand: 'Manufacturer',
      description: 'Description',
      quantity: 'Quantity',
    },
  ],
  [
    'Reichelt',
    'Artikel-Nr.;Bezeichnung;Menge;Einzelpreis',
    'NE 555 DIP;Timer-IC;4;0,25',
    { partNumber: 'Artikel-Nr.', description: 'Bezeichnung', quantity: 'Menge' },
  ],
  [
    'JLCPCB',
    'Comment,Designator,Footprint,LCSC Part #',
    '10k,R1,0603,C25804',
    { partNumber: 'LCSC Part #', description: 'Comment + Footprint' },
  ],
  [
    'Altium',
    'Comment,Designator,Quantity,Manufacturer 1,Manufacturer Part Number 1,Supplier 1',
    '10k,R1,1,Yageo,RC0603,Mouser',
    {
      partNumber: 'Manufacturer Part Number 1',
      brand: 'Manufacturer 1',
      description: 'Comment',
      quantity: 'Quantity',
    },
  ],
  [
    'KiCad schematic',
    'Reference,Value,Datasheet,Footprint,Qty,DNP',
    '"R1,R2",10k,~,R_0603,2,',
    { description: 'Value + Footprint', quantity: 'Qty' },
  ],
  [
    'KiCad board',
    'Id;Designator;Footprint;Quantity;Designation;Supplier and ref',
    '1;R1;R_0603;1;10k;',
    { description: 'Designation + Footprint', quantity: 'Quantity' },
  ],
  [
    'Eagle',
    'Part;Value;Device;Package;Description',
    'R10;10k;R-EU;R0603;Resistor',
    { description: 'Value + Description + Device + Package' },
  ],
  [
    'Part-DB',
    'name;description;category;manufacturer_product_number;storage_location;amount;minamount',
    'Timer;Single;ICs;NE555P;A1;5;2',
    {
      partNumber: 'manufacturer_product_number',
      description: 'name + description',
      category: 'category',
      bin: 'storage_location',
      quantity: 'amount',
    },
  ],
  [
    'Binner',
    'PartId,Quantity,LowStockThreshold,PartNumber,Description,Location,BinNumber',
    '7,5,1,NE555P,Timer,Office,12',
    {
      partNumber: 'PartNumber',
      description: 'Description',
      bin: 'BinNumber',
      quantity: 'Quantity',
    },
  ],
  [
    'hand-typed yarn',
    'Yarn,Colour,Weight,Skeins,Where',
    'Merino,Teal,DK,3,Basket',
    { description: 'Yarn + Colour + Weight', quantity: 'Skeins', bin: 'Where' },
  ],
  [
    'hand-typed French',
    'Référence;Désignation;Nombre',
    'NE555;Minuterie;4',
    { partNumber: 'Référence', description: 'Désignation', quantity: 'Nombre' },
  ],
])('a %s list is mapped', async (_, header, row, expectedHeaders) => {
  expect(await suggestHeaders(header, row)).toEqual(expectedHeaders);
});

test('the supplier is not the brand', async () => {
  expect(await suggestHeaders('MPN,Supplier', 'NE555P,Mouser')).toEqual({ partNumber: 'MPN' });
});

test('an empty column is not suggested', async () => {
  expect(await suggestHeaders('MPN,SKU,Bin', ',WE-10,N/A')).toEqual({ partNumber: 'SKU' });
});

test('line numbers are not part numbers', async () => {
  const headers = await suggestHeaders('Item No,Name', '1,Nut', '2,Bolt');

  expect(headers).toEqual({ description: 'Name' });
});

test('a price is not a quantity', async () => {
  expect(await suggestHeaders('Name,Amount', 'Nut,$1.20')).toEqual({ description: 'Name' });
});

test('a datasheet column that holds no links is not suggested', async () => {
  const headers = await suggestHeaders('MPN,Datasheet', 'X1,yes', 'X2,no');

  expect(headers).toEqual({ partNumber: 'MPN' });
});
