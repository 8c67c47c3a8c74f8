import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { createDeviceServices } from './src/core/services/device/createDeviceServices';

const services = createDeviceServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => Root);
