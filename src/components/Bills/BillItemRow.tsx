import type {Currency} from '@nightjar/domain';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {createThemedStyles} from '../../context/ThemeContext';
import {useMoneyFormat} from '../../hooks/useMoneyFormat';
import type {Participants} from '../../hooks/useParticipants';
import type {BillItem} from '../../services/api/generated';
import {spacing} from '../../theme/tokens';
import {
  AvatarStack,
  Checkbox,
  Column,
  Icon,
  Pill,
  Row,
  Text,
  Touchable,
} from '../shared';

const MIN_SIDE_BY_SIDE_WIDTH = 360;

interface BillItemRowProps {
  item: BillItem;
  currency: Currency;
  participants: Participants;
  isClaimed: boolean;
  isPending: boolean;
  onToggle: (itemId: string, isClaimed: boolean) => void;
  onOpen: (itemId: string) => void;
}

export const BillItemRow = memo(
  ({
    item,
    currency,
    participants,
    isClaimed,
    isPending,
    onToggle,
    onOpen,
  }: BillItemRowProps): ReactNode => {
    const {t} = useTranslation();
    const styles = useStyles();
    const {formatMoney} = useMoneyFormat();
    const {width, fontScale} = useWindowDimensions();
    const isNarrow = width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
    const claimants = item.claimedBy.map(participants.getParticipant);
    const rowTotal = item.price * item.qty;

    function describeClaims(): string {
      const [firstClaimantId] = item.claimedBy;
      if (firstClaimantId === undefined) {
        return t('bills.nobodyYet');
      }
      return claimants.length === 1
        ? participants.getLabel(firstClaimantId)
        : t('bills.perPerson', {
            amount: formatMoney(
              Math.round(rowTotal / claimants.length),
              currency,
            ),
          });
    }

    return (
      <Row align="stretch" style={isClaimed && styles.claimed}>
        <Touchable
          role="checkbox"
          aria-label={`${item.name}, ${formatMoney(rowTotal, currency)}`}
          aria-checked={isClaimed}
          style={[styles.half, styles.toggle]}
          onPress={() => onToggle(item.id, !isClaimed)}>
          <Checkbox isChecked={isClaimed} />
          <Column grow>
            <Text variant="strong">
              {item.name}
              {item.qty > 1 && (
                <Text
                  variant="strong"
                  color="muted">{`\u00a0×\u00a0${item.qty}`}</Text>
              )}
            </Text>
            <Row gap="xs">
              {isPending && <Icon name="clock" size={12} color="warning" />}
              <Text variant="footnote" color="muted">
                {describeClaims()}
              </Text>
            </Row>
          </Column>
        </Touchable>
        <Touchable
          aria-label={t('bills.whoHad', {item: item.name})}
          style={[
            styles.half,
            styles.details,
            isNarrow && styles.stackedDetails,
          ]}
          onPress={() => onOpen(item.id)}>
          {claimants.length === 0 ? (
            <Pill tone="warning" label={t('bills.unclaimed')} />
          ) : (
            <AvatarStack persons={claimants} maxCount={3} />
          )}
          <Text variant="strong" isNumeric>
            {formatMoney(rowTotal, currency)}
          </Text>
        </Touchable>
      </Row>
    );
  },
);

const useStyles = createThemedStyles(colors => ({
  claimed: {backgroundColor: colors.accentTint},
  half: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    minHeight: 60,
    paddingVertical: spacing.sm,
  },
  toggle: {flex: 1, paddingLeft: spacing.md},
  stackedDetails: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  details: {
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
}));
