import { registerRootComponent } from 'expo';
import App from './App.js';
import MapboxCanvas from './src/map/MapboxCanvas';
import AppFrame from './src/navigation/AppFrame';
import MissingSettingsScreen from './src/screens/Start/MissingSettingsScreen';
import { createServices } from './src/services/createServices.js';
import { connectFirebase } from './src/services/firebase.js';

// Expo fills in a setting only where its name is written out in full.
const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_MAPBOX_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
};

function MapCanvas(props) {
  return <MapboxCanvas accessToken={SETTINGS.EXPO_PUBLIC_MAPBOX_TOKEN} {...props} />;
}

function buildApp() {
  const missing = Object.keys(SETTINGS).filter((name) => !SETTINGS[name]);
  if (missing.length > 0) {
    return (
      <AppFrame>
        <MissingSettingsScreen names={missing} />
      </AppFrame>
    );
  }
  const firebase = connectFirebase({
    projectId: SETTINGS.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    apiKey: SETTINGS.EXPO_PUBLIC_FIREBASE_API_KEY,
    appId: SETTINGS.EXPO_PUBLIC_FIREBASE_APP_ID,
  });
  const mappingPhone = process.env.EXPO_PUBLIC_MAPPING_PHONE;
  return <App services={createServices({ firebase, MapCanvas, mappingPhone })} />;
}

const app = buildApp();
registerRootComponent(() => app);
