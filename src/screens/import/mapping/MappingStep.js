import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { BinField } from '../../../components/fields/BinField';
import { RowCard } from '../../../components/layout/Card';
import { Footer } from '../../../components/layout/Footer';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import {
  createImportDraft,
  findAmbiguousQuantity,
  hasIdentityColumn,
  needsDefaultBin,
} from '../../../domain/csv/importSettings';
import { useShowError } from '../../../hooks/useShowError';
import { StepHeading } from '../StepHeading';
import { ColumnSheet } from './ColumnSheet';
import { HeaderRowField } from './HeaderRowField';
import { MappingRow } from './MappingRow';
import { NumberFormatQuestion } from './NumberFormatQuestion';

export function MappingStep({
  draft,
  isPartsList,
  isPlanning,
  onChange,
  onPreview,
  onBack,
  ...binProps
}) {
  const { t } = useTranslation();
  const showError = useShowError();
  const { file, headerIndex, table, settings } = draft;
  const rowCount = (table ?? file).rows.length;

  function changeHeader(nextHeaderIndex) {
    try {
      onChange(createImportDraft(file, { headerIndex: nextHeaderIndex, isPartsList }));
    } catch (error) {
      showError(error);
    }
  }

  return (
    <>
      <ScrollContent pointerEvents={isPlanning ? 'none' : 'auto'}>
        <StepHeading
          title={t('import.mapping.title')}
          subtitle={t('import.mapping.subtitle', { fileName: file.name, count: rowCount })}
        />
        {table ? (
          <TableSettings
            table={table}
            settings={settings}
            onChange={(changes) => onChange({ ...draft, settings: { ...settings, ...changes } })}
            {...binProps}
          />
        ) : (
          <Banner message={t('import.errors.noHeader')} />
        )}
        <HeaderRowField rows={file.rows} headerIndex={headerIndex} onChange={changeHeader} />
        <Button variant="text" label={t('import.pick.chooseAnother')} onPress={onBack} />
      </ScrollContent>
      <Footer>
        <Button
          label={t('import.mapping.preview', { count: rowCount })}
          disabled={!table || !hasIdentityColumn(settings.mapping)}
          isLoading={isPlanning}
          onPress={onPreview}
        />
      </Footer>
    </>
  );
}

function TableSettings({ table, settings, defaultBin, onChange, onDefaultBinChange }) {
  const { t } = useTranslation();
  const [openField, setOpenField] = useState(null);
  const { mapping } = settings;
  const ambiguousCell = useMemo(() => findAmbiguousQuantity(table, mapping), [table, mapping]);

  return (
    <>
      {!hasIdentityColumn(mapping) && <Banner message={t('import.errors.noIdentityColumn')} />}
      {ambiguousCell && (
        <NumberFormatQuestion
          cell={ambiguousCell}
          decimalSeparator={settings.decimalSeparator}
          onChange={(decimalSeparator) => onChange({ decimalSeparator })}
        />
      )}
      <RowCard>
        {Object.entries(mapping).map(([field, columnIndexes]) => (
          <MappingRow
            key={field}
            field={field}
            table={table}
            columnIndexes={columnIndexes}
            onPress={() => setOpenField(field)}
          />
        ))}
      </RowCard>
      {needsDefaultBin(table, mapping) && (
        <BinField
          label={t('import.mapping.defaultBin')}
          bin={defaultBin}
          onChange={onDefaultBinChange}
        />
      )}
      {openField && (
        <ColumnSheet
          field={openField}
          table={table}
          columnIndexes={mapping[openField]}
          onChange={(indexes) => onChange({ mapping: { ...mapping, [openField]: indexes } })}
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
}
