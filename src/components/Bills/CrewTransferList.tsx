import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useMoneyFormat} from '../../hooks/useMoneyFormat';
import type {NightView} from '../../hooks/useNight';
import {useParticipants} from '../../hooks/useParticipants';
import {usePayments} from '../../hooks/usePayments';
import type {Transfer} from '../../services/api/generated';
import {
  AvatarStack,
  IconButton,
  ListCard,
  ListRow,
  Section,
  Text,
} from '../shared';

export function getTransferKey({
  senderId,
  recipientId,
  currency,
}: Transfer): string {
  return `${senderId}:${recipientId}:${currency}`;
}

/** Open transfers between other people. */
export function CrewTransferList({
  night,
  transfers,
}: {
  night: NightView;
  transfers: Transfer[];
}): ReactNode {
  const {t} = useTranslation();
  const {getParticipant, getLabel} = useParticipants(night);
  const {canRecord, recordPayment} = usePayments(night);
  const {formatMoney} = useMoneyFormat();
  return (
    <Section title={t('settle.restOfCrew')}>
      <ListCard>
        {transfers.map(transfer => (
          <ListRow
            key={getTransferKey(transfer)}
            leading={
              <AvatarStack
                size={32}
                persons={[transfer.senderId, transfer.recipientId].map(
                  getParticipant,
                )}
              />
            }
            title={t('settle.owes', {
              sender: getLabel(transfer.senderId),
              recipient: getLabel(transfer.recipientId),
            })}
            subtitle={t('settle.notSettled')}
            trailing={
              <>
                <Text variant="strong" isNumeric>
                  {formatMoney(transfer.amount, transfer.currency)}
                </Text>
                {canRecord(transfer) && (
                  <IconButton
                    icon="check"
                    tone="accent"
                    label={t('settle.markSettled')}
                    onPress={() => recordPayment(transfer)}
                  />
                )}
              </>
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
