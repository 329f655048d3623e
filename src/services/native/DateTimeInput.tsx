import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type {ReactNode} from 'react';
import {Platform} from 'react-native';
import {Button} from '../../components/shared';
import {useTheme} from '../../context/ThemeContext';
import {dayjs} from '../../utils/dayjs';
import type {DateTimeInputProps} from '../device/views';

/** The picker runs in UTC, so the device's daylight saving never shifts a value. */
export function DateTimeInput({
  mode,
  label,
  value,
  displayValue,
  minimumDate,
  onChange,
}: DateTimeInputProps): ReactNode {
  const {colors, scheme} = useTheme();

  const options = {
    mode,
    timeZoneName: 'UTC',
    value: dayjs.utc(mode === 'date' ? value : `2000-01-01T${value}`).toDate(),
    minimumDate:
      minimumDate === undefined ? undefined : dayjs.utc(minimumDate).toDate(),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(
        dayjs.utc(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm'),
      ),
  };
  if (Platform.OS === 'android') {
    return (
      <Button
        size="small"
        variant="secondary"
        label={displayValue}
        accessibilityLabel={`${label}, ${displayValue}`}
        onPress={() => DateTimePickerAndroid.open(options)}
      />
    );
  }
  return (
    <DateTimePicker
      {...options}
      display="compact"

      themeVariant={scheme}
      accentColor={colors.accentText}
      accessibilityLabel={label}
    />
  );
}
