import {Platform} from 'react-native';
import {getActiveIcon, setIcon} from 'react-native-app-icon-changer';

import {appIconSwitcher} from './appIconSwitcher';

jest.mock('react-native-app-icon-changer');

beforeEach(() => {
  getActiveIcon.mockResolvedValue('Default');
  setIcon.mockReset().mockResolvedValue();
});

it('passes the native name of the icon', async () => {
  await appIconSwitcher.setIcon('midnight');

  expect(setIcon).toHaveBeenCalledWith('Midnight');
});

it('skips the active icon on iOS, where each change shows an alert', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await appIconSwitcher.setIcon('default');

  expect(setIcon).not.toHaveBeenCalled();
});

it('can return to the icon that launched the app on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await appIconSwitcher.setIcon('default');

  expect(setIcon).toHaveBeenCalledWith('Default');
});

it('resolves when Android reports that the icon is already active', async () => {
  setIcon.mockRejectedValue({code: 'ICON_ALREADY_USED'});

  await expect(appIconSwitcher.setIcon('berry')).resolves.toBeUndefined();
});

it('rejects on any other failure', async () => {
  setIcon.mockRejectedValue({code: 'ACTIVITY_NOT_FOUND'});

  await expect(appIconSwitcher.setIcon('berry')).rejects.toEqual({
    code: 'ACTIVITY_NOT_FOUND',
  });
});
