// The production entry point.
import { registerRootComponent } from 'expo';
import App from './app/App';
import { completeSignInPopup, createPlatformServices, registerWidgetTask } from './platform';

const services = createPlatformServices();

registerWidgetTask();
const isSignInPopup = completeSignInPopup();
if (!isSignInPopup) registerRootComponent(() => <App services={services} />);
