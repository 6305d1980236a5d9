import { forEachExportPart } from '../../src/database/exportRepository';
import { createImportDraft, hasIdentityColumn } from '../../src/domain/csv/importSettings';
import { DomainError } from '../../src/domain/DomainError';
import { importParts } from '../../src/services/import/importParts';
import { planImport, readImportFile } from '../../src/services/import/planImport';
import { DEFAULT_BIN } from './inventory';

/**
 * Takes `content` (a string or bytes) through the import's steps up to the preview, with the
 * suggested settings unless `options` replaces one. `services` includes `database`.
 */
export async function planCsv(services, content, { encoding, decimalSeparator, ...options } = {}) {
  const name = 'parts.csv';
  const uri = services.fileStore.addCacheFile(name, content);
  const file = await readImportFile(services, { uri, name, encoding });
  if (file.headerIndex === null) throw new DomainError('import.noHeader', 'no header row found');

  const { table, settings: suggestedSettings } = createImportDraft(file, options);
  const settings = { ...suggestedSettings, ...options };
  settings.decimalSeparator = decimalSeparator ?? settings.decimalSeparator;
  if (!hasIdentityColumn(settings.mapping)) {
    throw new DomainError('import.noIdentityColumn', 'partNumber and description are unmapped');
  }
  return { table, settings, plan: await planImport(services.database, { file, table, settings }) };
}

/** Like `planCsv`, and applies the plan. */
export async function importCsv(services, content, options) {
  const preview = await planCsv(services, content, options);
  const result = await importParts(services.database, {
    plan: preview.plan,
    defaultBin: DEFAULT_BIN,
  });
  return { ...preview, ...result };
}

/** The parts by title, with no ids or timestamps. Without `partIds`, all of them. */
export async function listImportedParts(database, partIds) {
  const parts = [];
  await forEachExportPart(database, partIds, (part) =>
    parts.push({
      brand: part.brand,
      partNumber: part.partNumber,
      description: part.description,
      category: part.categoryName,
      datasheetUrl: part.datasheetUrl,
      stock: part.stock.map(({ binName, quantity }) => ({ bin: binName, quantity })),
    }),
  );
  return parts;
}
