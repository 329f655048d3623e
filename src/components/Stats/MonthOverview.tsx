import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useMoneyFormat} from '../../hooks/useMoneyFormat';
import {useNights} from '../../hooks/useNights';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {getNightTitle, joinDetails} from '../../i18n/labels';
import type {MonthStats, NightStats} from '../../services/api/generated';
import {PALETTES} from '../../theme/palettes';
import {spacing} from '../../theme/tokens';
import {
  Column,
  GradientCard,
  Grid,
  Icon,
  ListCard,
  ListRow,
  NightPoster,
  Section,
  Text,
  Touchable,
} from '../shared';
import type {Metric} from './chartData';
import {MetricCard} from './MetricCard';

const METRIC_TILES = [
  {metric: 'spent', icon: undefined, palette: PALETTES.jade},
  {metric: 'nights', icon: 'moon', palette: PALETTES.violet},
  {metric: 'drinks', icon: 'martiniGlassCitrus', palette: PALETTES.ember},
] as const;

/** One metric is charted. The other two are tiles that take its place when tapped. */
export function MonthOverview({stats}: {stats: MonthStats}): ReactNode {
  const {t} = useTranslation();
  const {formatTotals} = useMoneyFormat();
  const [chartedMetric, setChartedMetric] = useState<Metric>('spent');
  const totals = {
    spent: formatTotals(stats.spent) || 0,
    nights: stats.nights,
    drinks: stats.drinks,
  };
  return (
    <>
      <Column hasGutter gap="sm">
        <MetricCard stats={stats} metric={chartedMetric} />
        <Grid columnCount={2}>
          {METRIC_TILES.filter(tile => tile.metric !== chartedMetric).map(
            ({metric, icon, palette}) => (
              <Touchable
                key={metric}
                accessibilityHint={t('stats.showInChart')}
                style={styles.tile}
                onPress={() => setChartedMetric(metric)}>
                <GradientCard
                  palette={palette}
                  style={[styles.tile, styles.card]}
                  emblem={
                    icon && <Icon name={icon} size={30} color="onPoster" />
                  }>
                  <Text variant={icon ? 'title1' : 'title2'} color="onPoster">
                    {totals[metric]}
                  </Text>
                  <Text variant="label" color="onPosterMuted">
                    {t(`stats.metrics.${metric}`)}
                  </Text>
                </GradientCard>
              </Touchable>
            ),
          )}
        </Grid>
      </Column>
      <Section title={t('stats.nightsHeading')}>
        <ListCard>
          {[...stats.nightStats].reverse().map(night => (
            <NightStatsRow key={night.id} night={night} />
          ))}
        </ListCard>
      </Section>
    </>
  );
}

function NightStatsRow({night}: {night: NightStats}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatTotals} = useMoneyFormat();
  const {formatShortDay} = useTimeFormat(night.city);
  const isFormerNight = useNights().data?.former.some(
    ({id}) => id === night.id,
  );
  return (
    <ListRow
      leading={<NightPoster night={night} width={48} height={48} radius="md" />}
      title={getNightTitle(t, night)}
      subtitle={joinDetails(
        formatShortDay(night.startsAt),
        t('stats.drinkCount', {count: night.drinks}),
        night.rounds.length > 0 &&
          t('stats.inRounds', {amount: formatTotals(night.rounds)}),
      )}
      trailing={
        <Text variant="strong" align="right">
          {formatTotals([...night.shares, ...night.rounds])}
        </Text>
      }
      onPress={() =>
        navigation.navigate(isFormerNight ? 'SettleUp' : 'NightDetail', {
          nightId: night.id,
        })
      }
    />
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1},
  card: {justifyContent: 'flex-end', padding: spacing.lg},
});
