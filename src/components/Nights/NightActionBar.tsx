import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Night} from '../../services/api/generated';
import {sizes, spacing} from '../../theme/tokens';
import {
  Badge,
  Footer,
  Icon,
  Row,
  Text,
  Touchable,
  type Action,
} from '../shared';

/** `children` is the night's main action. */
export function NightActionBar({
  night,
  children,
}: PropsWithChildren<{night: Night}>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const params = {nightId: night.id};
  return (
    <Footer isRaised>
      <Row gap="sm" wrap>
        <Row gap="sm" justify="space-around" style={styles.shortcuts}>
          <Shortcut
            icon="comment"
            label={t('chat.title')}
            count={night.unreadCount}
            onPress={() => navigation.navigate('Chat', params)}
          />
          <Shortcut
            icon="receipt"
            label={t('bills.shortcut')}
            onPress={() => navigation.navigate('Bills', params)}
          />
          <Shortcut
            icon="taxi"
            label={t('rides.shortcut')}
            onPress={() => navigation.navigate('Rides', params)}
          />
        </Row>
        {children}
      </Row>
    </Footer>
  );
}

function Shortcut({
  icon,
  label,
  onPress,
  count = 0,
}: Required<Action> & {count?: number}): ReactNode {
  const {t} = useTranslation();
  return (
    <Touchable
      aria-label={count > 0 ? t('common.withBadge', {label, count}) : label}
      style={styles.shortcut}
      onPress={onPress}>
      <Icon name={icon} size={23} />
      <Text variant="micro">{label}</Text>
      <Badge count={count} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcuts: {flexGrow: 1},
  shortcut: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
