import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ColorSchemeContext} from '../../context/ThemeContext';
import {useCountdown} from '../../hooks/useCountdown';
import type {NightView} from '../../hooks/useNight';
import {useParticipants} from '../../hooks/useParticipants';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {getNightTitle, joinDetails} from '../../i18n/labels';
import {getPalette} from '../../theme/palettes';
import {spacing} from '../../theme/tokens';
import {
  Column,
  LivePill,
  NightPoster,
  PendingPill,
  Pill,
  Row,
  Text,
} from '../shared';

const POSTER_HEIGHT = 168;

export function NightHero({night}: {night: NightView}): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {getSubject} = useParticipants(night);
  const {formatDayAndTime} = useTimeFormat(night.city);
  return (
    <ColorSchemeContext value="dark">
      <Column style={{backgroundColor: getPalette(night.id).shadow}}>
        <NightPoster night={night} height={insets.top + POSTER_HEIGHT} />
        <Column gap="xs" style={styles.details}>
          <Text role="heading" variant="title1" color="onPoster">
            {getNightTitle(t, night)}
          </Text>
          <Row gap="md">
            <Text grow variant="footnote" color="onPosterMuted">
              {joinDetails(
                formatDayAndTime(night.startedAt ?? night.startsAt),
                t(
                  night.state === 'ended' ? 'nights.hosted' : 'nights.hosting',
                  getSubject(night.hostId),
                ),
              )}
            </Text>
            <Column gap="xs" align="flex-end">
              <StatePill night={night} />
              {night.pendingIds.has(night.id) && <PendingPill />}
            </Column>
          </Row>
        </Column>
      </Column>
    </ColorSchemeContext>
  );
}

function StatePill({night}: {night: NightView}): ReactNode {
  const {t} = useTranslation();
  const countdown = useCountdown(night.startsAt);
  switch (night.state) {
    case 'planning':
      return (
        countdown !== null && (
          <Pill tone="poster" icon="clock" label={countdown} />
        )
      );
    case 'live':
      return <LivePill />;
    case 'ended':
    case 'cancelled':
      return <Pill tone="poster" label={t(`nights.${night.state}`)} />;
  }
}

const styles = StyleSheet.create({
  details: {margin: spacing.lg, marginTop: spacing.sm},
});
