import {sumAmounts, type Currency} from '@nightjar/domain';
import type {NightStats} from '../../services/api/generated';

export type Metric = 'spent' | 'nights' | 'drinks';

export interface Bucket {
  label: string;
  nights: NightStats[];
}

const DAYS_PER_WEEK = 7;

export function sumMetric(
  nights: NightStats[],
  metric: Metric,
  currency: Currency,
): number {
  switch (metric) {
    case 'nights':
      return nights.filter(night => night.isAttended).length;
    case 'drinks':
      return sumAmounts(nights.map(night => night.drinks));
    case 'spent':
      return sumAmounts(
        nights
          .flatMap(night => [...night.shares, ...night.rounds])
          .filter(money => money.currency === currency)
          .map(money => money.amount),
      );
  }
}

/** Days 1–7, 8–14 and so on. */
export function groupByWeek(
  nights: NightStats[],
  dayCount: number,
  getDayOfMonth: (night: NightStats) => number,
): Bucket[] {
  return Array.from(
    {length: Math.ceil(dayCount / DAYS_PER_WEEK)},
    (_, weekIndex) => {
      const firstDay = weekIndex * DAYS_PER_WEEK + 1;
      const lastDay = Math.min(firstDay + DAYS_PER_WEEK - 1, dayCount);
      return {
        label:
          firstDay === lastDay ? String(firstDay) : `${firstDay}–${lastDay}`,
        nights: nights.filter(
          night =>
            getDayOfMonth(night) >= firstDay && getDayOfMonth(night) <= lastDay,
        ),
      };
    },
  );
}
