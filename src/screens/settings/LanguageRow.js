import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/i18n';
import { setPreferences, usePreferences } from '../../stores/preferencesStore';
import { PreferenceRow } from './PreferenceRow';

export function LanguageRow() {
  const { t } = useTranslation();
  return (
    <PreferenceRow
      icon="language"
      title={t('settings.language')}
      options={[
        { value: 'system', label: t('settings.sameAsPhone') },
        ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
      ]}
      value={usePreferences((preferences) => preferences.language)}
      onChange={(language) => setPreferences({ language })}
    />
  );
}
