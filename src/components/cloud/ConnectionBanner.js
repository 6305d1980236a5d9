import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GUTTER } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { Banner } from '../feedback/Banner';

/** Says that the phone is offline or the server failed, and how old the list's items are. */
export function ConnectionBanner({ list }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { items, isOffline, error, updatedAt } = list;
  if (!isOffline && !(error && items)) return null;

  function describeAge() {
    const isToday = new Date(updatedAt).toDateString() === new Date().toDateString();
    return isToday
      ? t('library.connection.savedToday', { time: formatTime(updatedAt) })
      : t('library.connection.savedEarlier', { date: formatDate(updatedAt) });
  }

  return (
    <Banner
      icon="cloud-offline-outline"
      title={t(isOffline ? 'library.connection.offline' : 'library.connection.unreachable')}
      message={items ? describeAge() : t('library.connection.localWorks')}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginBottom: 10 },
});
