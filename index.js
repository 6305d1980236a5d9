import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import { createDeviceServices } from './src/device/createDeviceServices';

// App hides the splash screen once it has a first screen to show.
preventAutoHideAsync();

const services = createDeviceServices();

function DeviceApp() {
  return <App services={services} />;
}

registerRootComponent(DeviceApp);
