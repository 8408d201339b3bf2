import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createServices } from './src/services/createServices';
import { scheduleBackgroundRefresh } from './src/services/scheduleBackgroundRefresh';

const services = createServices();
scheduleBackgroundRefresh(services);

registerRootComponent(() => <App services={services} />);
