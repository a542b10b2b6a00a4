import '../src/constants/configureUnistyles';
import './frame.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { enableScreens } from 'react-native-screens';

import { DevRoot } from './DevRoot';
import { loadRequestedSample } from './sampleData/loadRequestedSample';

// Detaches inactive tabs, which is the default on phones.
enableScreens();

const notice = document.body.appendChild(document.createElement('p'));
notice.className = 'lock-notice';
notice.textContent = 'Tuckaway is open in another tab. Close that tab to continue here.';

// Storage supports one writer, so the lock is held until this tab closes.
void navigator.locks.request('tuckaway-storage', async () => {
  notice.remove();
  await loadRequestedSample();
  registerRootComponent(() => createElement(DevRoot));
  await new Promise(() => undefined);
});
