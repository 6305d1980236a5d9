import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { SelectField } from '../../components/fields/SelectField';
import { Stepper } from '../../components/fields/Stepper';
import { IconTile } from '../../components/layout/IconTile';
import { PartThumbnail } from '../../components/parts/PartThumbnail';
import { BinPickerSheet } from '../../components/sheets/BinPickerSheet';
import { planBagIntake } from '../../domain/scan/bagIntake';
import { joinDetails } from '../../domain/text';
import { useUnsortedBin } from '../../hooks/useBins';
import { BagNotices } from './BagNotices';
import { ScanPanel } from './ScanPanel';

const TILE_SIZE = 52;

/** A bag's part, bin and quantity, filled in so that one tap adds it. */
export function BagPanel({ session, label, lookup }) {
  const { t } = useTranslation();
  const unsortedBin = useUnsortedBin();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { scan, editScan } = session;
  const plan = planBagIntake({ label, lookup, edits: scan.edits, unsortedBin });
  const { part, bin, quantity, movedQuantity } = plan;
  const openPicker = () => setIsPickerOpen(true);

  function confirmAddition() {
    session.addBag({ label, partId: part?.id ?? null, bin, quantity, movedQuantity });
  }

  const newPartTile = (
    <IconTile icon="add" size={TILE_SIZE} color="link" background="primaryContainer" />
  );

  return (
    <ScanPanel
      leading={part ? <PartThumbnail part={part} size={TILE_SIZE} /> : newPartTile}
      title={part?.partNumber ?? label.partNumber}
      subtitle={describePart(t, part, label)}
      footer={
        <Button
          label={describeAction(t, plan)}
          isLoading={session.isAdding}
          onPress={bin ? confirmAddition : openPicker}
        />
      }
      onClose={session.closeScan}
    >
      <BagNotices
        session={session}
        label={label}
        lookup={lookup}
        plan={plan}
        unsortedBin={unsortedBin}
      />
      <View style={styles.fields}>
        <SelectField
          isLabelHidden
          label={t('parts.fields.bin')}
          value={bin?.name}
          placeholder={t('scan.noBin')}
          onPress={openPicker}
          style={styles.bin}
        />
        <Stepper
          label={t('parts.fields.quantity')}
          value={quantity}
          min={1}
          onChange={(value) => editScan({ quantity: value })}
        />
      </View>
      {isPickerOpen && (
        <BinPickerSheet
          selectedId={bin?.id}
          excludedIds={plan.isMove ? [unsortedBin.id] : []}
          onSelect={(selectedBin) => editScan({ bin: selectedBin })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ScanPanel>
  );
}

function describePart(t, part, label) {
  const details = part
    ? [t('scan.knownPart'), t('stock.onHand', { count: part.totalQuantity })]
    : [t('parts.edit.newTitle'), label.brand];
  return joinDetails(details);
}

function describeAction(t, { bin, quantity, movedQuantity }) {
  if (!bin) return t('common.picker.bin');
  const values = { bin: bin.name, movedQuantity, addedQuantity: quantity - movedQuantity };
  if (movedQuantity === 0) return t('scan.action.add', values);
  return t(movedQuantity === quantity ? 'scan.action.move' : 'scan.action.moveAndAdd', values);
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  bin: { flex: 1 },
});
