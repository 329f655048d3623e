import {EMAIL_PATTERN} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useIsKeyboardVisible} from '../../hooks/useKeyboard';
import {useSendMagicLink} from '../../hooks/useSignIn';
import {getErrorMessage} from '../../i18n/labels';
import type {ScreenProps} from '../../navigation/types';
import {
  Button,
  Column,
  FieldError,
  FormField,
  Row,
  Screen,
  ScrollBody,
  Text,
  TextButton,
} from '../shared';
import {AppleSignInButton} from './AppleSignInButton';
import {BrandHeader} from './BrandHeader';
import {SignInArtwork} from './SignInArtwork';

export function SignInScreen({
  navigation,
  route,
}: ScreenProps<'SignIn'>): ReactNode {
  const {birthDate} = route.params;
  const {t} = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const {control, handleSubmit} = useForm({defaultValues: {email: ''}});
  const magicLink = useSendMagicLink();

  const sendLink = handleSubmit(values => {
    if (magicLink.isPending) {
      return;
    }
    const request = {email: values.email.trim().toLowerCase(), birthDate};
    magicLink.mutate(request, {
      onSuccess: () => navigation.navigate('Code', request),
    });
  });

  return (
    <Screen>
      <BrandHeader />
      <ScrollBody>
        {!isKeyboardVisible && <SignInArtwork />}
        <Column hasGutter gap="xl">
          <Column gap="sm">
            <Text role="heading" variant="title1">
              {t('signIn.title')}
            </Text>
            <Text color="muted">{t('signIn.subtitle')}</Text>
          </Column>
          <Column gap="md">
            <FormField
              control={control}
              name="email"
              icon="envelope"
              label={t('signIn.email')}
              placeholder={t('signIn.email')}
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="send"
              onSubmitEditing={() => sendLink()}
              validate={email =>
                EMAIL_PATTERN.test(email.trim())
                  ? undefined
                  : t('validation.email')
              }
            />
            {magicLink.error && (
              <FieldError message={getErrorMessage(t, magicLink.error)} />
            )}
            <Button
              label={t(magicLink.error ? 'common.retry' : 'signIn.sendLink')}
              isLoading={magicLink.isPending}
              onPress={sendLink}
            />
            <AppleSignInButton birthDate={birthDate} />
          </Column>
          <Column>
            <Text variant="footnote" color="muted" align="center">
              {t('signIn.promise')}
            </Text>
            <Text variant="footnote" color="muted" align="center">
              {t('signIn.consent')}
            </Text>
            <Row gap="xl" justify="center">
              <TextButton
                color="text"
                label={t('legal.terms')}
                onPress={() =>
                  navigation.navigate('Legal', {documentId: 'terms'})
                }
              />
              <TextButton
                color="text"
                label={t('legal.privacy')}
                onPress={() =>
                  navigation.navigate('Legal', {documentId: 'privacy'})
                }
              />
            </Row>
          </Column>
        </Column>
      </ScrollBody>
    </Screen>
  );
}
