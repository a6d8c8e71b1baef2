import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TimePicker } from './TimePicker';

jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const props = { title: 'Start time', value: '07:05', onConfirm: jest.fn(), onCancel: jest.fn() };
const SELECTED_DATE = new Date(2024, 0, 10, 21, 30);

function renderPicker(os) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', os);
  render(<TimePicker {...props} />);
}

describe('iOS', () => {
  beforeEach(() => {
    renderPicker('ios');
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, SELECTED_DATE);
  });

  test('confirms the selected time on Done', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm.mock.calls).toEqual([['21:30']]);
  });

  test('discards the selected time when the sheet closes', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(props.onCancel).toHaveBeenCalled();
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});

describe('Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => renderPicker('android'));

  test('opens at the value, in the clock format of the device', () => {
    expect(getDialogOptions()).toMatchObject({
      value: new Date(2024, 0, 10, 7, 5),
      is24Hour: true,
    });
  });

  test('confirms the selected time', () => {
    getDialogOptions().onValueChange({}, SELECTED_DATE);

    expect(props.onConfirm).toHaveBeenCalledWith('21:30');
  });

  test.each(['onDismiss', 'onError'])('cancels on %s', callbackName => {
    getDialogOptions()[callbackName]();

    expect(props.onCancel).toHaveBeenCalled();
  });

  test('does not reopen the dialog when a callback changes', () => {
    screen.rerender(<TimePicker {...props} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('dismisses the dialog on unmount', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
