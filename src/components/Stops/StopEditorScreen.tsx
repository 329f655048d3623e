import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {useSession} from '../../context/SessionContext';
import type {NightView} from '../../hooks/useNight';
import {getNightTitle} from '../../i18n/labels';
import type {ScreenProps} from '../../navigation/types';
import type {Place, StopFields} from '../../utils/stops';
import {
  Button,
  Column,
  ConfirmSheet,
  Footer,
  Header,
  IconButton,
  NightBoundary,
  Screen,
  ScrollBody,
  useFormExit,
  useSheet,
} from '../shared';
import {PlacePicker} from '../Venues/PlacePicker';
import {AttendeeFields, CountFields, OwnDrinksField} from './ConsumptionFields';
import {PlaceFields} from './PlaceFields';
import {RoundFields} from './RoundFields';
import {
  buildNewStopValues,
  buildStoredStopValues,
  canEditStop,
} from './stopForm';
import {useSaveStop} from './useSaveStop';

export function StopEditorScreen({
  route,
}: ScreenProps<'StopEditor'>): ReactNode {
  const {nightId, stopId} = route.params;
  return (
    <NightBoundary nightId={nightId}>
      {night => <StopEditor night={night} stopId={stopId} />}
    </NightBoundary>
  );
}

function StopEditor({
  night,
  stopId,
}: {
  night: NightView;
  stopId?: string;
}): ReactNode {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation();
  const {clock} = useServices();
  const {outbox, userId} = useSession();
  const {openSheet} = useSheet();

  const [storedStop] = useState(() =>
    night.stops.find(({id}) => id === stopId),
  );
  const [defaultValues] = useState(() =>
    storedStop
      ? buildStoredStopValues(night, storedStop, userId, i18n.language)
      : buildNewStopValues(night, userId, clock.now()),
  );
  const [isPickingPlace, setIsPickingPlace] = useState(
    storedStop === undefined,
  );
  const {control, handleSubmit, formState} = useForm({defaultValues});
  const {value: stop, onChange: setStop} = useController({
    control,
    name: 'stop',
  }).field;
  const exitForm = useFormExit(formState.isDirty);
  const saveStop = useSaveStop(night, defaultValues, storedStop === undefined);
  const changeStop = canEditStop(night, storedStop, userId)
    ? (changes: Partial<StopFields>) => setStop({...stop, ...changes})
    : undefined;

  function pickPlace(pickedPlace: Place): void {
    changeStop?.(pickedPlace);
    setIsPickingPlace(false);
  }

  function finishEditing(write: () => void): void {
    exitForm(() => {
      write();
      navigation.goBack();
    });
  }

  function confirmDeletion(): void {
    const deleteStop = (): void =>
      finishEditing(() =>
        outbox.enqueue('deleteStop', {nightId: night.id, stopId: stop.id}),
      );
    openSheet(
      <ConfirmSheet
        title={t('stops.deleteTitle')}
        message={t('stops.deleteMessage')}
        confirmLabel={t('stops.delete')}
        onConfirm={deleteStop}
      />,
    );
  }

  return (
    <Screen>
      <Header
        isForm
        title={t(storedStop ? 'stops.edit' : 'stops.add')}
        subtitle={getNightTitle(t, night)}
        trailing={
          storedStop &&
          changeStop && (
            <IconButton
              icon="trash"
              tone="danger"
              label={t('stops.delete')}
              onPress={confirmDeletion}
            />
          )
        }
      />
      {isPickingPlace ? (
        <ScrollBody>
          <Column hasGutter>
            <PlacePicker cityId={night.city} onPick={pickPlace} />
          </Column>
        </ScrollBody>
      ) : (
        <ScrollBody>
          <Column hasGutter gap="md">
            <PlaceFields
              night={night}
              stop={stop}
              onChange={changeStop}
              onChangePlace={() => setIsPickingPlace(true)}
            />
            {changeStop && <CountFields stop={stop} onChange={changeStop} />}
            <OwnDrinksField night={night} stop={stop} control={control} />
          </Column>
          <RoundFields night={night} stop={stop} control={control} />
          {changeStop && (
            <AttendeeFields night={night} stop={stop} onChange={changeStop} />
          )}
        </ScrollBody>
      )}
      {stop.placeName !== '' && (
        <Footer>
          {isPickingPlace ? (
            <Button
              variant="secondary"
              label={t('stops.keepPlace', {name: stop.placeName})}
              onPress={() => setIsPickingPlace(false)}
            />
          ) : (
            <Button
              label={t('stops.save')}
              onPress={handleSubmit(values =>
                finishEditing(() => saveStop(values)),
              )}
            />
          )}
        </Footer>
      )}
    </Screen>
  );
}
