import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useMoneyFormat} from '../../hooks/useMoneyFormat';
import type {NightView} from '../../hooks/useNight';
import type {Participants} from '../../hooks/useParticipants';
import {joinDetails} from '../../i18n/labels';
import type {Round} from '../../services/api/generated';
import {Avatar, Icon, Row, Text} from '../shared';

export function RoundLine({
  night,
  round,
  participants,
}: {
  night: NightView;
  round: Round;
  participants: Participants;
}): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useMoneyFormat();
  return (
    <Row gap="sm">
      <Avatar person={participants.getParticipant(round.buyerId)} size={20} />
      <Text variant="footnote" grow>
        {joinDetails(
          t('rounds.bought', participants.getSubject(round.buyerId)),
          round.isOnBill && t('rounds.onBill'),
        )}
      </Text>
      {night.pendingIds.has(round.id) && (
        <Icon name="clock" size={13} color="warning" />
      )}
      <Text variant="label" isNumeric>
        {formatMoney(round.amount, round.currency)}
      </Text>
    </Row>
  );
}
