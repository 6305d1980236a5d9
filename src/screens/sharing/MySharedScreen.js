import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CloudList } from '../../components/cloud/CloudList';
import { ConnectionBanner } from '../../components/cloud/ConnectionBanner';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { GUTTER } from '../../constants/theme';
import { useOwnedList, useRemoveOwnedRecord } from '../../hooks/useSharing';
import { showSnackbar } from '../../stores/snackbarStore';
import { getRecordTitle, OwnedRecordRow } from './OwnedRecordRow';

export function MySharedScreen() {
  const { t } = useTranslation();
  const [targetType, setTargetType] = useState('project');
  const [recordToRemove, setRecordToRemove] = useState(null);
  const list = useOwnedList(targetType);
  const removeRecord = useRemoveOwnedRecord(targetType);

  function handleRemoved() {
    setRecordToRemove(null);
    showSnackbar(t('sharing.project.unshared'));
  }

  return (
    <Screen>
      <Header title={t('sharing.mine.title')} subtitle={t('sharing.mine.subtitle')} />
      <ConnectionBanner list={list} />
      <SegmentedControl
        options={[
          { value: 'project', label: t('common.tabs.projects') },
          { value: 'part', label: t('common.tabs.parts') },
        ]}
        value={targetType}
        onChange={setTargetType}
        style={styles.segments}
      />
      <CloudList
        key={targetType}
        list={list}
        emptyState={
          <EmptyState
            icon="cloud-upload-outline"
            title={t(`sharing.mine.${targetType}.emptyTitle`)}
            message={t(`sharing.mine.${targetType}.emptyMessage`)}
          />
        }
        renderItem={({ item }) => (
          <OwnedRecordRow
            targetType={targetType}
            record={item}
            isOffline={list.isOffline}
            onRemove={() => setRecordToRemove(item)}
          />
        )}
      />
      {recordToRemove && (
        <ConfirmSheet
          isDestructive
          title={t('sharing.mine.removeTitle', {
            title: getRecordTitle(targetType, recordToRemove),
          })}
          message={t(`sharing.mine.${targetType}.removeMessage`)}
          confirmLabel={t('common.remove')}
          isLoading={removeRecord.isPending}
          onConfirm={() => removeRecord.mutate(recordToRemove, { onSuccess: handleRemoved })}
          onClose={() => setRecordToRemove(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: GUTTER, marginBottom: 6 },
});
