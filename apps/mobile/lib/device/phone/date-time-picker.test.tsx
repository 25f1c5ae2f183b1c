import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PhoneDateTimePicker } from './date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const onChange = jest.fn();
const onClose = jest.fn();

function createPicker() {
  return (
    <PhoneDateTimePicker
      mode="date"
      label="Date"
      value="2027-01-11"
      onChange={(value) => onChange(value)}
      onClose={() => onClose()}
    />
  );
}

function selectDate(date) {
  const nativePicker = Platform.OS === 'ios' ? NativeDateTimePicker : DateTimePickerAndroid.open;
  nativePicker.mock.lastCall[0].onValueChange({}, date);
}

beforeEach(() => jest.clearAllMocks());

test('reports the selection as a local date', () => {
  render(createPicker());

  selectDate(new Date(2026, 11, 24, 0, 30));

  expect(onChange).toHaveBeenLastCalledWith('2026-12-24');
});

if (Platform.OS === 'android') {
  test('opens the dialog once, however often its parent renders', () => {
    render(createPicker()).rerender(createPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
} else {
  test('commits the preselected value on opening', () => {
    render(createPicker());

    expect(onChange.mock.calls).toEqual([['2027-01-11']]);
  });

  test('stays open after a change', () => {
    render(createPicker());

    selectDate(new Date(2025, 0, 11));

    expect(onClose).not.toHaveBeenCalled();
  });
}
