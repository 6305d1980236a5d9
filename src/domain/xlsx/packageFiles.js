import { SPREADSHEET_NAMESPACE, XML_DECLARATION, escapeXml } from './xml';

const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

/** Indexes into `cellXfs` below. */
export const CELL_STYLES = { text: 1, header: 2 };

// Number format 49 is "Text", which keeps 0603 as typed when the cell is edited later.
const STYLES = `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">
<fonts count="2">
<font><sz val="11"/><name val="Calibri"/></font>
<font><b/><sz val="11"/><name val="Calibri"/></font>
</fonts>
<fills count="2">
<fill><patternFill patternType="none"/></fill>
<fill><patternFill patternType="gray125"/></fill>
</fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="3">
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

export const getSheetPath = (sheetIndex) => `worksheets/sheet${sheetIndex + 1}.xml`;

function createRelationships(targets) {
  const relationships = targets.map(
    ({ type, path }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">${relationships.join('')}</Relationships>`;
}

function createContentTypes(targets) {
  const overrides = [{ type: 'sheet.main', path: 'workbook.xml' }, ...targets].map(
    ({ type, path }) =>
      `<Override PartName="/xl/${path}" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`,
  );
  return `<Types xmlns="${PACKAGE_NAMESPACE}/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
${overrides.join('')}
</Types>`;
}

function createWorkbook(sheets) {
  const sheetElements = sheets.map(
    ({ name }, index) =>
      `<sheet name="${escapeXml(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  // Excel needs this name to sort through a sheet's filter.
  const filterNames = sheets.map(({ name, range }, index) => {
    const reference = `'${name.replace(/'/g, "''")}'!${range.replace(/[A-Z]+|\d+/g, '$$$&')}`;
    return `<definedName name="_xlnm._FilterDatabase" localSheetId="${index}" hidden="1">${escapeXml(reference)}</definedName>`;
  });
  return `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
<bookViews><workbookView/></bookViews>
<sheets>${sheetElements.join('')}</sheets>
<definedNames>${filterNames.join('')}</definedNames>
</workbook>`;
}

/**
 * Returns `[path, xml]` for each file of the package that holds no cells.
 *
 * @param {{ name: string, range: string }[]} sheets `range` is such as "A1:G3".
 */
export function createPackageFiles(sheets) {
  // Sheets come first, so that sheet n has the relationship id n.
  const targets = [
    ...sheets.map((_, index) => ({ type: 'worksheet', path: getSheetPath(index) })),
    { type: 'styles', path: 'styles.xml' },
    { type: 'sharedStrings', path: 'sharedStrings.xml' },
  ];
  return [
    ['[Content_Types].xml', createContentTypes(targets)],
    ['_rels/.rels', createRelationships([{ type: 'officeDocument', path: 'xl/workbook.xml' }])],
    ['xl/workbook.xml', createWorkbook(sheets)],
    ['xl/_rels/workbook.xml.rels', createRelationships(targets)],
    ['xl/styles.xml', STYLES],
  ].map(([path, xml]) => [path, XML_DECLARATION + xml]);
}
