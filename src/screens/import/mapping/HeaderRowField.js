import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components/fields/SelectField';
import { ChoiceSheet } from '../../../components/sheets/ChoiceSheet';
import { HEADER_SEARCH_ROW_COUNT } from '../../../domain/csv/findHeader';

const formatCells = (row) => row.cells.filter(Boolean).join(', ');

/** `headerIndex` indexes `rows`, and is null while there is no header. */
export function HeaderRowField({ rows, headerIndex, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const header = rows[headerIndex];
  const options = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row, index) => ({
    value: index,
    label: t('import.row', { rowNumber: row.rowNumber }),
    description: formatCells(row),
  }));

  return (
    <>
      <SelectField
        label={t('import.mapping.headerRow')}
        value={header && t('import.row', { rowNumber: header.rowNumber })}
        placeholder={t('import.mapping.chooseHeaderRow')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={t('import.mapping.headerRow')}
          message={t('import.mapping.headerRowMessage')}
          options={options}
          value={headerIndex}
          onChange={(index) => index !== headerIndex && onChange(index)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
