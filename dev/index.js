import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import App from '../App.js';
import { createServices } from '../src/services/createServices.js';
import { connectFirebase } from '../src/services/firebase.js';
import { createBilling } from './billing/createBilling.js';
import DevMapCanvas from './map/DevMapCanvas.jsx';
import { createMediaStore } from './media/createMediaStore.js';
import NotificationTray from './notifier/NotificationTray.jsx';
import { notifier } from './notifier/notifier.js';
import { DEMO_PROJECT, portsFrom } from './stack/addresses.js';
import { connectEmulators } from './stack/connectEmulators.js';

// The emulators run beside whatever served the app, so one bundle suits every stack.
const [host, appPort] = (Constants.expoConfig.hostUri ?? window.location.host).split(':');

const ports = portsFrom(Number(appPort));

const firebase = connectFirebase(DEMO_PROJECT);
connectEmulators(firebase, host, ports);
const services = createServices({
  firebase,
  MapCanvas: DevMapCanvas,
  mediaStore: createMediaStore(`http://${host}:${ports.media}`),
  notifier,
  billing: createBilling(firebase),
  // Browser tests share one bundle with no settings, and give a page its own before it loads.
  mappingPhone: globalThis.mappingPhone ?? process.env.EXPO_PUBLIC_MAPPING_PHONE,
});

registerRootComponent(() => (
  <>
    <App services={services} />
    <NotificationTray />
  </>
));
