import { AppRegistry, NativeModules } from 'react-native';

import { name as appName } from '../app.json';
import { createNativeServices } from '../src/services/native';
import { DevApp } from './DevApp';

const API_PORT = 8000;

// The dev API runs on the same host as Metro.
const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const services = createNativeServices({
  apiUrl: `http://${hostname}:${API_PORT}`,
});
const Root = () => <DevApp services={services} />;

AppRegistry.registerComponent(appName, () => Root);
