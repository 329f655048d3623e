import {PAYMENT_HANDLE_PATTERN, PAYMENT_PROVIDERS} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useProfile} from '../../context/AccountContext';
import {useSession} from '../../context/SessionContext';
import type {ScreenProps} from '../../navigation/types';
import {
  extractPaymentHandle,
  PAYMENT_PROVIDER_NAMES,
} from '../../utils/paymentLinks';
import {
  Banner,
  Button,
  Column,
  Footer,
  FormField,
  Header,
  Screen,
  ScrollBody,
  useFormExit,
} from '../shared';

export function PaymentHandlesScreen({
  navigation,
}: ScreenProps<'PaymentHandles'>): ReactNode {
  const {t} = useTranslation();
  const {outbox} = useSession();
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {
      paypal: '',
      monzo: '',
      revolut: '',
      venmo: '',
      ...useProfile().paymentHandles,
    },
  });
  const exitForm = useFormExit(formState.isDirty);

  const saveHandles = handleSubmit(values =>
    exitForm(() => {
      const entries = PAYMENT_PROVIDERS.map(provider => [
        provider,
        extractPaymentHandle(values[provider]),
      ]).filter(([, handle]) => handle !== '');
      outbox.enqueue('updateProfile', {
        changes: {paymentHandles: Object.fromEntries(entries)},
      });
      navigation.goBack();
    }),
  );

  function validateHandle(text: string): string | undefined {
    return text.trim() === '' ||
      PAYMENT_HANDLE_PATTERN.test(extractPaymentHandle(text))
      ? undefined
      : t('validation.paymentHandle');
  }

  return (
    <Screen>
      <Header isForm title={t('payLinks.title')} />
      <ScrollBody>
        <Column hasGutter gap="md">
          <Banner
            tone="accent"
            icon="wallet"
            title={t('payLinks.heading')}
            message={t('payLinks.message')}
          />
          {PAYMENT_PROVIDERS.map(provider => (
            <FormField
              key={provider}
              control={control}
              name={provider}
              hasVisibleLabel
              label={PAYMENT_PROVIDER_NAMES[provider]}
              placeholder={t('payLinks.placeholder')}
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="done"
              validate={validateHandle}
            />
          ))}
        </Column>
      </ScrollBody>
      <Footer>
        <Button label={t('common.save')} onPress={saveHandles} />
      </Footer>
    </Screen>
  );
}
