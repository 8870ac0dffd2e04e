// Installs the globals that the app relies on, such as URL and TextDecoder.
import 'expo';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createPlatformServices } from './src/platform/createPlatformServices';

const services = createPlatformServices();

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));
