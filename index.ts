import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { Root } from './root';
import { createDeviceServices } from './services/device-services';

const services = createDeviceServices();

registerRootComponent(() => createElement(Root, { services }));
