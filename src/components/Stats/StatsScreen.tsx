import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useCity, useProfile} from '../../context/AccountContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useMonthStats} from '../../hooks/useMonthStats';
import {useNow} from '../../hooks/useNow';
import {PALETTES} from '../../theme/palettes';
import {convertToWallClock} from '../../utils/cityTime';
import {
  Banner,
  Column,
  EmptyState,
  HeaderRow,
  IconButton,
  ListSkeleton,
  LoadableContent,
  Pill,
  Screen,
  ScrollBody,
  SyncBanner,
  TabHeader,
  Text,
  usePullToRefresh,
} from '../shared';
import {MonthOverview} from './MonthOverview';

/** A night planned ahead can already have a bill, such as its tickets. */
const MAX_MONTHS_AHEAD = 12;

export function StatsScreen(): ReactNode {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation();
  const homeCity = useCity(useProfile().homeCity);
  const [monthOffset, setMonthOffset] = useState(0);
  const month = convertToWallClock(homeCity, useNow())
    .startOf('month')
    .add(monthOffset, 'month');
  const source = useMonthStats(month.format('YYYY-MM'));
  const monthLabel = month.locale(i18n.language).format(t('formats.month'));
  useAnnouncement(monthLabel);
  const refreshControl = usePullToRefresh(source);
  const advice = (
    <Banner
      tone="neutral"
      icon="shieldHeart"
      title={t('stats.adviceTitle')}
      message={t('stats.adviceMessage')}
    />
  );

  return (
    <Screen>
      <TabHeader title={t('tabs.Stats')}>
        <Pill isLarge tone="muted" icon="lock" label={t('stats.private')} />
      </TabHeader>
      <SyncBanner />
      <HeaderRow>
        <IconButton
          icon="chevronLeft"
          label={t('stats.previousMonth')}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <Text role="heading" variant="headline">
          {monthLabel}
        </Text>
        <IconButton
          icon="chevronRight"
          label={t('stats.nextMonth')}
          isDisabled={monthOffset >= MAX_MONTHS_AHEAD}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </HeaderRow>
      <LoadableContent
        source={source}
        skeleton={<ListSkeleton cardHeight={320} />}>
        {stats =>
          stats.nightStats.length === 0 ? (
            <EmptyState
              icons={['chartSimple', 'wallet']}
              scene="hills"
              palette={PALETTES.jade}
              title={t('stats.emptyTitle')}
              message={t('stats.emptyMessage')}
              action={{
                label: t('event.planNight'),
                onPress: () => navigation.navigate('CreateNight', {}),
              }}>
              {advice}
            </EmptyState>
          ) : (
            <ScrollBody refreshControl={refreshControl}>
              <MonthOverview stats={stats} />
              <Column padding="lg">{advice}</Column>
            </ScrollBody>
          )
        }
      </LoadableContent>
    </Screen>
  );
}
