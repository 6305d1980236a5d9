const PLURAL_SUFFIX_PATTERN = /_(zero|one|many|other)$/;

/** Turns `{ a: { b: 'text' } }` into `{ 'a.b': 'text' }`. */
export function flattenTranslations(translations, prefix = '') {
  const entries = Object.entries(translations).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : Object.entries(flattenTranslations(value, `${prefix}${name}.`)),
  );
  return Object.fromEntries(entries);
}

export function removePluralSuffix(key) {
  return key.replace(PLURAL_SUFFIX_PATTERN, '');
}
