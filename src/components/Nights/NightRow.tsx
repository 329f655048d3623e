import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCountdown} from '../../hooks/useCountdown';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {getNightTitle, joinDetails} from '../../i18n/labels';
import type {ListedNight} from '../../services/sync/nightList';
import {spacing} from '../../theme/tokens';
import {listGoingMembers} from '../../utils/nights';
import {BalancePills} from '../Members/BalancePills';
import {
  Column,
  NightPoster,
  PendingPill,
  Pill,
  Text,
  Touchable,
} from '../shared';

interface NightRowProps {
  night: ListedNight;
  isFormer: boolean;
  onPress: () => void;
}

export function NightRow({night, isFormer, onPress}: NightRowProps): ReactNode {
  const {t} = useTranslation();
  const {formatDay} = useTimeFormat(night.city);
  const countdown = useCountdown(night.startsAt);
  const goingCount = t('nights.goingCount', {
    count: listGoingMembers(night).length,
  });
  const statuses = {
    planning: goingCount,
    live: goingCount,
    ended: t('nights.recapReady'),
    cancelled: t('nights.cancelled'),
  };

  return (
    <Touchable style={styles.row} onPress={onPress}>
      <NightPoster night={night} width={56} height={56} radius="md" />
      <Column grow gap="xs">
        <Column>
          <Text variant="headline" numberOfLines={2}>
            {getNightTitle(t, night)}
          </Text>
          <Text variant="footnote" color="muted">
            {joinDetails(
              formatDay(night.startsAt),
              !isFormer && statuses[night.state],
            )}
          </Text>
        </Column>
        <BalancePills transfers={night.transfers} />
      </Column>
      <Column gap="xs" align="flex-end">
        {night.unreadCount > 0 && (
          <Pill
            tone="solid"
            icon="comment"
            label={t('chat.unreadCount', {count: night.unreadCount})}
          />
        )}
        {night.isPending ? (
          <PendingPill />
        ) : (
          night.state === 'planning' &&
          countdown !== null && <Pill isLarge icon="clock" label={countdown} />
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
