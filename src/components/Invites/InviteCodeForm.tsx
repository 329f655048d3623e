import {formatCode} from '@nightjar/domain';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {usePreferences} from '../../context/PreferencesContext';
import {useRedeemInvite} from '../../hooks/useRedeemInvite';
import {CodeForm} from '../shared';

export function InviteCodeForm(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [{pendingInviteCode}] = usePreferences();
  const [text, setText] = useState('');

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

  return (
    <CodeForm
      label={t('invites.code')}
      value={text}
      onChangeText={setText}
      submitLabel={t('invites.findInvite')}
      request={{isPending, error}}
      onSubmit={redeemCode}
    />
  );
}
