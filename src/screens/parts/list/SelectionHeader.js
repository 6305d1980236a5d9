import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../../components/controls/Button';
import { Header, TAB_HEADER_HEIGHT } from '../../../components/layout/Header';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useListPartIds } from '../../../hooks/usePartList';

export function SelectionHeader({ store, filter, isOnTabRoot }) {
  const { t } = useTranslation();
  const selectedCount = useStore(store, (state) => state.selectedIds?.size ?? 0);
  const { addToSelection, endSelection } = store.getState();
  const listPartIds = useListPartIds();

  useBackHandler(endSelection, useIsFocused());

  return (
    <Header
      isModal
      title={t('parts.selection.title', { count: selectedCount })}
      backLabel={t('parts.selection.end')}
      onBack={endSelection}
      style={isOnTabRoot && styles.tabRootHeader}
    >
      <Button
        variant="text"
        label={t('common.selectAll')}
        onPress={() => listPartIds.mutate(filter, { onSuccess: addToSelection })}
      />
    </Header>
  );
}

const styles = StyleSheet.create({
  // The list must not move under the finger that is still long-pressing it.
  tabRootHeader: { minHeight: TAB_HEADER_HEIGHT },
});
