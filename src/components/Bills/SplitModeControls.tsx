import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSession} from '../../context/SessionContext';
import {useParticipants} from '../../hooks/useParticipants';
import type {Bill, Night} from '../../services/api/generated';
import {PALETTES} from '../../theme/palettes';
import {spacing} from '../../theme/tokens';
import {
  Button,
  Column,
  GradientCard,
  Icon,
  Row,
  SegmentedControl,
  Text,
} from '../shared';
import {canEditBill} from './billHelpers';

export function SplitModeControls({
  night,
  bill,
}: {
  night: Night;
  bill: Bill;
}): ReactNode {
  const {t} = useTranslation();
  const {outbox, userId} = useSession();
  const {getSubject} = useParticipants(night);
  const billKey = {nightId: night.id, billId: bill.id};
  const canEdit = canEditBill(night, bill, userId);

  if (bill.mode === 'treat') {
    const treatingMemberId = bill.treatingMemberId ?? bill.payerId;
    return (
      <GradientCard
        palette={PALETTES.ember}
        style={styles.treat}
        emblem={<Icon name="gift" size={32} color="onPoster" />}>
        <Column style={styles.treatText}>
          <Text variant="title2" color="onPoster">
            {t('bills.treating', getSubject(treatingMemberId))}
          </Text>
          <Text variant="footnote" color="onPosterMuted">
            {t('bills.treatDetail')}
          </Text>
        </Column>
        {(canEdit || treatingMemberId === userId) && (
          <Button
            size="small"
            variant="poster"
            label={t('bills.cancelTreat')}
            onPress={() =>
              outbox.enqueue('setTreat', {...billKey, isTreating: false})
            }
          />
        )}
      </GradientCard>
    );
  }

  const canChangeMode = canEdit && bill.items.length > 0;
  return (
    <Row gap="sm" wrap>
      {canChangeMode && (
        <Column style={styles.modes}>
          <SegmentedControl
            options={[
              {value: 'itemised', label: t('bills.byItem')},
              {value: 'equal', label: t('bills.equally')},
            ]}
            value={bill.mode}
            onChange={mode =>
              outbox.enqueue('editBill', {...billKey, changes: {mode}})
            }
          />
        </Column>
      )}
      <Button
        grow
        size="small"
        variant="outline"
        icon="gift"
        label={t('bills.treat')}
        onPress={() =>
          outbox.enqueue('setTreat', {...billKey, isTreating: true})
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  treat: {gap: spacing.lg, padding: spacing.lg},
  treatText: {marginRight: 56},
  modes: {flexGrow: 10},
});
