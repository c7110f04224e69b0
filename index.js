import React from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createNativeServices} from './src/services/native';

// Android can recreate the root view, but the services last as long as the
// JS runtime does.
const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);

// Android fires JS timers on a locked screen only while a headless task is
// running. The promise never settles: the native module finishes the task.
AppRegistry.registerHeadlessTask(
  'LinelightTimers',
  () => () => new Promise(() => {}),
);
