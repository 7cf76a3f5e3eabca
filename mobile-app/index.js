// The production entry point.
import { registerRootComponent } from 'expo';
import App from './app/App';
import { createPlatformServices } from './platform';

const services = createPlatformServices();

registerRootComponent(() => <App services={services} />);
