import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { Banner } from '../feedback/Banner';

/** Explains the `deniedSource` of `usePhotoDrafts`, and links to the phone's settings. */
export function PermissionBanner({ deniedSource }) {
  const { t } = useTranslation();
  const { system } = useServices();
  if (!deniedSource) return null;
  return (
    <Banner
      icon="camera-outline"
      title={t(`photos.denied.${deniedSource}`)}
      message={t('photos.denied.message')}
      action={{ label: t('photos.denied.openSettings'), onPress: () => system.openSettings() }}
    />
  );
}
