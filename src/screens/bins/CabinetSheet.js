import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { StepperField } from '../../components/fields/StepperField';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/sheets/FormSheet';
import {
  createCabinetBinNames,
  MAX_CABINET_COLUMN_COUNT,
  MAX_CABINET_NAME_LENGTH,
  MAX_CABINET_ROW_COUNT,
} from '../../domain/inventory/bin';
import { useCreateBins } from '../../hooks/useBins';
import { showSnackbar } from '../../stores/snackbarStore';

export function CabinetSheet({ onClose }) {
  const { t } = useTranslation();
  const createBins = useCreateBins();
  const [cabinetName, setCabinetName] = useState('');
  const [rowCount, setRowCount] = useState(6);
  const [columnCount, setColumnCount] = useState(8);
  const names = createCabinetBinNames({ cabinetName, rowCount, columnCount });

  function confirmCreation() {
    const onSuccess = ({ createdIds }) => {
      showSnackbar(t('bins.cabinet.done', { count: createdIds.length }));
      onClose();
    };
    createBins.mutate(names, { onSuccess });
  }

  return (
    <FormSheet
      title={t('bins.cabinet.label')}
      confirmLabel={t('bins.cabinet.confirm', { count: names.length })}
      isDirty={cabinetName !== ''}
      isLoading={createBins.isPending}
      onConfirm={confirmCreation}
      onClose={onClose}
    >
      <StepperField
        label={t('bins.cabinet.rows')}
        hint={t('bins.cabinet.rowsHint')}
        value={rowCount}
        min={1}
        max={MAX_CABINET_ROW_COUNT}
        onChange={setRowCount}
      />
      <StepperField
        label={t('bins.cabinet.columns')}
        hint={t('bins.cabinet.columnsHint')}
        value={columnCount}
        min={1}
        max={MAX_CABINET_COLUMN_COUNT}
        onChange={setColumnCount}
      />
      <TextField
        label={t('bins.cabinet.name')}
        placeholder={t('bins.cabinet.namePlaceholder')}
        value={cabinetName}
        onChangeText={setCabinetName}
        maxLength={MAX_CABINET_NAME_LENGTH}
        returnKeyType="done"
      />
      <Banner
        tone="neutral"
        icon="apps-outline"
        title={t('bins.cabinet.range', { first: names[0], last: names.at(-1) })}
        message={t('bins.cabinet.keepsExisting')}
      />
    </FormSheet>
  );
}
