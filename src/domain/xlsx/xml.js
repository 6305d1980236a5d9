export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
export const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';

// With the u flag, the surrogate range matches unpaired surrogates only.
const FORBIDDEN_CHARACTERS = /[\0-\x08\x0B\x0C\x0E-\x1F\uD800-\uDFFF\uFFFE\uFFFF]/gu;
const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', '\r': '&#13;' };

/** Escapes text for an element or attribute, and drops the characters that XML 1.0 forbids. */
export function escapeXml(text) {
  return (
    text
      .replace(FORBIDDEN_CHARACTERS, '')
      .replace(/[&<>"\r]/g, (character) => ENTITIES[character])
      // Spreadsheets read a literal "_x0041_" as "A" unless its underscore is escaped.
      .replace(/_(?=x[0-9A-Fa-f]{4}_)/g, '_x005F_')
  );
}
