import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../context/SessionContext';
import {useMoneyFormat} from '../../hooks/useMoneyFormat';
import {useParticipants} from '../../hooks/useParticipants';
import type {Bill, Night, Share} from '../../services/api/generated';
import {removeDuplicates} from '../../utils/collections';
import {sortUserFirst} from '../../utils/nights';
import {PersonGrid, PersonTile} from '../Members/PersonTile';
import {
  Column,
  Icon,
  ListCard,
  Row,
  Section,
  Text,
  TextButton,
} from '../shared';
import {canClaimForOthers, canEditBill} from './billHelpers';

const DIGIT_WIDTH = 9;
const TILE_MARGIN = 16;

export function BillShares({
  night,
  bill,
}: {
  night: Night;
  bill: Bill;
}): ReactNode {
  const {t} = useTranslation();
  const {userId} = useSession();
  const {getParticipant, getLabel} = useParticipants(night);
  const {formatMoney} = useMoneyFormat();
  const shares = sortUserFirst(bill.shares, userId);
  const amountLength = Math.max(
    6,
    ...shares.map(share => formatMoney(share.amount, bill.currency).length),
  );

  return (
    <Section title={t('bills.eachShare')}>
      <ListCard>
        {shares.length > 0 && (
          <Column padding="md">
            <PersonGrid tileWidth={amountLength * DIGIT_WIDTH + TILE_MARGIN}>
              {shares.map(share => {
                const amount = formatMoney(share.amount, bill.currency);
                const status = getShareStatus(bill, share);
                return (
                  <Column
                    key={share.userId}
                    accessible
                    role="group"
                    aria-label={`${getLabel(share.userId)}, ${amount}`}
                    accessibilityHint={t(`bills.${status}`)}>
                    <PersonTile
                      person={getParticipant(share.userId)}
                      label={getLabel(share.userId)}
                      size={32}>
                      <Text variant="strong" isNumeric>
                        {amount}
                      </Text>
                      <Text
                        variant="micro"
                        align="center"
                        color={status === 'settled' ? 'accentText' : 'muted'}>
                        {t(`bills.${status}`)}
                      </Text>
                    </PersonTile>
                  </Column>
                );
              })}
            </PersonGrid>
          </Column>
        )}
        {bill.unclaimedAmount > 0 && <UnclaimedRow night={night} bill={bill} />}
      </ListCard>
    </Section>
  );
}

function getShareStatus(
  bill: Bill,
  share: Share,
): 'draft' | 'paidBill' | 'settled' | 'toPay' {
  if (bill.state === 'draft') {
    return 'draft';
  }
  if (share.userId === bill.payerId) {
    return 'paidBill';
  }
  return share.settled || share.amount === 0 ? 'settled' : 'toPay';
}

function UnclaimedRow({night, bill}: {night: Night; bill: Bill}): ReactNode {
  const {t} = useTranslation();
  const {outbox, userId} = useSession();
  const {formatMoney} = useMoneyFormat();
  const canSplit =
    canEditBill(night, bill, userId) || canClaimForOthers(night, bill, userId);

  function splitUnclaimed(): void {
    outbox.enqueue('splitUnclaimed', {
      nightId: night.id,
      billId: bill.id,
      itemIds: bill.items
        .filter(item => item.claimedBy.length === 0)
        .map(item => item.id),
      participantIds: removeDuplicates([
        ...bill.participantIds,
        ...bill.items.flatMap(item => item.claimedBy),
      ]),
    });
  }

  return (
    <Row gap="sm" padding="md">
      <Icon name="triangleExclamation" color="warning" />
      <Column grow>
        <Text variant="label" color="warning">
          {t('bills.stillUnclaimed', {
            amount: formatMoney(bill.unclaimedAmount, bill.currency),
          })}
        </Text>
        <Text variant="footnote" color="muted">
          {t('bills.unclaimedBlocks')}
        </Text>
      </Column>
      {canSplit && (
        <TextButton
          label={t('bills.splitUnclaimed')}
          onPress={splitUnclaimed}
        />
      )}
    </Row>
  );
}
