// The development entry point: the real app, with stand-ins for the services that need an account.
import { registerRootComponent } from 'expo';
import { createDevServices } from './createDevServices';
import DevApp from './panel/DevApp';

const services = createDevServices();

registerRootComponent(() => <DevApp services={services} />);
