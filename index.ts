import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { createPhoneAdapters } from './src/platform/phone/createPhoneAdapters';

// <App> hides the splash screen once the database is open and the fonts are loaded.
void preventAutoHideAsync();

const adapters = createPhoneAdapters();

registerRootComponent(() => createElement(App, { adapters }));
