import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { BrowserPreview } from './BrowserPreview';
import { createDevServices } from './createDevServices';

const services = createDevServices();

function DevApp() {
  const app = <App services={services} />;
  return Platform.OS === 'web' ? <BrowserPreview services={services}>{app}</BrowserPreview> : app;
}

registerRootComponent(DevApp);
