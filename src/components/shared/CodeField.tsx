import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField, type TextFieldProps} from './TextField';

/** For sign-in and invite codes. It has no length limit, so a whole link can be pasted. */
export function CodeField(props: TextFieldProps): ReactNode {
  const {t} = useTranslation();
  return (
    <TextField
      hasVisibleLabel
      variant="title2"
      placeholder={t('common.codePlaceholder')}
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType="go"
      {...props}
    />
  );
}
