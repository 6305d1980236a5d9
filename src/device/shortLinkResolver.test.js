import { fetch } from 'expo/fetch';

import { shortLinkResolver } from './shortLinkResolver';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

test('the final URL is returned even when its status is an error', async () => {
  fetch.mockResolvedValue({ status: 503, url: 'https://www.amazon.com/dp/B01EV70C78' });

  expect(await shortLinkResolver.resolveUrl('https://a.co/d/abc')).toBe(
    'https://www.amazon.com/dp/B01EV70C78',
  );
});

test('a request without a response is aborted after 10 seconds', async () => {
  fetch.mockReturnValue(new Promise(() => {}));
  shortLinkResolver.resolveUrl('https://a.co/d/abc');

  jest.advanceTimersByTime(10_000);

  expect(fetch.mock.lastCall[1].signal.aborted).toBe(true);
});
