// The phone app's entry point. The first import adds crypto.getRandomValues, which Hermes lacks and uuid needs.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './src/App';
import { createPhoneServices } from './src/services/platform/phone/createPhoneServices';

const services = createPhoneServices();
AppRegistry.registerComponent('Gyrefold', () => () => createElement(App, { services }));
