import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppleSignIn, useIsAppleSignInOffered} from '../../hooks/useSignIn';
import {getFailureMessage} from '../../i18n/labels';
import {ApiError} from '../../services/api/ApiError';
import {Button, Column, Divider, FieldError, Row, Text} from '../shared';

export function AppleSignInButton({birthDate}: {birthDate: string}): ReactNode {
  const {t} = useTranslation();
  const {mutate: signIn, error, isPending} = useAppleSignIn();
  if (!useIsAppleSignInOffered()) {
    return null;
  }
  return (
    <>
      <Row gap="md">
        <Column grow>
          <Divider />
        </Column>
        <Text variant="footnote" color="muted">
          {t('signIn.or')}
        </Text>
        <Column grow>
          <Divider />
        </Column>
      </Row>
      {error && (
        <FieldError
          message={getFailureMessage(
            t,
            error instanceof ApiError ? error.code : 'invalid_identity_token',
          )}
        />
      )}
      <Button
        variant="inverse"
        icon="apple"
        label={t('signIn.apple')}
        isLoading={isPending}
        onPress={() => signIn(birthDate)}
      />
    </>
  );
}
