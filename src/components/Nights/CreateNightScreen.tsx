import {LIMITS, type CityId} from '@nightjar/domain';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useProfile} from '../../context/AccountContext';
import {useChosenCity} from '../../context/ChosenCityContext';
import {useCreateNight} from '../../hooks/useCreateNight';
import {useCrew} from '../../hooks/useCrew';
import {useNow} from '../../hooks/useNow';
import {getNightTitle} from '../../i18n/labels';
import {validateLength} from '../../i18n/validation';
import type {ScreenProps} from '../../navigation/types';
import {getChangedFields, setInclusion} from '../../utils/collections';
import {PersonPicker} from '../Members/PersonPicker';
import {
  Button,
  CitySheet,
  Column,
  FieldError,
  Footer,
  FormField,
  Header,
  ListCard,
  ListRow,
  Row,
  Screen,
  ScrollBody,
  Section,
  Text,
  TextButton,
  useFormExit,
  useSheet,
} from '../shared';
import {FirstStopRow, getInitialFirstStop} from './FirstStopRow';
import {StartTimeCard} from './StartTimeCard';
import {isStartTooEarly, useStartTime} from './useStartTime';
import {WindowTiles} from './WindowTiles';

export function CreateNightScreen({
  navigation,
  route,
}: ScreenProps<'CreateNight'>): ReactNode {
  const prefill = route.params;
  const {t} = useTranslation();
  const {openSheet} = useSheet();
  const {homeCity} = useProfile();
  const [chosenCity] = useChosenCity();
  const createNight = useCreateNight();
  const crew = useCrew().data ?? [];

  const [city, setCity] = useState(prefill.city ?? chosenCity ?? homeCity);
  const [inviteeIds, setInviteeIds] = useState(prefill.inviteeIds ?? []);
  const [firstStop, setFirstStop] = useState(() =>
    getInitialFirstStop(prefill),
  );
  const startTime = useStartTime(city, prefill.start ?? 'tonight');
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {title: prefill.title ?? ''},
  });
  const choices = {
    city,
    inviteeIds,
    firstStop,
    customStartTime:
      startTime.window === 'custom' ? startTime.getStartsAt() : null,
  };
  const [initialChoices] = useState(choices);
  const exitForm = useFormExit(
    formState.isDirty || getChangedFields(initialChoices, choices) !== null,
  );
  const isTooEarly = isStartTooEarly(startTime.getStartsAt(), useNow());

  function changeCity(cityId: CityId): void {
    if (cityId !== city) {
      setCity(cityId);
      setFirstStop(null);
    }
  }

  function saveNight(isInviting: boolean): void {
    handleSubmit(({title}) =>
      exitForm(() => {
        const nightId = createNight({
          city,
          inviteeIds,
          firstStop,
          title: title.trim(),
          window: startTime.window,
          startsAt: startTime.getStartsAt(),
        });
        navigation.replace('NightDetail', {nightId, isInviting});
      }),
    )();
  }

  return (
    <Screen>
      <Header isForm title={t('createNight.title')} />
      <ScrollBody>
        <Column hasGutter gap="md">
          <Row justify="space-between" gap="md">
            <Text role="heading" variant="title1">
              {t('createNight.when')}
            </Text>
            <TextButton
              variant="strong"
              icon="calendarDays"
              label={t('time.pickDate')}
              onPress={() => startTime.select(startTime.getStartsAt())}
            />
          </Row>
          {startTime.window === 'custom' && (
            <StartTimeCard
              cityId={city}
              value={startTime.getStartsAt()}
              onChange={startTime.select}
            />
          )}
          {isTooEarly && <FieldError message={t('validation.startInPast')} />}
          <WindowTiles
            cityId={city}
            value={startTime.window}
            onSelect={startTime.select}
          />
        </Column>
        <Section title={t('createNight.titleSection')}>
          <FormField
            control={control}
            name="title"
            label={t('createNight.titleLabel')}
            placeholder={getNightTitle(t, {title: '', city})}
            returnKeyType="done"
            validate={title => validateLength(t, title, LIMITS.titleLength)}
          />
        </Section>
        <Section title={t('createNight.where')}>
          <ListCard>
            <ListRow
              icon="city"
              title={t('common.city')}
              value={t(`cities.${city}`)}
              onPress={() =>
                openSheet(
                  <CitySheet
                    title={t('common.city')}
                    value={city}
                    onSelect={changeCity}
                  />,
                )
              }
            />
            <FirstStopRow
              cityId={city}
              value={firstStop}
              onChange={setFirstStop}
            />
          </ListCard>
        </Section>
        <Section
          title={t(crew.length > 0 ? 'invites.pastCrew' : 'invites.inviteCrew')}
          detail={
            inviteeIds.length > 0
              ? t('createNight.selected', {count: inviteeIds.length})
              : undefined
          }>
          <Column gap="md">
            {crew.length > 0 && (
              <PersonPicker
                persons={crew}
                selectedIds={inviteeIds}
                onToggle={(userId, isSelected) =>
                  setInviteeIds(setInclusion(inviteeIds, userId, isSelected))
                }
              />
            )}
            <Button
              size="small"
              variant="outline"
              icon="link"
              label={t('createNight.createAndShare')}
              isDisabled={isTooEarly}
              onPress={() => saveNight(true)}
            />
          </Column>
        </Section>
      </ScrollBody>
      <Footer>
        <Button
          label={
            inviteeIds.length > 0
              ? t('createNight.createAndInvite', {count: inviteeIds.length})
              : t('createNight.create')
          }
          isDisabled={isTooEarly}
          onPress={() => saveNight(false)}
        />
      </Footer>
    </Screen>
  );
}
