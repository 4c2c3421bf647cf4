import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createDeviceServices } from './src/services/device/deviceServices';

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
