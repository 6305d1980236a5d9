import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from '../App';
import { openDatabase } from '../src/database/openDatabase';
import { createPreviewServices } from './preview/createPreviewServices';
import { createDatabaseFaults } from './preview/databaseFaults';
import { setFontScale } from './preview/fontScale';
import { isWideWindow, showPhoneFrame } from './preview/phoneFrame';
import { EXTREME_WORKSHOP } from './sample/extremeWorkshop';
import { loadSampleWorkshop } from './sample/workshop';

async function startApp() {
  const searchParams = new URLSearchParams(window.location.search);
  const services = await createPreviewServices(searchParams);
  if (searchParams.has('sample')) await loadSample(services, searchParams.get('sample'));

  const { sqlite, setDatabaseFault } = createDatabaseFaults(services.sqlite);
  setDatabaseFault(searchParams.get('databaseFault'));
  if (searchParams.has('fontScale')) setFontScale(Number(searchParams.get('fontScale')));
  // For the browser console and `npm run screenshots`.
  window.preview = { setDatabaseFault, setFontScale };

  const appServices = { ...services, sqlite };
  registerRootComponent(() => <App services={appServices} />);
}

async function loadSample(services, sampleName) {
  const database = await openDatabase(services);
  await loadSampleWorkshop(
    { ...services, database },
    sampleName === 'extreme' ? EXTREME_WORKSHOP : undefined,
  );
}

if (isWideWindow()) {
  showPhoneFrame();
} else {
  startApp();
}
