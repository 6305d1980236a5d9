import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Banner } from '../../components/feedback/Banner';
import { Text } from '../../components/Text';
import { MAX_QUANTITY } from '../../constants/limits';
import { findQuantityProblem } from '../../domain/bagIntake';

/** What the user should know or may change before a bag is added. Most bags show nothing. */
export function BagNotices({ session, label, lookup, plan }) {
  const { t } = useTranslation();
  const { scan, addedBags, editScan } = session;
  const { part } = plan;
  const quantityProblem = findQuantityProblem(label.quantity);
  const repeatCount = addedBags.filter((bag) => bag.payload === scan.payload).length;
  const isOnlyExactMatch = lookup.isExact && lookup.parts.length === 1;

  return (
    <>
      {lookup.parts.length > 0 && !isOnlyExactMatch && (
        <View style={styles.match}>
          <Text variant="secondary" numberOfLines={2} style={styles.matchText}>
            {describeMatch(t, part, lookup.parts)}
          </Text>
          <Button
            variant="text"
            label={t('scan.match.change')}
            onPress={() => editScan({ isChoosingPart: true })}
          />
        </View>
      )}
      {repeatCount > 0 && (
        <Banner icon="copy-outline" message={t('scan.repeated', { count: repeatCount })} />
      )}
      {quantityProblem && (
        <Banner
          message={t(`scan.quantity.${quantityProblem}`, {
            quantity: label.quantity,
            limit: MAX_QUANTITY,
          })}
        />
      )}
      {part?.waitingQuantity > 0 && (
        <>
          <Banner
            icon="cube-outline"
            message={t('scan.waiting.message', { count: part.waitingQuantity })}
          />
          <SegmentedControl
            options={[
              { value: true, label: t('scan.waiting.move') },
              { value: false, label: t('scan.waiting.add') },
            ]}
            value={plan.isMove}
            onChange={(isMove) => editScan({ isMove })}
          />
        </>
      )}
    </>
  );
}

function describeMatch(t, part, parts) {
  if (part)
    return [part.brand || t('scan.choice.noBrand'), part.description].filter(Boolean).join(' · ');
  if (parts.length > 1 || !parts[0].brand)
    return t('scan.choice.subtitle', { count: parts.length });
  return t('scan.match.otherBrand', { brand: parts[0].brand });
}

const styles = StyleSheet.create({
  match: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: -6 },
  matchText: { flex: 1 },
});
