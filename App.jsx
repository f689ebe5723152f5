import '@/global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AdaptersContext } from '@/context/AdaptersContext';

// DatabaseProvider hides the splash screen once there is something to draw.
preventAutoHideAsync();

const routeContext = require.context('./app', true, /\.jsx?$/);

export function App({ adapters }) {
  return (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routeContext} />
    </AdaptersContext>
  );
}
