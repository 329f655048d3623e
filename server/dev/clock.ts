import type {Clock} from '../src/context';

/** Runs at normal speed from whichever instant it was last set to. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;

  constructor(startInstant?: string) {
    if (startInstant !== undefined) {
      this.setTime(Date.parse(startInstant));
    }
  }

  now(): number {
    return Date.now() + this.offsetMs;
  }

  setTime(time: number): void {
    this.offsetMs = time - Date.now();
  }
}
