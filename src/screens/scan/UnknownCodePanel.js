import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { IconTile } from '../../components/layout/IconTile';
import { PartPickerSheet } from '../../components/sheets/PartPickerSheet';
import { MAX_SEARCH_LENGTH } from '../../constants/limits';
import { ROUTES } from '../../navigation/routes';
import { ScanPanel } from './ScanPanel';

export function UnknownCodePanel({ text, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function openScreen(route, params) {
    onClose();
    navigation.navigate(route, params);
  }

  return (
    <ScanPanel
      leading={<IconTile icon="barcode-outline" size={52} />}
      title={text}
      subtitle={t('scan.unknown.subtitle')}
      footer={
        <Button
          label={t('scan.unknown.use')}
          onPress={() => openScreen(ROUTES.partEdit, { draft: { partNumber: text } })}
        />
      }
      onClose={onClose}
    >
      <Button
        variant="secondary"
        icon="search-outline"
        label={t('common.picker.searchParts')}
        onPress={() => setIsSearchOpen(true)}
      />
      {isSearchOpen && (
        <PartPickerSheet
          title={t('common.picker.searchParts')}
          initialSearchText={text.slice(0, MAX_SEARCH_LENGTH)}
          onSelect={(part) => openScreen(ROUTES.partDetail, { partId: part.id })}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </ScanPanel>
  );
}
