// The development entry point: the real app, with stand-ins for the services that need an account.
import { registerWidgetTask } from '@plumjar/mobile-app/platform';
import { registerRootComponent } from 'expo';
import { createDevServices } from './createDevServices';
import DevApp from './panel/DevApp';

const services = createDevServices();

registerWidgetTask();
registerRootComponent(() => <DevApp services={services} />);
