import {CITIES, type Currency} from '@nightjar/domain';
import type {Dayjs} from 'dayjs';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useCities, useProfile} from '../../context/AccountContext';
import {useMoneyFormat} from '../../hooks/useMoneyFormat';
import type {MonthStats, NightStats} from '../../services/api/generated';
import {convertToWallClock} from '../../utils/cityTime';
import {dayjs} from '../../utils/dayjs';
import {Card, Chip, Column, Row, Text} from '../shared';
import {BarChart} from './BarChart';
import {groupByWeek, sumMetric, type Metric} from './chartData';

/** A month with more nights is charted by week. */
const MAX_NIGHT_BARS = 6;

export function MetricCard({
  stats,
  metric,
}: {
  stats: MonthStats;
  metric: Metric;
}): ReactNode {
  const {nightStats, spent} = stats;
  const {t, i18n} = useTranslation();
  const cities = useCities();
  const {homeCity} = useProfile();
  const {formatMoney} = useMoneyFormat();
  const [chosenCurrency, setChosenCurrency] = useState<Currency>(
    CITIES[homeCity].currency,
  );
  const currency =
    (spent.find(money => money.currency === chosenCurrency) ?? spent[0])
      ?.currency ?? chosenCurrency;

  const formatValue = (value: number): string =>
    metric === 'spent' ? formatMoney(value, currency) : String(value);
  const getStartDay = (night: NightStats): Dayjs =>
    convertToWallClock(
      cities.find(city => city.id === night.city) ?? {transitions: []},
      night.startsAt,
    );
  const buckets =
    metric !== 'nights' && nightStats.length <= MAX_NIGHT_BARS
      ? nightStats.map(night => ({
          label: getStartDay(night)
            .locale(i18n.language)
            .format(t('formats.shortDay')),
          nights: [night],
        }))
      : groupByWeek(nightStats, dayjs.utc(stats.month).daysInMonth(), night =>
          getStartDay(night).date(),
        );
  const bars = buckets.map(({label, nights}) => {
    const value = sumMetric(nights, metric, currency);
    return {label, value, valueLabel: formatValue(value)};
  });
  const total = sumMetric(nightStats, metric, currency);
  const paidNightCount = nightStats.filter(
    night => sumMetric([night], 'spent', currency) > 0,
  ).length;
  const title = t(`stats.metrics.${metric}`);

  return (
    <Card padding="lg" gap="sm">
      <Column>
        <Text variant="overline" color="muted">
          {title}
        </Text>
        <Row wrap align="baseline" justify="space-between">
          <Text variant="display" isNumeric>
            {formatValue(total)}
          </Text>
          {metric === 'spent' && paidNightCount > 1 && (
            <Text variant="footnote" color="muted">
              {t('stats.average', {
                amount: formatValue(Math.round(total / paidNightCount)),
              })}
            </Text>
          )}
        </Row>
      </Column>
      {metric === 'spent' && spent.length > 1 && (
        <Row gap="sm" wrap>
          {spent.map(money => (
            <Chip
              key={money.currency}
              label={formatMoney(money.amount, money.currency)}
              isSelected={money.currency === currency}
              onPress={() => setChosenCurrency(money.currency)}
            />
          ))}
        </Row>
      )}
      <BarChart title={title} bars={bars} />
    </Card>
  );
}
