import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CloudPartThumbnail } from '../../components/cloud/CloudPartThumbnail';
import { CloudProjectCover } from '../../components/cloud/CloudProjectCover';
import { Button } from '../../components/controls/Button';
import { ListRow } from '../../components/layout/ListRow';
import { RADII } from '../../constants/theme';
import { getPartTitle } from '../../domain/inventory/part';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { ROUTES } from '../../navigation/routes';

const COVER_SIZE = 52;

export function getRecordTitle(targetType, record) {
  return targetType === 'project' ? record.title : getPartTitle(record);
}

export function OwnedRecordRow({ targetType, record, isOffline, onRemove }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const isProject = targetType === 'project';
  const title = getRecordTitle(targetType, record);
  const sharedOn = t('sharing.sharedOn', { date: formatDate(record.updatedAt) });
  const openProject = () => navigation.navigate(ROUTES.libraryProject, { cloudId: record.cloudId });

  return (
    <ListRow
      leading={
        isProject ? (
          <CloudProjectCover project={record} size={COVER_SIZE} style={styles.cover} />
        ) : (
          <CloudPartThumbnail part={record} />
        )
      }
      title={title}
      subtitle={joinDetails([record.brand, sharedOn])}
      onPress={isProject ? openProject : undefined}
      action={
        <Button
          variant="outline"
          label={t('common.remove')}
          aria-label={t('sharing.mine.removeLabel', { title })}
          disabled={isOffline}
          onPress={onRemove}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  cover: { width: COVER_SIZE, height: COVER_SIZE, borderRadius: RADII.tile },
});
