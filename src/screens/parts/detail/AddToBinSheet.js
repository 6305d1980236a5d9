import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BinField } from '../../../components/fields/BinField';
import { StepperField } from '../../../components/fields/StepperField';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useUnsortedBin } from '../../../hooks/useBins';
import { useAddStock, useUndoSnackbar } from '../../../hooks/useStock';

export function AddToBinSheet({ part, onClose }) {
  const { t } = useTranslation();
  const unsortedBin = useUnsortedBin();
  const addStock = useAddStock();
  const showUndoSnackbar = useUndoSnackbar();
  const [chosenBin, setChosenBin] = useState(part.usualBin);
  const [quantity, setQuantity] = useState(1);
  const bin = chosenBin ?? unsortedBin;

  function confirmAddition() {
    const onSuccess = (operationId) => {
      showUndoSnackbar(t('stock.added', { quantity, bin: bin.name }), operationId);
      onClose();
    };
    addStock.mutate({ partId: part.id, bin, quantity }, { onSuccess });
  }

  return (
    <ConfirmSheet
      title={t('parts.detail.addToBin')}
      confirmLabel={t('parts.detail.add', { quantity })}
      isLoading={addStock.isPending}
      onConfirm={confirmAddition}
      onClose={onClose}
    >
      <BinField bin={bin} onChange={setChosenBin} />
      <StepperField
        label={t('parts.fields.quantity')}
        value={quantity}
        min={1}
        onChange={setQuantity}
      />
    </ConfirmSheet>
  );
}
