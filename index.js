import {AppRegistry} from 'react-native';

import {App} from '@/app/App';
import {createNativeServices} from '@/native/createNativeServices';

import {name as appName} from './app.json';

// metro.config.js validates both variables, and Babel inlines them.
const services = createNativeServices({
  apiBaseUrl: process.env.AISLEWAY_API_URL,
  supportEmail: process.env.AISLEWAY_SUPPORT_EMAIL,
});

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
