import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../../i18n';
import DateField from './DateField';
import TimeField from './TimeField';

// In the tests' time zone, this instant is already 15 March in UTC.
const LATE_EVENING = new Date(2027, 2, 14, 23, 30);

const selectInPicker = Platform.select({
  async ios(date) {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  },
  async android(date) {
    const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    await act(async () => onValueChange({}, date));
  },
});

test.each([
  { label: 'Date', Component: DateField, value: '2027-01-11', expected: '2027-03-14' },
  { label: 'Time', Component: TimeField, value: '07:00', expected: '23:30' },
])('the $label picker reports the local value', async ({ label, Component, value, expected }) => {
  const handleChange = jest.fn();
  render(<Component label={label} value={value} onChange={handleChange} />);
  await userEvent.press(screen.getByRole('button', { name: label }));
  await selectInPicker(LATE_EVENING);
  expect(handleChange.mock.calls).toEqual([[expected]]);
});
