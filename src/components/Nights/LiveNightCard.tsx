import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ColorSchemeContext} from '../../context/ThemeContext';
import {useNow} from '../../hooks/useNow';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {getNightTitle} from '../../i18n/labels';
import type {ListedNight} from '../../services/sync/nightList';
import {getPalette} from '../../theme/palettes';
import {radii, spacing} from '../../theme/tokens';
import {listGoingMembers} from '../../utils/nights';
import {findCurrentStop} from '../../utils/stops';
import {BalancePills} from '../Members/BalancePills';
import {
  AvatarStack,
  Column,
  LivePill,
  NightPoster,
  PendingPill,
  Pill,
  Row,
  Text,
  Touchable,
} from '../shared';

export function LiveNightCard({night}: {night: ListedNight}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatLabelledTime} = useTimeFormat(night.city);
  const {shadow} = getPalette(night.id);
  const currentStop = findCurrentStop(night, useNow());
  const subtitle = currentStop
    ? t('nights.nowAt', {name: currentStop.placeName})
    : t('nights.since', {
        time: formatLabelledTime(night.startedAt ?? night.startsAt),
      });

  return (
    <ColorSchemeContext value="dark">
      <Touchable
        style={[styles.card, {backgroundColor: shadow}]}
        onPress={() => navigation.navigate('NightDetail', {nightId: night.id})}>
        <NightPoster night={night} height={156} />
        <Column gap="sm" style={styles.details}>
          <Column>
            <Text variant="title2" color="onPoster" numberOfLines={2}>
              {getNightTitle(t, night)}
            </Text>
            <Text variant="footnote" color="onPosterMuted" numberOfLines={1}>
              {subtitle}
            </Text>
          </Column>
          <Row gap="sm" wrap>
            <AvatarStack persons={listGoingMembers(night)} ringColor={shadow} />
            <BalancePills transfers={night.transfers} />
            {night.isPending && <PendingPill />}
          </Row>
        </Column>
        <Row justify="space-between" style={styles.overlay}>
          <LivePill />
          {night.unreadCount > 0 && (
            <Pill
              tone="scrim"
              icon="comment"
              label={t('chat.unreadCount', {count: night.unreadCount})}
            />
          )}
        </Row>
      </Touchable>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  card: {overflow: 'hidden', borderRadius: radii.xl},
  overlay: {
    position: 'absolute',
    top: spacing.lg,
    left: spacing.lg,
    right: spacing.lg,
  },
  details: {margin: spacing.lg, marginTop: spacing.sm},
});
