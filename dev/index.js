import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from '../App';
import { openDatabase } from '../src/database/openDatabase';
import { createPreviewServices } from './preview/createPreviewServices';
import { isWideWindow, showPhoneFrame } from './preview/phoneFrame';
import { loadSampleWorkshop } from './sample/workshop';

async function startApp() {
  const searchParams = new URLSearchParams(window.location.search);
  const services = await createPreviewServices(searchParams);
  if (searchParams.has('sample')) await loadSample(services);
  registerRootComponent(() => <App services={services} />);
}

async function loadSample(services) {
  const connection = await services.sqlite.open();
  const database = await openDatabase({ ...services, sqlite: { open: () => connection } });
  await loadSampleWorkshop({ ...services, database });
  await connection.closeAsync();
}

if (isWideWindow()) {
  showPhoneFrame();
} else {
  startApp();
}
