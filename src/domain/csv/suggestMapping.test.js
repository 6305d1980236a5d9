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
  [
    'DigiKey BOM',
    'Manufacturer Part Number,Quantity 1,Quantity 2',
    'NE555P,2,0',
    { partNumber: 'Manufacturer Part Number', quantity: 'Quantity 1' },
  ],
  [
    'Farnell order',
    'Order Code,Mftr. Part No,Total Qty',
    '3006909,NE555P,10',
    { partNumber: 'Mftr. Part No', quantity: 'Total Qty' },
  ],
  [
    'Spanish KiCad board',
    'Id;Identificador;Huella;Cantidad;Identificación',
    '1;C1,C2;C_0603;2;100nF',
    { description: 'Identificación + Huella', quantity: 'Cantidad' },
  ],
  [
    'Fritzing',
    'Label;Value;Part Type;Package',
    'R1;220;Resistor;THT',
    { description: 'Value + Part Type + Package' },
  ],
  [
    'InvenTree',
    'Name,Category,Category Name,Location,Location Name',
    'Timer,5,ICs,7,Reel 1',
    { description: 'Name', category: 'Category Name', bin: 'Location Name' },
  ],
  [
    'marketplace order',
    'Store Name,Product Title,Variation',
    'Acme Store,LED 5mm,Red',
    { description: 'Product Title + Variation' },
  ],
  [
    'hand-typed German',
    'Bauteilname;Wert/Typ;Einheit;Anzahl',
    'Elko;100;µF;5',
    { description: 'Bauteilname + Wert/Typ + Einheit', quantity: 'Anzahl' },
  ],
  [
    'embroidery floss',
    'DMC,Name,# needed',
    '310,Black,3',
    { description: 'Name + DMC', quantity: '# needed' },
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

test('of two description columns the fuller one is suggested', async () => {
  const headers = await suggestHeaders(
    'MPN,Part Description,Description',
    'X1,Timer,',
    'X2,LED,red',
  );

  expect(headers.description).toBe('Part Description');
});

test('the comment describes the rows of a BOM that have no value', async () => {
  const headers = await suggestHeaders('Comment,Footprint,Value', '10k,0603,10k', 'LM358,SOP-8,');

  expect(headers.description).toBe('Comment + Value + Footprint');
});

test('designators under an unknown name do not describe the parts', async () => {
  const headers = await suggestHeaders('Posizione,Valor,Qty', 'R1,10k,1');

  expect(headers.description).toBe('Valor');
});

test("a list's own number is described when the part number is a shop's", async () => {
  const headers = await suggestHeaders('LCSC,Ref,Desc', 'C7593,NE555,Timer', 'C7593,NE555,Clock');

  expect(headers).toEqual({ partNumber: 'LCSC', description: 'Ref + Desc' });
});

test('a type that precedes the value starts the description', async () => {
  const headers = await suggestHeaders('Type,Value,Voltage', 'Ceramic,100nF,50V');

  expect(headers.description).toBe('Type + Value + Voltage');
});

test('the part type of a described part is its category', async () => {
  const headers = await suggestHeaders('Part Type,Description', 'Resistor,10k');

  expect(headers).toEqual({ description: 'Description', category: 'Part Type' });
});

test("a quantity's unit is not part of the description", async () => {
  expect((await suggestHeaders('Name,Unit,Qty', 'Nut,pcs,4')).description).toBe('Name');
});
