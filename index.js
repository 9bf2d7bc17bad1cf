import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/services/native';
import { getReleaseConfig } from './src/services/native/config.service';
import { unavailableBilling } from './src/services/unavailable-billing.service';

const services = {
  ...createNativeServices(getReleaseConfig()),
  billing: unavailableBilling,
};
const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
