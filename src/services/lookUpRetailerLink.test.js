import { createPart, openTestServices } from '../../dev/testing/inventory';
import { lookUpRetailerLink } from './lookUpRetailerLink';

const PRODUCT_URL = 'https://www.amazon.com/Jumper-Wires/dp/B01EV70C78?tag=sender-20';
const SHORT_URL = 'https://a.co/d/3xAmPl1';

let services;
beforeEach(async () => {
  services = await openTestServices();
});

test('a new product gives a draft', async () => {
  expect(await lookUpRetailerLink(services, PRODUCT_URL)).toEqual({
    draft: {
      retailerProductId: 'B01EV70C78',
      retailerUrl: 'https://www.amazon.com/dp/B01EV70C78',
      description: 'Jumper Wires',
    },
  });
});

test('a product in the inventory gives its part', async () => {
  const partId = await createPart(services.database, { retailerProductId: 'B01EV70C78' });

  expect(await lookUpRetailerLink(services, PRODUCT_URL)).toEqual({ partId });
});

test('a short link is followed', async () => {
  services.shortLinkResolver.setRedirect(SHORT_URL, PRODUCT_URL);

  const { draft } = await lookUpRetailerLink(services, `Wires ${SHORT_URL}`);

  expect(draft.retailerProductId).toBe('B01EV70C78');
});

test('a short link that cannot be reached is refused', async () => {
  await expect(lookUpRetailerLink(services, SHORT_URL)).rejects.toMatchObject({
    code: 'retailer.shortLinkFailed',
  });
});

test('a short link to a search is refused', async () => {
  services.shortLinkResolver.setRedirect(SHORT_URL, 'https://www.amazon.com/s?k=wires');

  await expect(lookUpRetailerLink(services, SHORT_URL)).rejects.toMatchObject({
    code: 'retailer.shortLinkFailed',
  });
});

test('a link of another host is refused without a request', async () => {
  await expect(lookUpRetailerLink(services, 'https://example.com/d/1')).rejects.toMatchObject({
    code: 'retailer.noProductLink',
  });
  expect(services.shortLinkResolver.requestedUrls).toEqual([]);
});
