import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsKeyboardVisible} from '../../hooks/useKeyboard';
import {useSendMagicLink, useVerifyCode} from '../../hooks/useSignIn';
import {getErrorMessage} from '../../i18n/labels';
import type {ScreenProps} from '../../navigation/types';
import {PALETTES} from '../../theme/palettes';
import {
  CodeForm,
  Column,
  Poster,
  Screen,
  ScrollBody,
  Text,
  TextButton,
  useToast,
} from '../shared';
import {BrandHeader} from './BrandHeader';

export function CodeScreen({
  navigation,
  route,
}: ScreenProps<'Code'>): ReactNode {
  const {email, birthDate, code: linkCode} = route.params;
  const {t} = useTranslation();
  const showToast = useToast();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [text, setText] = useState('');

  const {mutate: verifyCode, error, isPending} = useVerifyCode();
  const magicLink = useSendMagicLink();

  useEffect(() => {
    if (linkCode !== undefined) {
      setText(linkCode);
      verifyCode({email, code: linkCode});
    }
  }, [email, linkCode, verifyCode]);

  function resendLink(): void {
    if (birthDate === undefined) {
      navigation.popToTop();
      return;
    }
    if (magicLink.isPending) {
      return;
    }
    magicLink.mutate(
      {email, birthDate},
      {
        onSettled: (_result, sendError) =>
          showToast(
            sendError ? getErrorMessage(t, sendError) : t('code.resent'),
          ),
      },
    );
  }

  return (
    <Screen>
      <BrandHeader />
      <ScrollBody>
        <Column hasGutter gap="xl">
          {!isKeyboardVisible && (
            <Poster
              scene="river"
              palette={PALETTES.violet}
              height={220}
              radius="xl"
            />
          )}
          <Column gap="sm">
            <Text role="heading" variant="title1">
              {t('code.title')}
            </Text>
            <Text color="muted">{t('code.subtitle', {email})}</Text>
          </Column>
          <Column gap="md">
            <CodeForm
              label={t('code.label')}
              autoComplete="one-time-code"
              value={text}
              onChangeText={setText}
              submitLabel={t('code.submit')}
              request={{isPending, error}}
              onSubmit={code => verifyCode({email, code})}
            />
            <TextButton
              variant="strong"
              label={t('code.resend')}
              onPress={resendLink}
            />
          </Column>
        </Column>
      </ScrollBody>
    </Screen>
  );
}
