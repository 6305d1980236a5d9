import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { ButtonRow } from '../../../components/controls/ButtonRow';
import { RowCard } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { PartThumbnail } from '../../../components/parts/PartThumbnail';
import { Sheet } from '../../../components/sheets/Sheet';
import { getPartTitle } from '../../../domain/inventory/part';
import { joinDetails } from '../../../domain/text';

export function MatchingPartSheet({ part, isSaving, onOpen, onSaveAnyway, onClose }) {
  const { t } = useTranslation();
  const onHand = t('stock.onHand', { count: part.totalQuantity });
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('parts.edit.match.saveAnyway')}
        isLoading={isSaving}
        onPress={onSaveAnyway}
      />
      <Button label={t('parts.edit.match.open')} onPress={onOpen} />
    </ButtonRow>
  );
  return (
    <Sheet
      title={t('parts.edit.match.title')}
      message={t('parts.edit.match.message')}
      footer={footer}
      onClose={onClose}
    >
      <RowCard>
        <ListRow
          leading={<PartThumbnail part={part} />}
          title={getPartTitle(part)}
          subtitle={joinDetails([part.brand, onHand])}
        />
      </RowCard>
    </Sheet>
  );
}
