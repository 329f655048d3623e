import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSession} from '../../context/SessionContext';
import {createThemedStyles} from '../../context/ThemeContext';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useOperations} from '../../hooks/useOperations';
import {getFailureMessage} from '../../i18n/labels';
import type {FailureCode} from '../../services/api/ApiError';
import type {Operation} from '../../services/sync/operations';
import {sizes, spacing} from '../../theme/tokens';
import {Button} from './Button';
import {Card} from './Card';
import {Icon} from './Icon';
import {Column, Row} from './Layout';
import {SheetContent, useSheet} from './Sheet';
import {Text} from './Text';
import {Touchable} from './Touchable';

function useFailures(): (Operation & {code: FailureCode})[] {
  return useOperations().flatMap(operation =>
    operation.state.status === 'failed'
      ? [{...operation, code: operation.state.code}]
      : [],
  );
}

/** Reports that the device is offline, and that queued changes were refused. */
export function SyncBanner(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {openSheet} = useSheet();
  const isOffline = useIsOffline();
  const failureCount = useFailures().length;
  if (!isOffline && failureCount === 0) {
    return null;
  }
  return (
    <View role="alert" style={styles.container}>
      {isOffline && (
        <View style={[styles.strip, styles.offline]}>
          <Icon name="cloudArrowUp" color="warning" />
          <Text variant="footnote" grow>
            <Text variant="label" color="warning">
              {t('sync.offline')}
            </Text>{' '}
            {t('sync.offlineDetail')}
          </Text>
        </View>
      )}
      {failureCount > 0 && (
        <Touchable
          style={[styles.strip, styles.failed]}
          onPress={() => openSheet(<FailuresSheet />)}>
          <Icon name="circleExclamation" color="danger" />
          <Text variant="label" color="danger" grow>
            {t('sync.failedCount', {count: failureCount})}
          </Text>
          <Text variant="label">{t('sync.review')}</Text>
        </Touchable>
      )}
    </View>
  );
}

function FailuresSheet(): ReactNode {
  const {t} = useTranslation();
  const {outbox} = useSession();
  const {closeSheet} = useSheet();
  const failures = useFailures();

  async function resolveFailure(resolve: () => void): Promise<void> {
    if (failures.length === 1) {
      await closeSheet();
    }
    resolve();
  }

  return (
    <SheetContent title={t('sync.failedCount', {count: failures.length})}>
      {failures.map(({id, type, code}) => (
        <Card key={id} padding="md" gap="md">
          <Column>
            <Text variant="strong">{t(`operations.${type}`)}</Text>
            <Text variant="footnote" color="muted">
              {getFailureMessage(t, code)}
            </Text>
          </Column>
          <Row gap="sm">
            <Button
              grow
              size="small"
              variant="outline"
              label={t('common.discard')}
              onPress={() => resolveFailure(() => outbox.discard(id))}
            />
            <Button
              grow
              size="small"
              variant="tinted"
              label={t('common.retry')}
              onPress={() => resolveFailure(() => outbox.retry(id))}
            />
          </Row>
        </Card>
      ))}
    </SheetContent>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {marginBottom: spacing.xs, backgroundColor: colors.background},
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  offline: {backgroundColor: colors.warningTint},
  failed: {minHeight: sizes.touchTarget, backgroundColor: colors.dangerTint},
}));
