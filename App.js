import { ServicesContext } from './src/hooks/useServices.js';
import AppFrame from './src/navigation/AppFrame';
import RootSwitch from './src/navigation/RootSwitch';

export default function App({ services }) {
  return (
    <ServicesContext value={services}>
      <AppFrame>
        <RootSwitch />
      </AppFrame>
    </ServicesContext>
  );
}
