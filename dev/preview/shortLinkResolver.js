const FINAL_URLS = {
  'https://a.co/d/3xAmPl1':
    'https://www.amazon.com/ELEGOO-Breadboard-Jumper-Wires-Kit/dp/B01EV70C78?ref=cm_sw_r',
  'https://amzn.eu/d/3xAmPl2':
    'https://www.amazon.de/AZDelivery-ESP32-NodeMCU-Development-Board/dp/B071P98VTG?ref=cm_sw_r',
  'https://amzn.to/3xAmPl3': 'https://www.amazon.com/s?k=soldering+iron',
};

/** Visits no host: a short link outside the table fails as it would without a connection. */
export const shortLinkResolver = {
  async resolveUrl(url) {
    if (!navigator.onLine || !Object.hasOwn(FINAL_URLS, url)) {
      throw new Error(`network request for url "${url}" failed`);
    }
    return FINAL_URLS[url];
  },
};
