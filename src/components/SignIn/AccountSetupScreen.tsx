import {CITIES, CITY_IDS, type CityId} from '@nightjar/domain';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useSession} from '../../context/SessionContext';
import {useAccount} from '../../hooks/useAccount';
import {validateName} from '../../i18n/validation';
import type {User} from '../../services/api/generated';
import {radii, spacing} from '../../theme/tokens';
import {
  Button,
  CITY_PALETTES,
  Column,
  Footer,
  FormField,
  Grid,
  LoadableContent,
  Poster,
  Screen,
  ScrollBody,
  Section,
  SelectableTile,
  Text,
} from '../shared';

export function AccountSetupScreen(): ReactNode {
  return (
    <Screen>
      <LoadableContent source={useAccount()}>
        {({user}) => <AccountSetupForm user={user} />}
      </LoadableContent>
    </Screen>
  );
}

function AccountSetupForm({user}: {user: User}): ReactNode {
  const {t} = useTranslation();
  const {outbox} = useSession();
  const timeZone = useServices().deviceLocale.getTimeZone();
  const [homeCity, setHomeCity] = useState<CityId>(
    CITY_IDS.find(cityId => CITIES[cityId].timeZone === timeZone) ?? 'london',
  );
  const {control, handleSubmit} = useForm({
    defaultValues: {displayName: user.displayName},
  });
  const saveProfile = handleSubmit(({displayName}) =>
    outbox.enqueue('updateProfile', {
      changes: {displayName: displayName.trim(), homeCity},
    }),
  );

  return (
    <>
      <ScrollBody>
        <Column hasGutter gap="sm" style={styles.introduction}>
          <Text role="heading" variant="title1">
            {t('setup.title')}
          </Text>
          <Text color="muted">{t('setup.subtitle')}</Text>
        </Column>
        <Section title={t('profile.name')}>
          <FormField
            control={control}
            name="displayName"
            icon="user"
            label={t('profile.name')}
            placeholder={t('setup.namePlaceholder')}
            autoComplete="given-name"
            autoCapitalize="words"
            returnKeyType="done"
            validate={name => validateName(t, name)}
          />
        </Section>
        <Section title={t('profile.homeCity')}>
          <Grid columnCount={2} gap="md">
            {CITY_IDS.map(cityId => (
              <SelectableTile
                key={cityId}
                label={t(`cities.${cityId}`)}
                isSelected={cityId === homeCity}
                onPress={() => setHomeCity(cityId)}>
                <Column
                  style={[
                    styles.city,
                    {backgroundColor: CITY_PALETTES[cityId].shadow},
                  ]}>
                  <Poster
                    scene={cityId}
                    palette={CITY_PALETTES[cityId]}
                    height={92}
                  />
                  <Text
                    variant="headline"
                    color="onPoster"
                    style={styles.cityName}>
                    {t(`cities.${cityId}`)}
                  </Text>
                </Column>
              </SelectableTile>
            ))}
          </Grid>
        </Section>
      </ScrollBody>
      <Footer>
        <Button label={t('setup.submit')} onPress={saveProfile} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: {marginTop: spacing.xl},
  city: {overflow: 'hidden', borderRadius: radii.lg},
  cityName: {
    marginHorizontal: spacing.md,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
});
