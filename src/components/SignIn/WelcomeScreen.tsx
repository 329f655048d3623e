import {isAdult} from '@nightjar/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {usePreferences} from '../../context/PreferencesContext';
import {useServices} from '../../context/ServicesContext';
import {useSessionManager} from '../../context/SessionContext';
import {createThemedStyles} from '../../context/ThemeContext';
import {useStore} from '../../context/useStore';
import type {ScreenProps} from '../../navigation/types';
import {radii, spacing} from '../../theme/tokens';
import {formatIsoDate} from '../../utils/cityTime';
import {dayjs} from '../../utils/dayjs';
import {parseBirthDate, type BirthDateFields} from '../../utils/parseBirthDate';
import {
  Banner,
  Button,
  Column,
  FieldError,
  Row,
  Screen,
  ScrollBody,
  Text,
} from '../shared';
import {BirthDateInputs} from './BirthDateInputs';
import {WelcomeArtwork} from './WelcomeArtwork';

export function WelcomeScreen({navigation}: ScreenProps<'Welcome'>): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {clock} = useServices();
  const [fields, setFields] = useState<BirthDateFields>({
    day: '',
    month: '',
    year: '',
  });
  const [rejection, setRejection] = useState<'invalidDate' | 'underAge' | null>(
    null,
  );

  function handleChange(nextFields: BirthDateFields): void {
    setFields(nextFields);
    setRejection(null);
  }

  function submitBirthDate(): void {
    const currentDate = formatIsoDate(dayjs(clock.now()));
    const birthDate = parseBirthDate(fields, currentDate);
    if (birthDate === null) {
      setRejection('invalidDate');
    } else if (!isAdult(birthDate, currentDate)) {
      setRejection('underAge');
    } else {
      navigation.navigate('SignIn', {birthDate});
    }
  }

  return (
    <Screen backdrop="artwork">
      <ScrollBody bounces={false}>
        <WelcomeArtwork />
        <Column hasGutter gap="lg" style={styles.form}>
          <Column gap="sm">
            <Text role="heading" variant="display">
              {t('welcome.title')}
            </Text>
            <Text color="muted">{t('welcome.subtitle')}</Text>
          </Column>
          <SignInReason />
          <Column gap="sm">
            <Text variant="strong">{t('welcome.birthDate')}</Text>
            <BirthDateInputs
              value={fields}
              isInvalid={rejection === 'invalidDate'}
              onChange={handleChange}
              onSubmit={submitBirthDate}
            />
            {rejection === 'invalidDate' && (
              <FieldError message={t('welcome.invalidDate')} />
            )}
          </Column>
          {rejection === 'underAge' ? (
            <Banner
              tone="danger"
              icon="ban"
              title={t('welcome.underAgeTitle')}
              message={t('welcome.underAgeMessage')}
            />
          ) : (
            <Button label={t('common.continue')} onPress={submitBirthDate} />
          )}
          <Row gap="md">
            <Column align="center" justify="center" style={styles.ageMark}>
              <Text variant="micro" maxFontSizeMultiplier={1}>
                {t('welcome.ageMark')}
              </Text>
            </Column>
            <Text variant="footnote" color="muted" grow>
              {t('welcome.adultsOnly')}
            </Text>
          </Row>
        </Column>
      </ScrollBody>
    </Screen>
  );
}

function SignInReason(): ReactNode {
  const {t} = useTranslation();
  const [{pendingInviteCode}] = usePreferences();
  const state = useStore(useSessionManager().state);
  if (state.status === 'signedOut' && state.wasRevoked) {
    return (
      <Banner
        icon="lock"
        title={t('welcome.signedOutTitle')}
        message={t('welcome.signedOutMessage')}
      />
    );
  }
  return pendingInviteCode === null ? null : (
    <Banner
      tone="accent"
      icon="envelope"
      title={t('welcome.inviteTitle')}
      message={t('welcome.inviteMessage')}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  form: {marginTop: spacing.xl},
  ageMark: {
    width: 36,
    height: 36,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.muted,
  },
}));
