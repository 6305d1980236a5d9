import { createPart, getCategoryId, openTestServices } from '../../../dev/testing/inventory';
import { getPartTitle } from '../../domain/inventory/part';
import { deleteCategory, updateCategory } from './categoryRepository';
import { listParts } from './partListRepository';

let database;

beforeEach(async () => {
  ({ database } = await openTestServices());
});

async function searchTitles(searchText) {
  const { items } = await listParts(database, { filter: { searchText } });
  return items.map(getPartTitle);
}

async function createDescribedParts(descriptions) {
  for (const description of descriptions) await createPart(database, { description });
}

describe('by text', () => {
  test.each([
    ['1%', ['10k 1%', '10k 5%'], ['10k 1%']],
    ['a_b', ['a_b', 'axb'], ['a_b']],
    [`1/4"`, ['1/4" jack', '1/4 W'], ['1/4" jack']],
    ["'; DROP TABLE part", ['part'], []],
    ['osen', ['Ösen', 'Haken'], ['Ösen']],
    ['ösen', ['Ösen', 'Haken'], ['Ösen']],
    ['um', ['50 µm film', 'Felt'], ['50 µm film']],
    ['led red', ['Red LED', 'Green LED'], ['Red LED']],
    ['5mm', ['5 mm LED', '3 mm LED'], ['5 mm LED']],
  ])('%s among %j finds %j', async (searchText, descriptions, expectedTitles) => {
    await createDescribedParts(descriptions);

    expect(await searchTitles(searchText)).toEqual(expectedTitles);
  });

  test('words may come from brand, part number, description and category', async () => {
    await createPart(database, {
      brand: 'Texas',
      partNumber: 'NE555P',
      description: 'Timer',
      category: 'Chips',
    });

    expect(await searchTitles('chips 555 timer texas')).toEqual(['NE555P']);
  });

  test('a renamed category is found by its new name', async () => {
    await createPart(database, { category: 'Chips' });
    const id = await getCategoryId(database, 'Chips');

    await updateCategory(database, { id, name: 'Logic', icon: 'chip', color: 'red' });

    expect([await searchTitles('logic'), await searchTitles('chips')]).toEqual([['R-100'], []]);
  });

  test('a deleted category is no longer found', async () => {
    await createPart(database, { category: 'Chips' });

    await deleteCategory(database, await getCategoryId(database, 'Chips'));

    expect(await searchTitles('chips')).toEqual([]);
  });
});

describe('by value', () => {
  test.each(['4k7', '4.7k', '4,7k', '4.7 kΩ', '4700 ohm'])(
    '%s finds every 4.7 kΩ resistor',
    async (searchText) => {
      await createDescribedParts(['4.7 kΩ 1%', '4k7', '4700R', 'RES 4.7K OHM', '47k', '4k75']);

      expect(await searchTitles(searchText)).toEqual(['4.7 kΩ 1%', '4k7', '4700R', 'RES 4.7K OHM']);
    },
  );

  test.each(['100n', '100nF', '0.1uF', '0.1 µF'])(
    '%s finds every 100 nF capacitor',
    async (searchText) => {
      await createDescribedParts(['0.1 µF', '100n', 'CAP CER 0.1UF', '10 nF', '1100nF']);

      expect(await searchTitles(searchText)).toEqual(['0.1 µF', '100n', 'CAP CER 0.1UF']);
    },
  );

  test.each([
    ['1uF', ['0.1 µF', '11 µF', '1 µH', '1 µF'], ['1 µF']],
    ['1uF', ['0.1uF50V', '11uF6.3V', '1uF25V'], ['1uF25V']],
    ['100n', ['0.1uF50V', '1uF25V'], ['0.1uF50V']],
    ['10k', ['110k', '10 kΩ'], ['10 kΩ']],
    ['1M', ['1 mΩ', '1mΩ shunt', '1 MΩ'], ['1 MΩ']],
    ['2R2', ['2.2 Ω', '22 Ω'], ['2.2 Ω']],
    ['0.01mH', ['10 µH', '10 µF'], ['10 µH']],
    ['4k7 0603', ['4.7k 0603', '4.7k 0805'], ['4.7k 0603']],
  ])('%s among %j finds %j', async (searchText, descriptions, expectedTitles) => {
    await createDescribedParts(descriptions);

    expect(await searchTitles(searchText)).toEqual(expectedTitles);
  });

  test('a value also finds part numbers that contain the word', async () => {
    await createPart(database, { partNumber: 'RC0603FR-0710KL' });

    expect(await searchTitles('10k')).toEqual(['RC0603FR-0710KL']);
  });

  test('a brand that reads as a value is found', async () => {
    await createPart(database, { brand: '3M', description: 'Tape' });

    expect(await searchTitles('3m')).toEqual(['Tape']);
  });

  test.each(['1N4148', '2N2222A', '74HC595', 'M3 screw', '0603', 'NE555', '5mm LED', '8 pin'])(
    'the description %s is found at every keystroke',
    async (description) => {
      await createDescribedParts([description]);

      for (let length = 1; length <= description.length; length += 1) {
        expect(await searchTitles(description.toLowerCase().slice(0, length))).toEqual([
          description,
        ]);
      }
    },
  );
});
