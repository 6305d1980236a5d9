import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { ChoiceRow } from '../../../components/controls/ChoiceRow';
import { ChoiceSheet } from '../../../components/sheets/ChoiceSheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { formatSample, getColumnName } from './columnTexts';

/** Chooses the column of a field, or the several columns of the description. */
export function ColumnSheet({ field, table, columnIndexes, onChange, onClose }) {
  const { t } = useTranslation();
  const title = t(`parts.fields.${field}`);
  // Spreadsheets pad a file with columns that have neither a name nor a value.
  const options = [...table.headers.keys()]
    .filter((index) => table.headers[index] || table.rows.some((row) => row.cells[index]))
    .map((index) => ({
      value: index,
      label: getColumnName(t, table, index),
      description: formatSample(t, table, (cells) => cells[index]),
    }));

  if (field !== 'description') {
    return (
      <ChoiceSheet
        title={title}
        message={t('import.mapping.columnMessage')}
        options={[{ value: null, label: t('import.mapping.unmapped') }, ...options]}
        value={columnIndexes[0] ?? null}
        onChange={(index) => onChange(index === null ? [] : [index])}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet
      title={title}
      message={t('import.mapping.descriptionMessage')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      {options.map(({ value, label, description }) => {
        const isChecked = columnIndexes.includes(value);
        const otherIndexes = columnIndexes.filter((index) => index !== value);
        return (
          <ChoiceRow
            key={value}
            role="checkbox"
            isChecked={isChecked}
            title={label}
            subtitle={description}
            onPress={() => onChange(isChecked ? otherIndexes : [...otherIndexes, value])}
          />
        );
      })}
    </Sheet>
  );
}
