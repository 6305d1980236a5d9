import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '../../components/layout/IconTile';
import { ListRow } from '../../components/layout/ListRow';
import { PartThumbnail } from '../../components/parts/PartThumbnail';
import { joinDetails } from '../../domain/text';
import { ScanPanel } from './ScanPanel';

/** Calls `onSelect` with the id of one of `parts`, or with null for a new part. */
export function PartChoicePanel({ label, parts, onSelect, onClose }) {
  const { t } = useTranslation();
  return (
    <ScanPanel
      title={t('scan.choice.title', { part: label.partNumber })}
      subtitle={t('scan.choice.subtitle', { count: parts.length })}
      onClose={onClose}
    >
      <View>
        {parts.map((part) => (
          <ListRow
            key={part.id}
            isDense
            hasChevron
            leading={<PartThumbnail part={part} size={42} />}
            title={part.brand || t('scan.choice.noBrand')}
            subtitle={joinDetails([
              part.description,
              t('stock.onHand', { count: part.totalQuantity }),
            ])}
            onPress={() => onSelect(part.id)}
          />
        ))}
        <ListRow
          isDense
          hasChevron
          leading={<IconTile icon="add" color="link" background="primaryContainer" />}
          title={t('parts.edit.newTitle')}
          subtitle={label.brand}
          onPress={() => onSelect(null)}
        />
      </View>
    </ScanPanel>
  );
}
