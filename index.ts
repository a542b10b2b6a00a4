import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { phoneServices } from './device/phoneServices';
import { App } from './src/App';

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services: phoneServices }));
