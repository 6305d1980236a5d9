import { MAX_PART_TEXT_LENGTH } from '../../constants/limits';

/** What follows `amazon.` in the host of each store. */
const STORES = [
  ...['com', 'ca', 'com.mx', 'com.br'],
  ...['co.uk', 'ie', 'de', 'at', 'fr', 'it', 'es', 'nl', 'com.be', 'se', 'pl', 'com.tr'],
  ...['ae', 'sa', 'eg', 'co.za', 'in', 'sg', 'cn', 'co.jp', 'jp', 'com.au'],
];
const SHORT_LINK_HOSTS = ['a.co', 'amzn.eu', 'amzn.to', 'amzn.asia'];

// No pattern has nested or adjacent repetition, so parsing takes linear time.
const WORD_SEPARATOR_PATTERN = /[\s<>"“”„«»]+/;
const LINK_PREFIX_PATTERN = /^[^/]*?https?:\/\/|^[^a-z0-9]+/i;
const LINK_PATTERN = /^([a-z0-9.-]+)(\/[^?#]*)(?:\?([^#]*))?/i;
const PRODUCT_PATH_PATTERN =
  /\/(?:dp\/product|dp|gp\/product|gp\/aw\/d)\/([a-z0-9]{10})(?![a-z0-9])/i;
const LANGUAGE_SEGMENT_PATTERN = /^[a-z]{2}(?:[_-][a-z]{2})?$/i;
const SHORT_LINK_PATH_PATTERN = /^\/[\w/-]+/;

/**
 * Finds the first Amazon product link in `text`, which may be a sentence.
 *
 * @returns {{ productId: string, store: string, url: string, description: string } | null} `url`
 *   has no tag or tracking. `description` comes from the link's title slug, and may be blank.
 */
export function parseRetailerLink(text) {
  for (const link of findLinks(text)) {
    const product = parseProduct(link) ?? parseProduct(getSponsoredTarget(link));
    if (product) return product;
  }
  return null;
}

/** The first Amazon short link in `text` as an https URL, or null. */
export function findShortLink(text) {
  const link = findLinks(text).find(
    ({ host, path }) => SHORT_LINK_HOSTS.includes(host) && SHORT_LINK_PATH_PATTERN.test(path),
  );
  return link ? `https://${link.host}${SHORT_LINK_PATH_PATTERN.exec(link.path)[0]}` : null;
}

function findLinks(text) {
  return text.split(WORD_SEPARATOR_PATTERN).map(splitLink).filter(Boolean);
}

function splitLink(word) {
  const match = LINK_PATTERN.exec(word.replace(LINK_PREFIX_PATTERN, ''));
  return match && { host: match[1].toLowerCase(), path: match[2], query: match[3] ?? '' };
}

function findStore(host) {
  return STORES.find((store) => `.${host}`.endsWith(`.amazon.${store}`));
}

function parseProduct(link) {
  const store = link && findStore(link.host);
  const match = store && PRODUCT_PATH_PATTERN.exec(link.path);
  if (!match) return null;
  const productId = match[1].toUpperCase();
  return {
    productId,
    store,
    url: `https://www.amazon.${store}/dp/${productId}`,
    description: createDescription(link.path.slice(0, match.index)),
  };
}

/** A sponsored link holds the product's address, absolute or relative, in its `url` parameter. */
function getSponsoredTarget({ host, query }) {
  const parameter = query.split('&').find((pair) => pair.startsWith('url='));
  if (!parameter || !findStore(host)) return null;
  const target = decodeComponent(parameter.slice('url='.length));
  return splitLink(target.startsWith('/') ? host + target : target);
}

function createDescription(pathPrefix) {
  const slug = pathPrefix.slice(pathPrefix.lastIndexOf('/') + 1);
  if (LANGUAGE_SEGMENT_PATTERN.test(slug)) return '';
  return decodeComponent(slug)
    .replace(/[-_\s]+/g, ' ')
    .slice(0, MAX_PART_TEXT_LENGTH)
    .trim();
}

/** Blank for a malformed escape sequence. */
function decodeComponent(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    return '';
  }
}
