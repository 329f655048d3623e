import {
  CITIES,
  getDistanceMetres,
  LIMITS,
  type Coordinates,
} from '@nightjar/domain';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useSession} from '../../context/SessionContext';
import {usePermission} from '../../hooks/usePermission';
import {validateLength} from '../../i18n/validation';
import type {ScreenProps} from '../../navigation/types';
import {spacing} from '../../theme/tokens';
import {buildRegion} from '../../utils/mapRegion';
import {
  Button,
  Card,
  Column,
  Footer,
  FormField,
  Header,
  IconTile,
  Screen,
  Text,
  useFormExit,
  useToast,
} from '../shared';

const CITY_SPAN_METRES = 6000;
const STREET_SPAN_METRES = 400;

/** The map reports its initial position too; the pin counts only once the user has moved it further than this. */
const MOVEMENT_THRESHOLD_METRES = 25;

export function HomeAddressScreen({
  navigation,
  route,
}: ScreenProps<'HomeAddress'>): ReactNode {
  const {cityId} = route.params;
  const {t} = useTranslation();
  const {locationProvider, views} = useServices();
  const {settings} = useSession();
  const location = usePermission('location');
  const showToast = useToast();
  const {homes} = settings.getValue();
  const initialPin = homes[cityId]?.coordinates ?? null;

  const [pin, setPin] = useState(initialPin);
  const [camera, setCamera] = useState(() =>
    pin
      ? buildRegion(pin, STREET_SPAN_METRES)
      : buildRegion(CITIES[cityId].centre, CITY_SPAN_METRES),
  );
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {address: homes[cityId]?.label ?? ''},
  });
  const exitForm = useFormExit(formState.isDirty || pin !== initialPin);

  function movePin({lat, lng}: Coordinates): void {
    if (
      getDistanceMetres(pin ?? camera, {lat, lng}) >
      (pin ? 1 : MOVEMENT_THRESHOLD_METRES)
    ) {
      setPin({lat, lng});
    }
  }

  async function pinCurrentPosition(): Promise<void> {
    const position = (await location.request())
      ? await locationProvider.getCurrentPosition()
      : null;
    if (position === null) {
      showToast(t('map.notices.noFix.title'), {
        label: t('common.openSettings'),
        onPress: location.openSettings,
      });
      return;
    }
    setPin(position);
    setCamera(buildRegion(position, STREET_SPAN_METRES));
  }

  const saveHome = handleSubmit(({address}) =>
    exitForm(() => {
      settings.update({
        homes: {...homes, [cityId]: {label: address.trim(), coordinates: pin}},
      });
      navigation.goBack();
    }),
  );

  return (
    <Screen>
      <Header
        isForm
        title={t('rides.homeIn', {city: t(`cities.${cityId}`)})}
        subtitle={t('rides.homePrivacy')}
      />
      <Column grow hasGutter gap="md" style={styles.content}>
        <FormField
          control={control}
          name="address"
          icon="house"
          label={t('rides.address')}
          placeholder={t('rides.address')}
          autoComplete="street-address"
          returnKeyType="done"
          validate={address =>
            address.trim() === ''
              ? t('validation.addressRequired')
              : validateLength(t, address, LIMITS.addressLength)
          }
        />
        <Text variant="footnote" color={pin ? 'accentText' : 'muted'}>
          {t(pin ? 'rides.pinSet' : 'rides.pinHint')}
        </Text>
        {views.MapView && (
          <Card grow>
            <views.MapView
              camera={camera}
              markers={[]}
              onRegionChange={movePin}
            />
            <View style={[StyleSheet.absoluteFill, styles.pin]}>
              <IconTile name="house" tone={pin ? 'solid' : 'inverse'} />
            </View>
          </Card>
        )}
        <Button
          size="small"
          variant="outline"
          icon="locationArrow"
          label={t('rides.pinHere')}
          onPress={pinCurrentPosition}
        />
      </Column>
      <Footer>
        <Button label={t('common.save')} onPress={saveHome} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {marginBottom: spacing.md},
  pin: {alignItems: 'center', justifyContent: 'center', pointerEvents: 'none'},
});
