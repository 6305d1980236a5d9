import { useTranslation } from 'react-i18next';

import { setPreferences, usePreferences } from '../../stores/preferencesStore';
import { PreferenceRow } from './PreferenceRow';

export function AppearanceRow() {
  const { t } = useTranslation();
  return (
    <PreferenceRow
      icon="contrast"
      title={t('settings.appearance.title')}
      options={[
        { value: 'system', label: t('settings.sameAsPhone') },
        { value: 'light', label: t('settings.appearance.light') },
        { value: 'dark', label: t('settings.appearance.dark') },
      ]}
      value={usePreferences((preferences) => preferences.appearance)}
      onChange={(appearance) => setPreferences({ appearance })}
    />
  );
}
