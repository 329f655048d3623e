import type {CityId} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {joinDetails} from '../../i18n/labels';
import {spacing} from '../../theme/tokens';
import {
  CITY_RIDES,
  getPrefilledUrl,
  type RideProvider,
} from '../../utils/rideProviders';
import type {Destination} from '../../utils/travelLinks';
import {
  Card,
  Grid,
  Icon,
  ListCard,
  ListRow,
  Section,
  Text,
  Touchable,
  useOpenUrl,
  useToast,
} from '../shared';
import {useDirections} from '../Venues/useDirections';

interface RideOptionsProps {
  cityId: CityId;
  destination: Destination | undefined;
  onMissingDestination: () => void;
}

export function RideOptions({
  cityId,
  destination,
  onMissingDestination,
}: RideOptionsProps): ReactNode {
  const {providers, taxi} = CITY_RIDES[cityId];
  const {t} = useTranslation();
  const openUrl = useOpenUrl();
  const openDirections = useDirections();
  const hasLargeText = useHasLargeText();
  return (
    <Section title={t('rides.apps')}>
      <Grid columnCount={hasLargeText ? 2 : providers.length}>
        {providers.map(provider => (
          <ProviderTile
            key={provider.name}
            provider={provider}
            destination={destination}
          />
        ))}
      </Grid>
      <ListCard>
        <ListRow
          icon="taxi"
          title={t('rides.taxi')}
          subtitle={joinDetails(
            taxi.name,
            taxi.isPremiumRate && t('rides.premiumRate'),
          )}
          trailing={<Icon name="phone" color="muted" />}
          onPress={() => openUrl(`tel:${taxi.phoneNumber}`)}
        />
        <ListRow
          icon="trainSubway"
          title={t('rides.transit')}
          subtitle={t('rides.transitDetail')}
          trailing={
            <Icon name="arrowUpRightFromSquare" size={14} color="muted" />
          }
          onPress={() =>
            destination
              ? openDirections(destination, 'transit')
              : onMissingDestination()
          }
        />
      </ListCard>
    </Section>
  );
}

function ProviderTile({
  provider,
  destination,
}: {
  provider: RideProvider;
  destination: Destination | undefined;
}): ReactNode {
  const {t} = useTranslation();
  const {clipboard} = useServices();
  const openUrl = useOpenUrl();
  const showToast = useToast();
  const prefilledUrl = getPrefilledUrl(provider, destination);

  function openProvider(): void {
    if (prefilledUrl === null && destination) {
      clipboard.setString(destination.label);
      showToast(t('rides.addressCopied', {provider: provider.name}));
    }
    openUrl(prefilledUrl ?? provider.siteUrl);
  }

  return (
    <Touchable style={styles.tile} onPress={openProvider}>
      <Card padding="sm" align="center" style={styles.card}>
        <Icon name={provider.icon} size={24} />
        <Text variant="strong">{provider.name}</Text>
        {destination && (
          <Text
            variant="micro"
            color={prefilledUrl ? 'accentText' : 'muted'}
            align="center">
            {t(prefilledUrl ? 'rides.prefilled' : 'rides.copiesAddress')}
          </Text>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1},
  card: {flexGrow: 1, paddingVertical: spacing.md},
});
