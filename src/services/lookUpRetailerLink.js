import { findPartIdByProductId } from '../database/inventory/partRepository';
import { findShortLink, parseRetailerLink } from '../domain/buying/retailerLink';
import { DomainError } from '../domain/DomainError';

/**
 * Reads a pasted product link. Only an Amazon short link causes a network request.
 *
 * @returns {Promise<{ partId: string } | { draft: object }>} The part that was captured from this
 *   listing before, or else the start of a new one.
 */
export async function lookUpRetailerLink({ database, shortLinkResolver }, text) {
  const listing = parseRetailerLink(text) ?? (await resolveShortLink(shortLinkResolver, text));
  const partId = await findPartIdByProductId(database, listing.productId);
  if (partId) return { partId };

  const { productId, url, description } = listing;
  return { draft: { retailerProductId: productId, retailerUrl: url, description } };
}

async function resolveShortLink(shortLinkResolver, text) {
  const shortUrl = findShortLink(text);
  if (!shortUrl) {
    throw new DomainError('retailer.noProductLink', 'text holds no Amazon product or short link');
  }
  // The remedy is the same for a failed request and for a redirect to another kind of page.
  const finalUrl = await shortLinkResolver.resolveUrl(shortUrl).catch(() => '');
  const listing = parseRetailerLink(finalUrl);
  if (!listing) {
    throw new DomainError('retailer.shortLinkFailed', `${shortUrl} did not resolve to a product`);
  }
  return listing;
}
