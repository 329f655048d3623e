import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Platform} from 'react-native';
import {createI18n} from '../../i18n';
import {DateTimeInput} from './DateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn()},
}));

/** Returns the options that the platform's picker receives. */
function openPicker(props) {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <DateTimeInput label="Start" displayValue="Sunday" {...props} />
    </I18nextProvider>,
  );
  if (Platform.OS === 'ios') {
    return screen.getByLabelText('Start').props;
  }
  fireEvent.press(screen.getByRole('button', {name: 'Start, Sunday'}));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

it.each([
  ['date', '2027-03-28', '2027-03-28T00:00Z'],
  ['time', '01:30', '2000-01-01T01:30Z'],
])('passes the %s %s in UTC', (mode, value, expectedInstant) => {
  expect(openPicker({mode, value})).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date(expectedInstant),
  });
});

it.each([
  ['date', '2027-03-01', '2027-03-28'],
  ['time', '20:00', '01:30'],
])('reports a selected %s', (mode, value, expectedValue) => {
  const onChange = jest.fn();
  openPicker({mode, value, onChange}).onValueChange(
    {},
    new Date('2027-03-28T01:30Z'),
  );
  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
