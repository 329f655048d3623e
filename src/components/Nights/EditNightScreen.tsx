import {LIMITS} from '@nightjar/domain';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../context/SessionContext';
import {useNow} from '../../hooks/useNow';
import {getNightTitle} from '../../i18n/labels';
import {validateLength} from '../../i18n/validation';
import type {ScreenProps} from '../../navigation/types';
import type {Night} from '../../services/api/generated';
import {
  Button,
  Column,
  FieldError,
  Footer,
  FormField,
  Header,
  NightBoundary,
  NightPoster,
  Screen,
  ScrollBody,
  Section,
  useFormExit,
} from '../shared';
import {StartTimeCard} from './StartTimeCard';
import {isStartTooEarly} from './useStartTime';

export function EditNightScreen({route}: ScreenProps<'EditNight'>): ReactNode {
  return (
    <NightBoundary nightId={route.params.nightId}>
      {night => <EditNightForm night={night} />}
    </NightBoundary>
  );
}

function EditNightForm({night}: {night: Night}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {outbox} = useSession();
  const now = useNow();
  const [startsAt, setStartsAt] = useState(Date.parse(night.startsAt));
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {title: night.title},
  });
  const isRescheduled =
    night.state === 'planning' && startsAt !== Date.parse(night.startsAt);
  const isTooEarly = isRescheduled && isStartTooEarly(startsAt, now);
  const exitForm = useFormExit(formState.isDirty || isRescheduled);

  const saveChanges = handleSubmit(({title}) =>
    exitForm(() => {
      const timeChange = isRescheduled
        ? {startsAt: new Date(startsAt).toISOString()}
        : {};
      outbox.enqueue('editNight', {
        nightId: night.id,
        changes: {title: title.trim(), ...timeChange},
      });
      navigation.goBack();
    }),
  );

  return (
    <Screen>
      <Header isForm title={t('nightMenu.edit')} />
      <ScrollBody>
        <Column hasGutter>
          <NightPoster night={night} height={156} radius="xl" />
        </Column>
        <Section title={t('createNight.titleSection')}>
          <FormField
            control={control}
            name="title"
            label={t('createNight.titleLabel')}
            placeholder={getNightTitle(t, {...night, title: ''})}
            returnKeyType="done"
            validate={title => validateLength(t, title, LIMITS.titleLength)}
          />
        </Section>
        {night.state === 'planning' && (
          <Section title={t('createNight.when')}>
            <StartTimeCard
              cityId={night.city}
              value={startsAt}
              onChange={setStartsAt}
            />
            {isTooEarly && <FieldError message={t('validation.startInPast')} />}
          </Section>
        )}
      </ScrollBody>
      <Footer>
        <Button
          label={t('common.save')}
          isDisabled={isTooEarly}
          onPress={saveChanges}
        />
      </Footer>
    </Screen>
  );
}
