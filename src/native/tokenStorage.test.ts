import {tokenStorage} from './tokenStorage';

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ...jest.requireActual('react-native-keychain/src/enums'),
    setGenericPassword: async (username, password, {service}) =>
      credentialsByService.set(service, {username, password}),
    getGenericPassword: async ({service}) =>
      credentialsByService.get(service) ?? false,
    resetGenericPassword: async ({service}) =>
      credentialsByService.delete(service),
  };
});

it('reads back the secret that it wrote', async () => {
  await tokenStorage.write('secret');

  expect(await tokenStorage.read()).toBe('secret');
});

it('reads undefined once cleared', async () => {
  await tokenStorage.write('secret');

  await tokenStorage.clear();

  expect(await tokenStorage.read()).toBeUndefined();
});
