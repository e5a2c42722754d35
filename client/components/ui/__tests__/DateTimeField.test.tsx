import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeField } from '../DateTimeField';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

test.each([
  ['date', '2027-03-28', '2027-04-02T12:00Z', '2027-04-02'],
  ['time', '01:30', '2000-01-01T23:05Z', '23:05'],
])(
  'the native %s picker reads and writes wall-clock values',
  (mode, value, pickedInstant, expected) => {
    const onChange = jest.fn();
    render(<DateTimeField label="Start" mode={mode} value={value} onChange={onChange} />);
    if (Platform.OS === 'android') fireEvent.press(screen.getByRole('button'));

    const [pickerProps] = DateTimePicker.mock.lastCall;
    expect(pickerProps).toMatchObject({ mode, timeZoneName: 'UTC' });
    expect(pickerProps.value.toISOString()).toContain(value);
    act(() => pickerProps.onValueChange({}, new Date(pickedInstant)));
    expect(onChange).toHaveBeenCalledWith(expected);
  },
);
