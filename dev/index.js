import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from '../App';
import { createPreviewServices } from './preview/createPreviewServices';
import { isWideWindow, showPhoneFrame } from './preview/phoneFrame';

async function startApp() {
  const searchParams = new URLSearchParams(window.location.search);
  const services = await createPreviewServices(searchParams);
  registerRootComponent(() => <App services={services} />);
}

if (isWideWindow()) {
  showPhoneFrame();
} else {
  startApp();
}
