import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {ThemeProvider} from '@/shared/theme/ThemeProvider';

import {NativeDateTimePicker} from './NativeDateTimePicker';

const VALUE = new Date('2027-01-09T18:00');
const CHOSEN_VALUE = new Date('2027-01-10T09:30');

async function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const onChange = jest.fn();
  await render(
    <ThemeProvider>
      <NativeDateTimePicker
        label="Date and time"
        value={VALUE}
        minimumDate={VALUE}
        onChange={onChange}
      />
    </ThemeProvider>,
  );
  return onChange;
}

it('reports the value of the inline control on iOS', async () => {
  const onChange = await renderPicker('ios');

  await fireEvent(screen.getByLabelText('Date and time'), 'change', {
    nativeEvent: {timestamp: CHOSEN_VALUE.getTime()},
  });

  expect(onChange).toHaveBeenCalledWith(CHOSEN_VALUE);
});

it.each([
  ['date', 'Sat 9 Jan'],
  ['time', '6:00 pm'],
])('opens the %s dialog on Android', async (mode, buttonName) => {
  const openDialog = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockReturnValue();
  await renderPicker('android');

  await fireEvent.press(screen.getByRole('button', {name: buttonName}));

  expect(openDialog.mock.lastCall[0]).toMatchObject({mode, value: VALUE});
});
