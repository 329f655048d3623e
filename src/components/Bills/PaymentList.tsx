import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../context/SessionContext';
import {useMoneyFormat} from '../../hooks/useMoneyFormat';
import type {NightView} from '../../hooks/useNight';
import {useParticipants} from '../../hooks/useParticipants';
import {usePayments} from '../../hooks/usePayments';
import {joinDetails} from '../../i18n/labels';
import type {Payment} from '../../services/api/generated';
import {
  AvatarStack,
  Icon,
  ListCard,
  ListRow,
  Section,
  TextButton,
} from '../shared';

export function PaymentList({night}: {night: NightView}): ReactNode {
  const {t} = useTranslation();
  const {userId} = useSession();
  const {getParticipant, getLabel} = useParticipants(night);
  const {formatMoney} = useMoneyFormat();
  const {canRecord, undoPayment} = usePayments(night);

  function describePayment({senderId, recipientId}: Payment): string {
    const names = {
      sender: getLabel(senderId),
      recipient: getLabel(recipientId),
    };
    if (senderId === userId) {
      return t('settle.youPaid', names);
    }
    return t(recipientId === userId ? 'settle.paidYou' : 'settle.paid', names);
  }

  return (
    <Section
      title={t('settle.payments')}
      detail={t('settle.progress', {
        settled: night.payments.length,
        total: night.payments.length + night.transfers.length,
      })}>
      <ListCard>
        {night.payments.map(payment => (
          <ListRow
            key={payment.id}
            leading={
              <AvatarStack
                size={32}
                persons={[payment.senderId, payment.recipientId].map(
                  getParticipant,
                )}
              />
            }
            title={describePayment(payment)}
            subtitle={joinDetails(
              formatMoney(payment.amount, payment.currency),
              t(
                night.pendingIds.has(payment.id)
                  ? 'sync.pending'
                  : 'bills.settled',
              ),
            )}
            trailing={
              canRecord(payment) ? (
                <TextButton
                  label={t('settle.undoPayment')}
                  onPress={() => undoPayment(payment.id)}
                />
              ) : (
                <Icon name="circleCheck" color="accentText" />
              )
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
