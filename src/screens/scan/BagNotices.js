import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Banner } from '../../components/feedback/Banner';
import { Text } from '../../components/Text';
import { MAX_QUANTITY } from '../../constants/limits';
import { findQuantityProblem } from '../../domain/scan/bagIntake';
import { joinDetails } from '../../domain/text';

/** What the user should know or may change before a bag is added. Most bags show nothing. */
export function BagNotices({ session, label, lookup, plan, unsortedBin }) {
  const { t } = useTranslation();
  const { scan, addedBags, editScan } = session;
  const { part } = plan;
  const quantityProblem = findQuantityProblem(label.quantity);
  const repeatCount = addedBags.filter((bag) => bag.payload === scan.payload).length;
  const isOnlyExactMatch = lookup.isExact && lookup.parts.length === 1;
  const choosePart = () => editScan({ isChoosingPart: true });

  return (
    <>
      {part && !isOnlyExactMatch && (
        <View style={styles.match}>
          <Text variant="secondary" numberOfLines={1} style={styles.matchText}>
            {joinDetails([part.brand || t('scan.choice.noBrand'), part.description])}
          </Text>
          <Button variant="text" label={t('scan.match.change')} onPress={choosePart} />
        </View>
      )}
      {!part && lookup.parts.length > 0 && (
        <Banner
          message={describeSameNumber(t, lookup.parts)}
          action={{ label: t('scan.match.useExisting'), onPress: choosePart }}
        />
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
      {part?.unsortedImportQuantity > 0 && (
        <>
          <Banner
            icon="cube-outline"
            message={t('scan.waiting.message', {
              count: part.unsortedImportQuantity,
              bin: unsortedBin.name,
            })}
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

function describeSameNumber(t, parts) {
  const [{ brand }] = parts;
  if (parts.length === 1 && brand) return t('scan.match.otherBrand', { brand });
  return t('scan.choice.subtitle', { count: parts.length });
}

const styles = StyleSheet.create({
  match: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: -8 },
  matchText: { flex: 1 },
});
