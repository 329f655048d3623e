import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDeleteAccount, useOpenTransfers} from '../../hooks/useAccountData';
import {getErrorMessage} from '../../i18n/labels';
import type {Transfer} from '../../services/api/generated';
import {BalancePills} from '../Members/BalancePills';
import {
  Banner,
  Button,
  Column,
  ConfirmSheet,
  FieldError,
  Footer,
  Header,
  ListCard,
  ListRow,
  LoadableContent,
  Screen,
  ScrollBody,
  useSheet,
  useToast,
} from '../shared';

export function DeleteAccountScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen>
      <Header title={t('deletion.title')} />
      <LoadableContent source={useOpenTransfers()}>
        {transfers => <DeletionDetails transfers={transfers} />}
      </LoadableContent>
    </Screen>
  );
}

function DeletionDetails({transfers}: {transfers: Transfer[]}): ReactNode {
  const {t} = useTranslation();
  const {openSheet} = useSheet();
  const navigation = useNavigation();
  const showToast = useToast();
  const deletion = useDeleteAccount(() => showToast(t('deletion.done')));

  function confirmDeletion(): void {
    openSheet(
      <ConfirmSheet
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage')}
        confirmLabel={t('deletion.confirm')}
        onConfirm={() => deletion.mutate()}
      />,
    );
  }

  return (
    <>
      <ScrollBody>
        <Column hasGutter gap="md">
          {transfers.length > 0 && (
            <Banner
              icon="triangleExclamation"
              title={t('deletion.unsettledTitle')}
              message={t('deletion.unsettledMessage')}
              action={{
                label: t('deletion.showNights'),
                onPress: () =>
                  navigation.navigate('Tabs', {screen: 'Nights'}, {pop: true}),
              }}>
              <BalancePills transfers={transfers} />
            </Banner>
          )}
          <ListCard>
            <ListRow
              icon="trash"
              tone="danger"
              title={t('deletion.removedTitle')}
              subtitle={t('deletion.removedMessage')}
            />
            <ListRow
              icon="receipt"
              title={t('deletion.keptTitle')}
              subtitle={t('deletion.keptMessage')}
            />
          </ListCard>
        </Column>
      </ScrollBody>
      <Footer>
        {deletion.error && (
          <FieldError message={getErrorMessage(t, deletion.error)} />
        )}
        <Button
          variant="danger"
          label={t('deletion.start')}
          isLoading={deletion.isPending}
          onPress={confirmDeletion}
        />
      </Footer>
    </>
  );
}
