import { createCloudLines, createCloudPartDraft, filterCloudProjects } from './cloudContent';

const IDENTITY = { brand: 'TI', partNumber: 'NE555P', description: 'Timer' };

test.each([
  [-3, 1],
  [2.5, 3],
  [5_000_000, 999_999],
])('a cloud quantity of %d becomes %d', (qty, expectedQty) => {
  expect(createCloudLines([{ ...IDENTITY, qty }])[0].requiredQty).toBe(expectedQty);
});

test('truncation does not split a surrogate pair', () => {
  const description = `${'a'.repeat(199)}💡`;

  expect(createCloudLines([{ ...IDENTITY, description, qty: 1 }])[0].description).toHaveLength(199);
});

test('a draft shortens a long category and drops a datasheet link that is not http(s)', () => {
  const cloudPart = { ...IDENTITY, category: 'c'.repeat(200), datasheetUrl: 'ftp://a.test/a.pdf' };

  expect(createCloudPartDraft(cloudPart)).toMatchObject({
    categoryName: 'c'.repeat(100),
    datasheetUrl: null,
  });
});

test.each([
  ['', ['Théremin', 'Clock']],
  ['THEREMIN', ['Théremin']],
  ['555 clock', ['Clock']],
  ['555 theremin', []],
])('the offline search for "%s" finds %j', (searchText, expectedTitles) => {
  const projects = [
    { title: 'Théremin', parts: [] },
    { title: 'Clock', parts: [IDENTITY] },
  ];

  const titles = filterCloudProjects(projects, searchText).map(({ title }) => title);

  expect(titles).toEqual(expectedTitles);
});
