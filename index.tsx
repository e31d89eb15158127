import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { App } from './src/root';
import { shareDeviceDatabaseFile } from './src/services/device-database';
import { createDeviceServices } from './src/services/device-services';

registerRootComponent(() => (
  <App createServices={createDeviceServices} shareDatabaseFile={shareDeviceDatabaseFile} />
));
