import { getStockLevel, partSchema } from './part';

test.each([
  ['neither part number nor description', { brand: 'TI', partNumber: ' ' }, 'partIdentityRequired'],
  ['a brand of 201 characters', { brand: 'x'.repeat(201), partNumber: 'A' }, 'tooLong:200'],
  ['a datasheet without a scheme', { partNumber: 'A', datasheetUrl: 'a.pdf' }, 'urlScheme'],
  ['a script as datasheet', { partNumber: 'A', datasheetUrl: 'javascript:x' }, 'urlScheme'],
  [
    'a minimum above 999,999',
    { partNumber: 'A', minimumQuantity: 1_000_000 },
    'quantityRange:999999',
  ],
])('a part with %s is invalid', (_, part, expectedMessage) => {
  expect(partSchema.safeParse(part).error.issues).toMatchObject([{ message: expectedMessage }]);
});

test('a description of 200 characters is valid', () => {
  expect(partSchema.safeParse({ description: 'x'.repeat(200) }).success).toBe(true);
});

test.each([
  [0, null, 'out'],
  [9, 10, 'low'],
  [10, 10, 'ok'],
  [1, null, 'ok'],
])('%d on hand with minimum %s is %s', (totalQuantity, minimumQuantity, expectedLevel) => {
  expect(getStockLevel({ totalQuantity, minimumQuantity })).toBe(expectedLevel);
});
