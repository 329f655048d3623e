export const MINIMUM_AGE = 18;

/** Both dates are `YYYY-MM-DD`. String order makes a 29 February birthday count from 1 March. */
export function isAdult(birthDate: string, currentDate: string): boolean {
  const adultYear = Number(birthDate.slice(0, 4)) + MINIMUM_AGE;
  const currentYear = Number(currentDate.slice(0, 4));
  if (currentYear !== adultYear) {
    return currentYear > adultYear;
  }
  return currentDate.slice(5) >= birthDate.slice(5);
}
