import { useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { guessPaperName } from '../domain/labels/labelLayout';
import { printLabels } from '../services/printLabels';
import { usePreferences } from '../stores/preferencesStore';
import { useAbortSignal } from './useAbortSignal';
import { useTask } from './useLocalData';

/** The key in PAPERS that the user last chose, else the one of the phone's region. */
export function usePaperName() {
  const { locale } = useServices();
  const chosenName = usePreferences((preferences) => preferences.labelPaper);
  return chosenName ?? guessPaperName(locale.getLocales()[0].regionCode);
}

/** The task, with its `progress` as 0..1 in steps of one percent. Unmounting cancels it. */
export function usePrintLabels() {
  const [progress, setProgress] = useState(0);
  const onProgress = (fraction) => setProgress(Math.floor(fraction * 100) / 100);
  const { createSignal } = useAbortSignal();

  const task = useTask((services, job) =>
    printLabels(services, { ...job, onProgress, signal: createSignal() }),
  );
  return { ...task, progress };
}
