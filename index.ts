import './shared/platform/native/installCrypto';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './app/App';
import { createNativeServices } from './shared/platform/native/createNativeServices';

const services = createNativeServices();

registerRootComponent(() => createElement(App, { services }));
