import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Section } from '../../../components/layout/Section';
import { useStockHistory } from '../../../hooks/useStock';
import { ROUTES } from '../../../navigation/routes';
import { HistoryRow } from '../HistoryRow';

const RECENT_ENTRY_COUNT = 4;

export function HistorySection({ partId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: entries = [] } = useStockHistory(partId);
  if (entries.length === 0) return null;

  const seeAllAction = entries.length > RECENT_ENTRY_COUNT && {
    label: t('parts.detail.seeAll'),
    onPress: () => navigation.navigate(ROUTES.partHistory, { partId }),
  };
  return (
    <Section title={t('parts.detail.history')} action={seeAllAction}>
      {entries.slice(0, RECENT_ENTRY_COUNT).map((entry) => (
        <HistoryRow key={entry.id} entry={entry} />
      ))}
    </Section>
  );
}
