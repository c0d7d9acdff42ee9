import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getThanksgivingTime } from '@/test/times';

import { type DateTimePickerProps, nativeDateTimePicker } from './date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { Picker } = nativeDateTimePicker;
const openDialog = jest.mocked(DateTimePickerAndroid.open);

function createPicker(onChange: DateTimePickerProps['onChange']) {
  return (
    <Picker
      mode="time"
      value={getThanksgivingTime(16)}
      hourCycle={12}
      colorScheme="light"
      accentColor="orange"
      accessibilityLabel="Serving time"
      onChange={onChange}
      onDismiss={() => {}}
    />
  );
}

beforeEach(() => openDialog.mockClear());

it('reports the selection as a whole minute', () => {
  const onChange = jest.fn();
  render(createPicker(onChange));
  const date = new Date(getThanksgivingTime(17, 30) + 42_000);

  if (Platform.OS === 'ios') fireEvent(screen.getByLabelText('Serving time'), 'valueChange', {}, date);
  else openDialog.mock.calls[0]![0].onValueChange!({ nativeEvent: { timestamp: +date, utcOffset: 0 } }, date);

  expect(onChange).toHaveBeenCalledWith(getThanksgivingTime(17, 30));
});

it('opens a dialog only on Android, and not again when its parent renders', () => {
  render(createPicker(() => {}));
  screen.rerender(createPicker(() => {}));
  expect(openDialog).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
