import createAppConfig from './app.config';

const PRODUCTION_VARIABLES = {
  APP_VARIANT: 'production',
  API_URL: 'https://api.example.com',
  AFFILIATE_TAG: 'maker-20',
  SUPPORT_CONTACT: 'support@example.com',
};

function createConfigWith(variables) {
  jest.replaceProperty(process, 'env', variables);
  return createAppConfig();
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('a production build carries its settings to the app', () => {
  expect(createConfigWith(PRODUCTION_VARIABLES).extra).toEqual({
    apiUrl: 'https://api.example.com',
    affiliateTag: 'maker-20',
    affiliateTagOverrides: {},
    supportContact: 'support@example.com',
  });
});

test.each([
  ['API_URL', undefined, 'API_URL must be an https URL'],
  ['API_URL', 'http://api.example.com', 'API_URL must be an https URL'],
  ['API_URL', 'https://not a host', 'API_URL must be an https URL'],
  ['AFFILIATE_TAG', undefined, 'AFFILIATE_TAG must be set'],
  ['AFFILIATE_TAG', '  ', 'AFFILIATE_TAG must be set'],
  ['SUPPORT_CONTACT', undefined, 'SUPPORT_CONTACT must be an email address'],
  ['SUPPORT_CONTACT', 'support', 'SUPPORT_CONTACT must be an email address'],
])('a production build fails when %s is %p', (name, value, expectedMessage) => {
  expect(() => createConfigWith({ ...PRODUCTION_VARIABLES, [name]: value })).toThrow(
    expectedMessage,
  );
});

test('a development build needs no settings', () => {
  expect(createConfigWith({}).extra.apiUrl).toBe('');
});

test('only regions with a tag of their own get an override', () => {
  const config = createConfigWith({ AFFILIATE_TAG_CO_UK: 'maker-21', AFFILIATE_TAG_DE: '' });

  expect(config.extra.affiliateTagOverrides).toEqual({ 'co.uk': 'maker-21' });
});

test('a trailing slash is removed from the API address', () => {
  const config = createConfigWith({ API_URL: 'https://api.example.com/' });

  expect(config.extra.apiUrl).toBe('https://api.example.com');
});
