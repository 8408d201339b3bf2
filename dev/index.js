import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { scheduleBackgroundRefresh } from '../src/services/scheduleBackgroundRefresh';
import { BrowserPreview } from './BrowserPreview';
import { createDevServices } from './createDevServices';

const services = createDevServices();
scheduleBackgroundRefresh(services);

function DevApp() {
  const app = <App services={services} />;
  return Platform.OS === 'web' ? <BrowserPreview services={services}>{app}</BrowserPreview> : app;
}

registerRootComponent(DevApp);
