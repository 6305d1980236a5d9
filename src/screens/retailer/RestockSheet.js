import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionCard } from '../../components/controls/OptionCard';
import { BinField } from '../../components/fields/BinField';
import { Field } from '../../components/fields/Field';
import { Stepper } from '../../components/fields/Stepper';
import { PartThumbnail } from '../../components/parts/PartThumbnail';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { Text } from '../../components/Text';
import { MAX_QUANTITY } from '../../constants/limits';
import { useServices } from '../../context/ServicesContext';
import { getPartName, getPartTitle } from '../../domain/inventory/part';
import { useUnsortedBin } from '../../hooks/useBins';
import { useRestock } from '../../hooks/useShopping';

/** `target` is the result of `findRestockTarget` for `purchase`. */
export function RestockSheet({ purchase, target, isAfterVisit, onClose }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const restock = useRestock();
  const unsortedBin = useUnsortedBin();
  const [part, setPart] = useState(target.part);
  const [chosenBin, setChosenBin] = useState(null);
  const [quantity, setQuantity] = useState(Math.min(purchase.quantity || 1, MAX_QUANTITY));
  const bin = chosenBin ?? part?.usualBin ?? unsortedBin;

  function confirmAddition() {
    const onSuccess = () => {
      haptics.playSuccess();
      onClose();
    };
    restock.mutate({ purchase, partId: part?.id ?? null, bin, quantity }, { onSuccess });
  }

  return (
    <ConfirmSheet
      title={t(isAfterVisit ? 'retailer.restock.question' : 'retailer.restock.action')}
      message={isAfterVisit && t('retailer.restock.message')}
      cancelLabel={t(isAfterVisit ? 'retailer.restock.decline' : 'common.cancel')}
      confirmLabel={t('parts.detail.add', { quantity })}
      isLoading={restock.isPending || restock.isSuccess}
      onConfirm={confirmAddition}
      onClose={onClose}
    >
      <View style={styles.part}>
        <PartThumbnail part={part} />
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={3}>
            {getPartTitle(part ?? purchase)}
          </Text>
          <Text variant="caption">
            {part
              ? t('stock.onHand', { count: part.totalQuantity })
              : t('retailer.restock.newPart')}
          </Text>
        </View>
        <Stepper
          label={t('parts.fields.quantity')}
          value={quantity}
          min={1}
          onChange={setQuantity}
        />
      </View>
      {target.possibleParts.length > 0 && (
        <PossibleMatchField parts={target.possibleParts} chosenPart={part} onChange={setPart} />
      )}
      <BinField bin={bin} onChange={setChosenBin} />
    </ConfirmSheet>
  );
}

function PossibleMatchField({ parts, chosenPart, onChange }) {
  const { t } = useTranslation();
  const label = t('retailer.restock.possibleMatch');
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {parts.map((part) => (
          <OptionCard
            key={part.id}
            label={getPartName(part)}
            description={part.description}
            isSelected={part.id === chosenPart?.id}
            onPress={() => onChange(part)}
          />
        ))}
        <OptionCard
          label={t('retailer.restock.createPart')}
          isSelected={chosenPart === null}
          onPress={() => onChange(null)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  part: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 12,
  },
  texts: { flex: 1, minWidth: 120, gap: 1 },
  options: { gap: 8 },
});
