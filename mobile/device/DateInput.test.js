import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { showLanguage } from '../i18n';
import { DateInput } from './DateInput';

// Half past one on the 22nd in Dubai.
const PICKED = new Date('1994-03-21T21:30:00Z');

/** The props of the picker that is open: Android's dialog, or the wheel on iOS. */
const openPicker = () =>
  Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType('DateTimePicker').props;

const pick = () => act(() => openPicker().onValueChange({}, PICKED));

function press(props) {
  const onChange = jest.fn();
  render(<DateInput label="When" onChange={onChange} {...props} />);
  fireEvent.press(screen.getByLabelText('When'));
  return onChange;
}

beforeAll(() => showLanguage('en'));

test("a picked day is Dubai's, and stops at the latest allowed", () => {
  const onChange = press({ value: '1990-01-31', max: '2027-01-06' });
  expect(screen.getByText('31 Jan 1990')).toBeOnTheScreen();
  expect(openPicker().maximumDate).toEqual(new Date('2027-01-06T19:59:00Z'));
  pick();
  expect(onChange.mock.calls).toEqual([['1994-03-22']]);
});

test('a time is a Dubai wall time, asked for in two dialogs on Android', () => {
  const onChange = press({ value: '1990-01-31T00:00', withTime: true });
  if (Platform.OS === 'android') pick();
  expect(openPicker().mode).toBe(Platform.OS === 'android' ? 'time' : 'datetime');
  pick();
  expect(onChange.mock.calls).toEqual([['1994-03-22T01:30']]);
});

test('an empty birthday stays empty until a day is picked, which may be before 1970', () => {
  const onChange = press({ value: '', max: '2027-01-06' });
  expect(onChange).not.toHaveBeenCalled();
  expect(openPicker().minimumDate.getUTCFullYear()).toBe(1900);
});
