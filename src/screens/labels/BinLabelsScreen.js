import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useBinList } from '../../hooks/useBins';
import { LabelForm } from './LabelForm';

export function BinLabelsScreen({ navigation, route }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('labels.title')} />
      <QueryContent query={useBinList()}>
        {(bins) =>
          bins.length > 0 ? (
            <LabelForm bins={bins} initialBinId={route.params?.binId} />
          ) : (
            <EmptyState
              icon="qr-code-outline"
              title={t('labels.empty.title')}
              message={t('labels.empty.message')}
              action={{ label: t('labels.empty.action'), onPress: () => navigation.goBack() }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
