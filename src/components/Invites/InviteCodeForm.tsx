import {formatCode} from '@nightjar/domain';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {usePreferences} from '../../context/PreferencesContext';
import {useRedeemInvite} from '../../hooks/useRedeemInvite';
import {getErrorMessage} from '../../i18n/labels';
import {extractCode} from '../../utils/parseLink';
import {Button, CodeField} from '../shared';

export function InviteCodeForm(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [{pendingInviteCode}] = usePreferences();
  const [text, setText] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);
  const {
    mutate: redeemCode,
    error,
    isPending,
  } = useRedeemInvite(invite => {
    setText('');
    Keyboard.dismiss();
    if (invite.status === 'accepted') {
      navigation.navigate('NightDetail', {nightId: invite.nightId});
    }
  });

  useEffect(() => {
    if (pendingInviteCode !== null) {
      setText(formatCode(pendingInviteCode));
      redeemCode(pendingInviteCode);
    }
  }, [pendingInviteCode, redeemCode]);

  function submitCode(): void {
    const code = extractCode(text);
    setIsMalformed(code === null);
    if (code !== null) {
      redeemCode(code);
    }
  }

  const serverError = error ? getErrorMessage(t, error) : undefined;
  return (
    <>
      <CodeField
        label={t('invites.code')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitCode}
        error={isMalformed ? t('validation.code') : serverError}
      />
      <Button
        label={t('invites.findInvite')}
        isLoading={isPending}
        onPress={submitCode}
      />
    </>
  );
}
