import { useQuery } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { FONT_ASSETS } from '../constants/fonts';
import { resolveLanguageTag, setLanguage } from '../i18n/i18n';
import { applyPendingPreferences } from '../services/backup/restoreBackup';
import { startServices } from '../services/startServices';
import { loadPreferences, replacePreferences, usePreferences } from '../stores/preferencesStore';

/** Everything that precedes the first screen. The query's `data` is the started services. */
export function useStartup(services) {
  const startup = useQuery({
    queryKey: ['startup'],
    queryFn: () => startApp(services),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: Infinity,
    retry: false,
    structuralSharing: false,
  });

  useEffect(() => usePreferences.subscribe(() => applyLanguage(services)), [services]);

  // iOS restarts the app when the phone's language changes. Android keeps it running.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') applyLanguage(services);
    });
    return () => subscription.remove();
  }, [services]);

  useEffect(() => {
    if (!startup.isPending) services.system.hideSplashScreen();
  }, [services, startup.isPending]);

  return startup;
}

async function startApp(services) {
  // The screen for a failed start needs the fonts and the language too.
  const [result] = await Promise.allSettled([
    startServices(services),
    loadAsync(FONT_ASSETS),
    loadPreferences(services.keyValueStorage).then(() => applyLanguage(services)),
  ]);
  if (result.status === 'rejected') throw result.reason;
  await applyPendingPreferences(result.value.database, replacePreferences);
  return result.value;
}

function applyLanguage({ locale }) {
  setLanguage(resolveLanguageTag(usePreferences.getState().language, locale.getLocales()));
}
