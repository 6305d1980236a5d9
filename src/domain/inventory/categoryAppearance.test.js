import { suggestCategoryAppearance } from './categoryAppearance';

test.each([
  ['Resistors', 'resistor'],
  ['Widerstände', 'resistor'],
  ['Condensateurs', 'flash'],
  ['Transistors', 'source-branch'],
  ['ICs', 'chip'],
  ['Odds and ends', 'package-variant-closed'],
])('the category %s gets the icon %s', (name, expectedIcon) => {
  expect(suggestCategoryAppearance(name).icon).toBe(expectedIcon);
});
