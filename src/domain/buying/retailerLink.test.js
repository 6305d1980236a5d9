import fc from 'fast-check';

import { findShortLink, parseRetailerLink } from './retailerLink';

const PROPERTY_OPTIONS = { seed: 555, numRuns: 2_000 };
const LINK_FRAGMENTS = [
  ...['https://', 'www.', 'amazon.com', 'amazon.co.uk', 'a.co', 'example.com', 'B01EV70C78'],
  ...['/dp/', '/gp/product/', '/-/en', '/', '?', '&', '#', 'url=', '%2F', '%', '%E0', ' ', '@'],
  ...['\ud83d', '.', '-'],
];
const linkLikeText = fc
  .array(fc.oneof(fc.constantFrom(...LINK_FRAGMENTS), fc.string()), { maxLength: 14 })
  .map((fragments) => fragments.join(''));

describe('parseRetailerLink', () => {
  test.each([
    ['/dp/', 'https://www.amazon.com/dp/B01EV70C78'],
    ['a title slug', 'https://www.amazon.com/Jumper-Wires/dp/B01EV70C78/ref=sr_1_3?keywords=wire'],
    ['/gp/product/', 'https://www.amazon.co.uk/gp/product/B01EV70C78?psc=1'],
    ['/gp/aw/d/', 'https://www.amazon.ca/gp/aw/d/B01EV70C78/'],
    ['a language prefix', 'https://www.amazon.de/-/en/dp/B01EV70C78'],
    ['a language prefix and /gp/product/', 'https://www.amazon.de/-/en/gp/product/B01EV70C78'],
    ['another store', 'https://www.amazon.co.jp/dp/B01EV70C78'],
    ['another subdomain', 'http://smile.amazon.com/dp/B01EV70C78#reviews'],
    ['a sentence around it', 'Look at this: https://www.amazon.com/dp/B01EV70C78. Nice, no?'],
    ['brackets around it', 'wires (amazon.com/dp/B01EV70C78)'],
    ['text directly before it', '見て：https://www.amazon.co.jp/dp/B01EV70C78'],
    ['another link before it', 'https://example.com/a\nhttps://www.amazon.com/dp/B01EV70C78'],
    ['no scheme', 'www.amazon.com/dp/B01EV70C78'],
    ['a lower-case id', 'https://www.amazon.com/dp/b01ev70c78'],
    ['an upper-case host', 'HTTPS://WWW.AMAZON.COM/dp/B01EV70C78'],
    [
      'a relative sponsored target',
      'https://www.amazon.com/sspa/click?ie=UTF8&spc=MTo4&url=%2FWires%2Fdp%2FB01EV70C78%2Fref%3Dsr_1%3Fpsc%3D1',
    ],
    [
      'an absolute sponsored target',
      'amazon.de/gp/slredirect/redirect.html?url=https%3A%2F%2Fwww.amazon.de%2Fdp%2FB01EV70C78',
    ],
  ])('reads the product id from a link with %s', (_, text) => {
    expect(parseRetailerLink(text).productId).toBe('B01EV70C78');
  });

  test.each([
    ['no text', ''],
    ['a bare id', 'B01EV70C78'],
    ['a search', 'https://www.amazon.com/s?k=NE555P'],
    ['a short link', 'https://a.co/d/3xAmPl1'],
    ['an id of 9 characters', 'https://www.amazon.com/dp/B01EV70C7'],
    ['an id of 11 characters', 'https://www.amazon.com/dp/B01EV70C789'],
    ['another shop', 'https://uk.farnell.com/ne555p/dp/3006909000'],
    ['a host that ends in the name', 'https://notamazon.com/dp/B01EV70C78'],
    ['a host that starts with the name', 'https://amazon.com.example.com/dp/B01EV70C78'],
    ['the name as a user name', 'https://amazon.com@example.com/dp/B01EV70C78'],
    ['the name in a path', 'https://example.com/amazon.com/dp/B01EV70C78'],
    ['a product path in the query', 'https://www.amazon.com/s?k=/dp/B01EV70C78'],
    ['a sponsored link of another shop', 'https://example.com/click?url=%2Fdp%2FB01EV70C78'],
    [
      'a sponsored link to another shop',
      'https://www.amazon.com/sspa/click?url=https%3A%2F%2Fexample.com%2Fdp%2FB01EV70C78',
    ],
  ])('returns null for %s', (_, text) => {
    expect(parseRetailerLink(text)).toBeNull();
  });

  test("the URL keeps the store and drops the sender's tag", () => {
    const link = parseRetailerLink('amazon.co.uk/Wires/dp/b01ev70c78/ref=x?tag=sender-21&psc=1');

    expect(link.url).toBe('https://www.amazon.co.uk/dp/B01EV70C78');
  });

  test.each([
    ['amazon.com/ELEGOO-Jumper-Wires/dp/B01EV70C78', 'ELEGOO Jumper Wires'],
    ['amazon.de/-/en/L%C3%B6tzinn-bleifrei/dp/B01EV70C78', 'Lötzinn bleifrei'],
    ['amazon.com/sspa/click?url=%2FJumper-Wires%2Fdp%2FB01EV70C78', 'Jumper Wires'],
    ['amazon.com/-/zh_TW/dp/B01EV70C78', ''],
    ['amazon.com/dp/B01EV70C78', ''],
    ['amazon.com/100%-Cotton/dp/B01EV70C78', ''],
  ])('suggests a description from %s', (text, expectedDescription) => {
    expect(parseRetailerLink(text).description).toBe(expectedDescription);
  });

  test('a suggested description fits the part form', () => {
    const link = parseRetailerLink(`amazon.com/${'x'.repeat(500)}/dp/B01EV70C78`);

    expect(link.description).toHaveLength(200);
  });

  test('any text gives null or a clean Amazon URL', () => {
    const isNullOrClean = (text) => {
      const link = parseRetailerLink(text);
      return !link || /^https:\/\/www\.amazon\.[a-z.]+\/dp\/[A-Z0-9]{10}$/.test(link.url);
    };

    fc.assert(fc.property(linkLikeText, isNullOrClean), PROPERTY_OPTIONS);
  });

  // A quadratic pattern would need minutes for these.
  test.each(LINK_FRAGMENTS)('a link is found after 200,000 repetitions of %j', (fragment) => {
    const filler = fragment.repeat(200_000);
    const text = `${filler} amazon.com/${filler} amazon.com/?url=${filler} amazon.de/dp/B01EV70C78`;

    expect(parseRetailerLink(text).store).toBe('de');
  });
});

describe('findShortLink', () => {
  test.each([
    ['https://a.co/d/3xAmPl1', 'https://a.co/d/3xAmPl1'],
    ['Jumper wires amzn.eu/d/3xAmPl2.', 'https://amzn.eu/d/3xAmPl2'],
    ['http://amzn.to/3xAmPl3?tag=sender-21', 'https://amzn.to/3xAmPl3'],
    ['https://AMZN.asia/d/3xAmPl4', 'https://amzn.asia/d/3xAmPl4'],
    ['https://a.co/', null],
    ['https://example.com/d/3xAmPl1', null],
    ['https://data.co/d/3xAmPl1', null],
    ['https://a.co.example.com/d/3xAmPl1', null],
    ['https://a.co@example.com/d/3xAmPl1', null],
  ])('%s gives %s', (text, expectedUrl) => {
    expect(findShortLink(text)).toBe(expectedUrl);
  });

  test('any text gives null or a URL on a short-link host', () => {
    const isNullOrShort = (text) =>
      (findShortLink(text) ?? 'https://a.co/').startsWith('https://a.co/');

    fc.assert(fc.property(linkLikeText, isNullOrShort), PROPERTY_OPTIONS);
  });
});
