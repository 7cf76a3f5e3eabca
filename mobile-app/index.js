// The production entry point.
import { registerRootComponent } from 'expo';
import App from './app/App';
import { createPlatformServices, registerWidgetTask } from './platform';

const services = createPlatformServices();

registerWidgetTask();
registerRootComponent(() => <App services={services} />);
