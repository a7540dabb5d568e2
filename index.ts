import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import App from './App';
import { createServices } from './src/services';

const services = createServices();

registerRootComponent(() => createElement(App, { services }));
