import { registerRootComponent } from 'expo';

import { deviceAdapters } from '@/adapters';
import { App } from '@/App';

registerRootComponent(function DeviceApp() {
  return <App adapters={deviceAdapters} />;
});
