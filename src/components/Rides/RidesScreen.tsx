import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../context/SessionContext';
import {useStore} from '../../context/useStore';
import {useNow} from '../../hooks/useNow';
import {getNightTitle} from '../../i18n/labels';
import type {ScreenProps} from '../../navigation/types';
import type {Night} from '../../services/api/generated';
import {getPalette} from '../../theme/palettes';
import {CITY_RIDES} from '../../utils/rideProviders';
import {findNextStop} from '../../utils/stops';
import {getDestination} from '../../utils/travelLinks';
import {useWhereabouts} from '../Members/useWhereabouts';
import {
  Button,
  Card,
  Column,
  Footer,
  Header,
  Icon,
  ListCard,
  ListRow,
  NightBoundary,
  Row,
  Screen,
  ScrollBody,
  Section,
  SegmentedControl,
  SyncBanner,
  Text,
  useOpenUrl,
} from '../shared';
import {HomeStatus} from './HomeStatus';
import {RideArtwork} from './RideArtwork';
import {RideOptions} from './RideOptions';

export function RidesScreen({route}: ScreenProps<'Rides'>): ReactNode {
  const {t} = useTranslation();
  return (
    <NightBoundary nightId={route.params.nightId} title={t('rides.title')}>
      {night => <Rides night={night} />}
    </NightBoundary>
  );
}

function Rides({night}: {night: Night}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const {homeAction} = useWhereabouts(night);
  const home = useStore(useSession().settings).homes[night.city];
  const nextStop = findNextStop(night, useNow());
  const [target, setTarget] = useState<'home' | 'stop'>(
    night.state === 'planning' ? 'stop' : 'home',
  );
  const targetStop = target === 'stop' ? nextStop : undefined;
  const {emergencyNumber} = CITY_RIDES[night.city];
  const editHome = (): void =>
    navigation.navigate('HomeAddress', {cityId: night.city});

  return (
    <Screen>
      <Header title={t('rides.title')} subtitle={getNightTitle(t, night)} />
      <SyncBanner />
      <ScrollBody>
        <Column hasGutter gap="md">
          {nextStop && (
            <SegmentedControl
              options={[
                {value: 'home', icon: 'house', label: t('rides.home')},
                {
                  value: 'stop',
                  icon: 'locationDot',
                  label: t('rides.nextStop'),
                },
              ]}
              value={target}
              onChange={setTarget}
            />
          )}
          <Card>
            <RideArtwork palette={getPalette(night.id)} />
            {targetStop ? (
              <ListRow
                icon="locationDot"
                tone="accent"
                title={targetStop.placeName}
                subtitle={targetStop.address}
              />
            ) : (
              <ListRow
                icon="house"
                tone="accent"
                title={t(home ? 'rides.home' : 'rides.setHome')}
                subtitle={home?.label ?? t('rides.homePrivacy')}
                onPress={editHome}
              />
            )}
          </Card>
        </Column>
        <RideOptions
          cityId={night.city}
          destination={targetStop ? getDestination(targetStop) : home}
          onMissingDestination={editHome}
        />
        {(night.state === 'live' || night.state === 'ended') && (
          <HomeStatus night={night} />
        )}
        <Section title={t('rides.safety')}>
          <ListCard>
            <ListRow
              icon="phone"
              tone="danger"
              title={t('rides.emergency', {number: emergencyNumber})}
              subtitle={t('rides.emergencyDetail')}
              onPress={() => openUrl(`tel:${emergencyNumber}`)}
            />
          </ListCard>
        </Section>
      </ScrollBody>
      <Footer>
        <Row gap="sm" justify="center">
          <Icon name="shieldHeart" color="warning" />
          <Text variant="footnote">{t('rides.safetyLine')}</Text>
        </Row>
        {homeAction && <Button {...homeAction} />}
      </Footer>
    </Screen>
  );
}
