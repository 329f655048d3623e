import type {CityId} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useCity} from '../../context/AccountContext';
import {useServices} from '../../context/ServicesContext';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {
  convertFromWallClock,
  convertToWallClock,
  formatIsoDate,
} from '../../utils/cityTime';
import {dayjs} from '../../utils/dayjs';

interface DateTimeFieldProps {
  mode: 'date' | 'time';
  label: string;
  cityId: CityId;
  /** Epoch milliseconds, like `minimum`. */
  value: number;
  minimum?: number;
  onChange: (value: number) => void;
}

/** Edits the date or the time of an instant, on the wall clock of `cityId`. */
export function DateTimeField({
  mode,
  label,
  cityId,
  value,
  minimum,
  onChange,
}: DateTimeFieldProps): ReactNode {
  const {DateTimeInput} = useServices().views;
  const city = useCity(cityId);
  const {formatDay, formatTime} = useTimeFormat(cityId);
  const wallClock = convertToWallClock(city, value);
  const parts = {
    date: formatIsoDate(wallClock),
    time: wallClock.format('HH:mm'),
  };

  function handleChange(text: string): void {
    const dateTime =
      mode === 'date' ? `${text}T${parts.time}` : `${parts.date}T${text}`;
    onChange(convertFromWallClock(city, dayjs.utc(dateTime)));
  }

  return (
    <DateTimeInput
      mode={mode}
      label={label}
      value={parts[mode]}
      displayValue={mode === 'date' ? formatDay(value) : formatTime(value)}
      minimumDate={
        minimum === undefined
          ? undefined
          : formatIsoDate(convertToWallClock(city, minimum))
      }
      onChange={handleChange}
    />
  );
}
