import { memoizeAsync } from '@dayfern/core/logic/memoize';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createPhoneServices } from './src/adapters/createPhoneServices';
import { reloadOnTimeZoneChange } from './src/adapters/reloadOnTimeZoneChange';
import { App } from './src/app/App';
import { createRuntime } from './src/store/runtime';

const loadServer = memoizeAsync(async () => {
  const { connectToFirebase } = await import('./src/adapters/firebase/connectToFirebase');
  try {
    return connectToFirebase();
  } catch (error) {
    // Screens show a general message, so only this log names the missing setting.
    console.warn(String(error));
    throw error;
  }
});

const runtime = createRuntime(createPhoneServices(loadServer));
void runtime.records.load();
reloadOnTimeZoneChange(runtime);

registerRootComponent(() => createElement(App, { runtime }));
