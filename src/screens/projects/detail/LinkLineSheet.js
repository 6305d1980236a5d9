import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '../../../components/layout/ListRow';
import { PartThumbnail } from '../../../components/parts/PartThumbnail';
import { PartPickerSheet } from '../../../components/sheets/PartPickerSheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { createLinePurchase } from '../../../domain/buying/shopping';
import { getMatchedParts } from '../../../domain/inventory/matching';
import { getPartTitle } from '../../../domain/inventory/part';
import { joinDetails } from '../../../domain/text';
import { showRestockSheet } from '../../../stores/restockStore';

/** What a free-text line offers: its matching parts, any other part, or counting it in as new. */
export function LinkLineSheet({ line, onLink, onClose }) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const title = getPartTitle(line);
  const linkPart = (part) => onLink([{ line, part }]);

  if (isPicking) {
    return (
      <PartPickerSheet
        title={t('projects.link.pickTitle', { line: title })}
        onSelect={linkPart}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title={title} message={t('projects.link.message')} onClose={onClose}>
      <View>
        {getMatchedParts(line.match).map((part) => (
          <ListRow
            key={part.id}
            isDense
            leading={<PartThumbnail part={part} size={42} />}
            title={t('projects.link.linkTo', { part: getPartTitle(part) })}
            subtitle={joinDetails([part.brand, t('stock.onHand', { count: part.totalQuantity })])}
            onPress={() => {
              onClose();
              linkPart(part);
            }}
          />
        ))}
        <ListRow
          isDense
          icon="link"
          title={t('projects.link.pick')}
          onPress={() => setIsPicking(true)}
        />
        <ListRow
          isDense
          icon="add"
          title={t('retailer.restock.action')}
          subtitle={t('projects.link.restockDescription')}
          onPress={() => {
            onClose();
            showRestockSheet(createLinePurchase(line));
          }}
        />
      </View>
    </Sheet>
  );
}
