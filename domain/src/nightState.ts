export const NIGHT_STATES = ['planning', 'live', 'ended', 'cancelled'] as const;
export type NightState = (typeof NIGHT_STATES)[number];

export const NIGHT_WINDOWS = [
  'now',
  'tonight',
  'tomorrow',
  'weekend',
  'custom',
] as const;
export type NightWindow = (typeof NIGHT_WINDOWS)[number];

export const RSVPS = ['going', 'maybe', 'cant', 'none'] as const;
export type Rsvp = (typeof RSVPS)[number];

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const NIGHT_DURATION_MS = 12 * HOUR_MS;

/** Epoch milliseconds. The nullable fields record the host's actions. */
export interface NightTimes {
  startsAt: number;
  startedAt: number | null;
  endedAt: number | null;
  cancelledAt: number | null;
}

export function getNightEndTime(
  night: Pick<NightTimes, 'startsAt' | 'endedAt'>,
): number {
  return night.endedAt ?? night.startsAt + NIGHT_DURATION_MS;
}

export function getNightState(night: NightTimes, now: number): NightState {
  if (night.cancelledAt !== null) {
    return 'cancelled';
  }
  if (night.endedAt !== null || now >= getNightEndTime(night)) {
    return 'ended';
  }
  if (night.startedAt !== null || now >= night.startsAt) {
    return 'live';
  }
  return 'planning';
}

export function isNightOver(state: NightState): boolean {
  return state === 'ended' || state === 'cancelled';
}
