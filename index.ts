import './shared/platform/native/installCrypto';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './app/App';
import { syncInBackground } from './app/syncInBackground';
import { scheduleBackgroundTask } from './shared/platform/native/backgroundTask';
import { createNativeServices } from './shared/platform/native/createNativeServices';

const services = createNativeServices();

scheduleBackgroundTask('sync', () => syncInBackground(services));
registerRootComponent(() => createElement(App, { services }));
