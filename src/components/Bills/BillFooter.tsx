import {sumAmounts} from '@nightjar/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSession} from '../../context/SessionContext';
import {useMoneyFormat} from '../../hooks/useMoneyFormat';
import type {Bill} from '../../services/api/generated';
import {Button, Column, Footer, Row, Text} from '../shared';
import {getShareAmount} from './billHelpers';
import {useBreakdown} from './useBreakdown';

export function BillFooter({bill}: {bill: Bill}): ReactNode {
  const {nightId} = bill;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {outbox, userId} = useSession();
  const {formatMoney} = useMoneyFormat();
  const share = getShareAmount(bill, userId);
  const ownItems =
    bill.mode === 'itemised'
      ? bill.items.filter(item => item.claimedBy.includes(userId))
      : [];
  const ownSubtotal = Math.round(
    sumAmounts(
      ownItems.map(item => (item.price * item.qty) / item.claimedBy.length),
    ),
  );
  const breakdown = useBreakdown(bill, ownSubtotal, share);

  return (
    <Footer isRaised>
      <Row gap="md" wrap>
        <Column accessible style={styles.share}>
          <Text variant="overline" color="muted">
            {t('bills.yourShare')}
          </Text>
          <Text variant="title1" isNumeric>
            {formatMoney(share, bill.currency)}
          </Text>
          {breakdown !== undefined && (
            <Text variant="footnote" color="muted">
              {breakdown}
            </Text>
          )}
        </Column>
        {bill.state === 'draft' ? (
          <Button
            grow
            label={t('bills.openDraft')}
            onPress={() =>
              outbox.enqueue('editBill', {
                nightId,
                billId: bill.id,
                changes: {state: 'open'},
              })
            }
          />
        ) : (
          <Button
            grow
            label={t('settle.title')}
            onPress={() =>
              navigation.navigate('SettleUp', {nightId}, {pop: true})
            }
          />
        )}
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({share: {flexGrow: 0.4}});
