import {
  NIGHT_DURATION_MS,
  type CityId,
  type NightWindow,
} from '@nightjar/domain';
import {useState} from 'react';
import {useCity} from '../../context/AccountContext';
import {useServices} from '../../context/ServicesContext';
import {convertFromWallClock, convertToWallClock} from '../../utils/cityTime';
import {getWindowStart, type QuickWindow} from '../../utils/getWindowStart';

interface StartTime {
  window: NightWindow;
  /** Resolves the choice against the clock at the moment of the call. */
  getStartsAt: () => number;
  select: (choice: QuickWindow | number) => void;
}

/** A night with this start would already have ended. */
export function isStartTooEarly(startsAt: number, now: number): boolean {
  return startsAt + NIGHT_DURATION_MS <= now;
}

/** A picked time is kept as a wall-clock time, so 21:00 stays 21:00 when the city changes. */
export function useStartTime(
  cityId: CityId,
  initialChoice: QuickWindow | number,
): StartTime {
  const {clock} = useServices();
  const city = useCity(cityId);
  const [choice, setChoice] = useState(
    typeof initialChoice === 'number'
      ? convertToWallClock(city, initialChoice)
      : initialChoice,
  );
  return {
    window: typeof choice === 'string' ? choice : 'custom',
    getStartsAt: () =>
      typeof choice === 'string'
        ? getWindowStart(choice, city, clock.now())
        : convertFromWallClock(city, choice),
    select: nextChoice =>
      setChoice(
        typeof nextChoice === 'number'
          ? convertToWallClock(city, nextChoice)
          : nextChoice,
      ),
  };
}
