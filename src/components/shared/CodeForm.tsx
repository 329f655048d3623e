import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';
import {getErrorMessage} from '../../i18n/labels';
import {extractCode} from '../../utils/parseLink';
import {Button} from './Button';
import {TextField} from './TextField';

interface CodeFormProps {
  label: string;
  submitLabel: string;
  autoComplete?: TextInputProps['autoComplete'];
  value: string;
  request: {isPending: boolean; error: Error | null};
  onChangeText: (text: string) => void;
  onSubmit: (code: string) => void;
}

/** For sign-in and invite codes. The field has no length limit, so a whole link can be pasted. */
export function CodeForm({
  submitLabel,
  request,
  onSubmit,
  ...fieldProps
}: CodeFormProps): ReactNode {
  const {t} = useTranslation();
  const [isMalformed, setIsMalformed] = useState(false);
  const serverError = request.error
    ? getErrorMessage(t, request.error)
    : undefined;

  function submitCode(): void {
    const code = extractCode(fieldProps.value);
    setIsMalformed(code === null);
    if (code !== null && !request.isPending) {
      onSubmit(code);
    }
  }

  return (
    <>
      <TextField
        {...fieldProps}
        hasVisibleLabel
        variant="title2"
        placeholder={t('common.codePlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        error={isMalformed ? t('validation.code') : serverError}
        onSubmitEditing={submitCode}
      />
      <Button
        label={submitLabel}
        isLoading={request.isPending}
        onPress={submitCode}
      />
    </>
  );
}
