import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createDeviceServices } from './src/services/device/deviceServices';
import { installGlobalErrorHandler } from './src/services/device/fatalErrors';

installGlobalErrorHandler();
const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
