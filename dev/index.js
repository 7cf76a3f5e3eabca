// The development entry point: the real app, with stand-ins for the services that need an account.
import { completeSignInPopup, registerWidgetTask } from '@plumjar/mobile-app/platform';
import { registerRootComponent } from 'expo';
import { createDevServices } from './createDevServices';
import DevApp from './panel/DevApp';

const services = createDevServices();

registerWidgetTask();
const isSignInPopup = completeSignInPopup();
if (!isSignInPopup) registerRootComponent(() => <DevApp services={services} />);
