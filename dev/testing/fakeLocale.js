export function createFakeLocale(languageTag = 'en-US') {
  const [languageCode, regionCode = null] = languageTag.split('-');
  return { getLocales: () => [{ languageTag, languageCode, regionCode }] };
}
