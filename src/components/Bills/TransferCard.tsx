import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSession} from '../../context/SessionContext';
import {useMoneyFormat} from '../../hooks/useMoneyFormat';
import {useParticipants} from '../../hooks/useParticipants';
import {usePayments} from '../../hooks/usePayments';
import {getNightTitle} from '../../i18n/labels';
import type {Night, Transfer} from '../../services/api/generated';
import {getPalette} from '../../theme/palettes';
import {radii, sizes, spacing} from '../../theme/tokens';
import {listPaymentLinks} from '../../utils/paymentLinks';
import {
  Avatar,
  Button,
  Column,
  GradientCard,
  Icon,
  Row,
  Text,
  Touchable,
  useCopy,
  useOpenUrl,
  useToast,
  useUndoToast,
} from '../shared';

/** A transfer that the signed-in user sends or receives. */
export function TransferCard({
  night,
  transfer,
}: {
  night: Night;
  transfer: Transfer;
}): ReactNode {
  const {senderId, amount, currency} = transfer;
  const {t} = useTranslation();
  const {outbox, userId} = useSession();
  const {getParticipant} = useParticipants(night);
  const {formatMoney, formatAmountInput} = useMoneyFormat();
  const {recordPayment, undoPayment} = usePayments(night);
  const copyText = useCopy();
  const openUrl = useOpenUrl();
  const showToast = useToast();
  const showUndoToast = useUndoToast();

  const sender = getParticipant(senderId);
  const recipient = getParticipant(transfer.recipientId);
  const isSender = senderId === userId;
  const links = isSender
    ? listPaymentLinks(
        recipient.paymentHandles,
        transfer,
        getNightTitle(t, night),
      )
    : [];
  const canRemind =
    !isSender && (sender.kind === 'member' || sender.kind === 'former');
  const palette = getPalette(night.id);

  function markAsSettled(): void {
    const paymentId = recordPayment(transfer);
    showUndoToast(t('settle.recorded'), () => undoPayment(paymentId));
  }

  function sendReminder(): void {
    outbox.enqueue('sendPaymentReminder', {
      nightId: night.id,
      senderId,
      currency,
    });
    showToast(t('common.reminderQueued', {name: sender.displayName}));
  }

  return (
    <GradientCard
      palette={{...palette, top: palette.shadow, bottom: palette.top}}
      style={styles.card}>
      <Column>
        <Row gap="xs">
          <Text variant="strong" color="onPosterMuted" grow>
            {isSender
              ? t('settle.youOwe', {name: recipient.displayName})
              : t('settle.owesYou', {name: sender.displayName})}
          </Text>
          <Avatar person={sender} size={36} />
          <Icon name="arrowRight" size={14} color="onPoster" />
          <Avatar person={recipient} size={36} />
        </Row>
        <Touchable
          accessibilityHint={t('settle.copyAmount')}
          style={styles.amount}
          onPress={() => copyText(formatAmountInput(amount, currency))}>
          <Text variant="display" color="onPoster" isNumeric>
            {formatMoney(amount, currency)}
          </Text>
          <Icon name="copy" color="onPosterMuted" />
        </Touchable>
      </Column>
      {links.map(({providerName, url}, index) => (
        <Button
          key={url}
          icon="arrowUpRightFromSquare"
          variant={index === 0 ? 'primary' : 'poster'}
          size={index === 0 ? 'regular' : 'small'}
          label={t('settle.payWith', {provider: providerName})}
          onPress={() => openUrl(url)}
        />
      ))}
      <Row gap="sm" wrap>
        {canRemind && (
          <Button
            grow
            size="small"
            variant="poster"
            icon="bell"
            label={t('settle.remind')}
            onPress={sendReminder}
          />
        )}
        <Button
          grow
          size="small"
          variant={isSender && links.length === 0 ? 'primary' : 'poster'}
          icon="check"
          label={t('settle.markSettled')}
          onPress={markAsSettled}
        />
      </Row>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, padding: spacing.lg, borderRadius: radii.xl},
  amount: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: spacing.xs,
  },
});
