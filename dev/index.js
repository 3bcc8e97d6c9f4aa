import {AppRegistry} from 'react-native';

import {App} from '@/app/App';
import {createNativeServices} from '@/native/createNativeServices';

import {name as appName} from '../app.json';
import {createFakeBilling} from './fakes/createFakeBilling';
import {createFakeRecipeSource} from './fakes/createFakeRecipeSource';
import {DEVELOPMENT_CONFIG} from './fakes/developmentConfig';

const nativeServices = createNativeServices(DEVELOPMENT_CONFIG);
const services = {
  ...nativeServices,
  billing: createFakeBilling(nativeServices),
  recipeSource: createFakeRecipeSource(),
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
