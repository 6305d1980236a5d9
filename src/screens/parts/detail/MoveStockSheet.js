import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BinField } from '../../../components/fields/BinField';
import { SelectField } from '../../../components/fields/SelectField';
import { StepperField } from '../../../components/fields/StepperField';
import { ChoiceSheet } from '../../../components/sheets/ChoiceSheet';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useMoveStock, useUndoSnackbar } from '../../../hooks/useStock';

/** `entries` are the part's stock entries that hold something. */
export function MoveStockSheet({ partId, entries, onClose }) {
  const { t } = useTranslation();
  const moveStock = useMoveStock();
  const showUndoSnackbar = useUndoSnackbar();
  const [source, setSource] = useState(entries.find((entry) => entry.isUnsorted) ?? entries[0]);
  const [targetBin, setTargetBin] = useState(null);
  const [quantity, setQuantity] = useState(source.quantity);
  const [isSourcePickerOpen, setIsSourcePickerOpen] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const describeEntry = (entry) =>
    t('parts.detail.binQuantity', { bin: entry.binName, quantity: entry.quantity });

  function changeSource(binId) {
    const entry = entries.find((candidate) => candidate.binId === binId);
    setSource(entry);
    setQuantity(entry.quantity);
    if (targetBin?.id === binId) setTargetBin(null);
  }

  function confirmMove() {
    setIsSubmitted(true);
    if (!targetBin) return;
    const onSuccess = (operationId) => {
      showUndoSnackbar(t('stock.moved', { quantity, bin: targetBin.name }), operationId);
      onClose();
    };
    moveStock.mutate(
      { partId, sourceBinId: source.binId, targetBinId: targetBin.id, quantity },
      { onSuccess },
    );
  }

  return (
    <ConfirmSheet
      title={t('parts.detail.moveStock')}
      confirmLabel={t('parts.detail.move', { quantity })}
      isLoading={moveStock.isPending}
      onConfirm={confirmMove}
      onClose={onClose}
    >
      <SelectField
        label={t('parts.detail.moveFrom')}
        value={describeEntry(source)}
        onPress={() => setIsSourcePickerOpen(true)}
      />
      <BinField
        label={t('parts.detail.moveTo')}
        bin={targetBin}
        error={isSubmitted && !targetBin && t('common.picker.bin')}
        pickerProps={{ excludedIds: [source.binId] }}
        onChange={setTargetBin}
      />
      <StepperField
        label={t('parts.fields.quantity')}
        value={quantity}
        min={1}
        max={source.quantity}
        onChange={setQuantity}
      />
      {isSourcePickerOpen && (
        <ChoiceSheet
          title={t('parts.detail.moveFrom')}
          options={entries.map((entry) => ({ value: entry.binId, label: describeEntry(entry) }))}
          value={source.binId}
          onChange={changeSource}
          onClose={() => setIsSourcePickerOpen(false)}
        />
      )}
    </ConfirmSheet>
  );
}
